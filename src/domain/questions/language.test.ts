import { getLanguageForLocale } from './language';

it.each([
  ['ja-JP', 'ja'],
  ['ja', 'ja'],
  ['en-JP', 'en'],
  ['jam-JM', 'en'],
])('maps the locale %s to %s', (locale, expected) => {
  expect(getLanguageForLocale(locale)).toBe(expected);
});
