import { splitStem } from './stemParts';

const splitEnglish = text => splitStem({ en: text, ja: '' }, 'en');
const splitJapanese = text => splitStem({ en: '', ja: text }, 'ja');

it('separates the scenario from the prompt', () => {
  expect(splitEnglish('Sales fell by 2.5%. What comes first?')).toEqual([
    { text: 'Sales fell by 2.5%. ', role: 'context' },
    { text: 'What comes first?', role: 'prompt' },
  ]);
});

it('treats a condition after the prompt as context', () => {
  expect(splitJapanese('分散はどれか。ただし、nで割る。')).toEqual([
    { text: '分散はどれか。', role: 'prompt' },
    { text: 'ただし、nで割る。', role: 'context' },
  ]);
});

it('takes the last sentence as the prompt when none is a question', () => {
  expect(splitEnglish('A table is shown. Choose the key.')[1]).toEqual({
    text: 'Choose the key.',
    role: 'prompt',
  });
});

it('does not end a sentence at the question mark of a blank', () => {
  expect(splitEnglish('What goes in [ ? ] below?')).toEqual([
    { text: 'What goes in [ ? ] below?', role: 'prompt' },
  ]);
});

it('marks the negative phrase', () => {
  expect(splitEnglish('Which is NOT appropriate?')).toEqual([
    { text: 'Which is ', role: 'prompt' },
    { text: 'NOT appropriate', role: 'negation' },
    { text: '?', role: 'prompt' },
  ]);
});
