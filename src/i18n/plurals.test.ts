// Hermes has no Intl.PluralRules, so these tests load the translations without Node's.
delete Intl.PluralRules;
const { getI18n } = require('.');

it.each([
  ['ja', 1, '1日後'],
  ['ja', 2, '2日後'],
  ['en', 1, '1 day'],
  ['en', 2, '2 days'],
])('formats a count in %s at %i as "%s"', (language, count, expected) => {
  expect(getI18n(language).t('study.interval', { count })).toBe(expected);
});
