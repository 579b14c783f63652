const message = 'Hermes does not implement this API, although Node and Chromium do.';

const MISSING_GLOBALS = ['structuredClone', 'crypto', 'TextDecoder'];
const BROWSER_GLOBALS = ['window', 'document', 'localStorage'];
const MISSING_STATIC_MEMBERS = [
  ['Intl', 'PluralRules'],
  ['Intl', 'RelativeTimeFormat'],
  ['Intl', 'ListFormat'],
  ['Intl', 'Segmenter'],
  ['Intl', 'DisplayNames'],
  ['Intl', 'Locale'],
  ['Object', 'groupBy'],
  ['Map', 'groupBy'],
];
const MISSING_METHODS = ['toSorted'];

exports.hermesRestrictions = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({ name, message })),
    ...BROWSER_GLOBALS.map(name => ({ name, message: 'The phone has no DOM.' })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_STATIC_MEMBERS.map(([object, property]) => ({ object, property, message })),
    ...MISSING_METHODS.map(property => ({ property, message })),
  ],
};
