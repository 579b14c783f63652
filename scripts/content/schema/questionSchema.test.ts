import { buildChoices, checkQuestionFields } from '../../../test/contentFiles';

it.each([
  [
    'decomposed kana',
    { stem: { ja: 'どれか。'.normalize('NFD'), en: 'Which?' } },
    'stem.ja: decomposed characters; expected Unicode NFC',
  ],
  ['an empty translation', { stem: { ja: '問題', en: ' ' } }, 'stem.en: empty text'],
  [
    'a copied translation',
    { stem: { ja: '問題', en: '問題' } },
    'stem: missing translation; ja and en are identical',
  ],
  [
    'a plain string as text',
    { stem: '問題' },
    'stem: expected an object with ja, en; received "問題"',
  ],
  [
    'a repeated choice',
    { choices: [...buildChoices('aa', 'bb', 'cc'), { ja: 'dd', en: 'bb' }] },
    'choices[3].en: duplicate of index 1: "bb"',
  ],
  [
    'a short explanation',
    { explanation: { ja: '解'.repeat(59), en: 'e'.repeat(120) } },
    'explanation.ja: has 59 characters; expected at least 60',
  ],
  [
    'a key past the last choice',
    { correctIndex: 4 },
    'correctIndex: Invalid value: Expected <=3 but received 4',
  ],
  [
    "an area that is not its topic's",
    { areaId: 'other' },
    'areaId: received "other"; topic "alpha" is in area "basics"',
  ],
  [
    'a reference to a choice letter',
    { stem: { ja: '問題', en: 'Why is choice B wrong?' } },
    'stem.en: "choice B" refers to choices by position, but choices are shuffled',
  ],
  [
    'a full-width reference to a choice number',
    { stem: { ja: '選択肢２はどうか。', en: 'Why?' } },
    'stem.ja: "選択肢2" refers to choices by position, but choices are shuffled',
  ],
  [
    'an all-of-the-above choice',
    { choices: buildChoices('aa', 'bb', 'cc', 'All of the above') },
    'choices[3].en: "All of the above" refers to choices by position, but choices are shuffled',
  ],
  [
    'another negative wording',
    { stem: { ja: '誤っているものはどれか。', en: 'Which one?' } },
    'stem.ja: negative stem uses "誤っているもの"; expected "適切でないもの"',
  ],
  [
    'a stem that is negative in one language',
    { stem: { ja: '適切でないものはどれか。', en: 'Which is appropriate?' } },
    'stem.en: the stem is negative in another language; expected "NOT appropriate"',
  ],
])('rejects %s', (_, fields, expected) => {
  expect(checkQuestionFields(fields)).toContain(expected);
});

it('reports every unknown field', () => {
  expect(checkQuestionFields({ stem: { ja: '問題', en: 'Why?', fr: 'a', de: 'b' } })).toEqual([
    'stem.fr: unknown field; expected one of ja, en',
    'stem.de: unknown field; expected one of ja, en',
  ]);
});

it('accepts the fixed negative wording', () => {
  const stem = { ja: '適切でないものはどれか。', en: 'Which is NOT appropriate?' };
  expect(checkQuestionFields({ stem })).toEqual([]);
});

describe('keepChoiceOrder', () => {
  it.each([
    [['−2', '−0.5', '0', '1.5']],
    [['1/8', '1/4', '1/2', '1']],
    [['¥900', '¥1,200', '¥30,000', '¥1.5 million']],
    [['8,000円', '1.2万円', '900万円', '1億円']],
  ])('accepts %j', texts => {
    const choices = buildChoices(...texts);
    expect(checkQuestionFields({ keepChoiceOrder: true, choices })).toEqual([]);
  });

  it('rejects descending numbers', () => {
    const choices = buildChoices('5%', '20%', '10%', '40%');
    expect(checkQuestionFields({ keepChoiceOrder: true, choices })).toContain(
      'choices[2].ja: 10 follows 20; keepChoiceOrder requires ascending choices',
    );
  });

  it('rejects a choice without a number', () => {
    const choices = buildChoices('1', '2', '3', 'many');
    expect(checkQuestionFields({ keepChoiceOrder: true, choices })).toContain(
      'choices[3].en: has no number, which keepChoiceOrder requires',
    );
  });
});
