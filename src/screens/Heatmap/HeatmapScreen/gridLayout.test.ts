import { getColumnCount } from './gridLayout';

it.each([
  [390, 1, 'en', 3],
  [390, 1, 'ja', 3],
  [360, 1, 'en', 3],
  [320, 1, 'en', 2],
  [390, 1.5, 'ja', 2],
  [320, 2, 'ja', 1],
  [320, 3.5, 'en', 1],
  [820, 1, 'en', 4],
])('fits %i dp at font scale %d in %s with %i columns', (width, fontScale, language, expected) => {
  expect(getColumnCount(width, fontScale, language)).toBe(expected);
});
