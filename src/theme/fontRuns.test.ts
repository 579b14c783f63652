import { splitFontRuns } from './fontRuns';

it('keeps Latin-1 text, punctuation and newlines in one latin run', () => {
  expect(splitFontRuns('“Café” – 3 × −2…\nx²')).toEqual([
    { text: '“Café” – 3 × −2…\nx²', script: 'latin' },
  ]);
});

it('puts a Japanese term inside English text in its own run', () => {
  expect(splitFontRuns('Recall (再現率) rises')).toEqual([
    { text: 'Recall (', script: 'latin' },
    { text: '再現率', script: 'japanese' },
    { text: ') rises', script: 'latin' },
  ]);
});

it('assigns Greek letters and set symbols to the Japanese font', () => {
  expect(splitFontRuns('σ A∩B')).toEqual([
    { text: 'σ', script: 'japanese' },
    { text: ' A', script: 'latin' },
    { text: '∩', script: 'japanese' },
    { text: 'B', script: 'latin' },
  ]);
});

it('keeps a surrogate pair in one run', () => {
  expect(splitFontRuns('𠮟')).toEqual([{ text: '𠮟', script: 'japanese' }]);
});

it('returns no runs for empty text', () => {
  expect(splitFontRuns('')).toEqual([]);
});
