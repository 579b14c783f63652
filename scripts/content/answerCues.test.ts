import { buildChoices, buildContentFiles, checkContentFiles } from '../../test/contentFiles';

/** Applies `getFields` to the first `questionCount` of 16 valid questions and runs the check. */
function checkChangedQuestions(questionCount, getFields) {
  const files = buildContentFiles();
  [...files['questions/alpha.json'], ...files['questions/beta.json']]
    .slice(0, questionCount)
    .forEach(question => Object.assign(question, getFields(question)));
  return checkContentFiles(files);
}

function replaceKey({ choices, correctIndex }, text) {
  return { choices: choices.with(correctIndex, { ...choices[correctIndex], ...text }) };
}

it('reports keys that favour one index', () => {
  expect(checkChangedQuestions(1, () => ({ correctIndex: 1 }))).toEqual([
    'questions: correctIndex: index 0 is correct in 18.8% of questions; expected 22.5% to 28%',
    'questions: correctIndex: index 1 is correct in 31.3% of questions; expected 22.5% to 28%',
  ]);
});

it('reports keys that are too often the longest and too rarely the shortest, per language', () => {
  expect(checkChangedQuestions(8, question => replaceKey(question, { en: 'longer' }))).toEqual([
    'questions: choices.en: the longest prose choice is correct in 62.5% of questions; expected 17% to 33%',
    'questions: choices.en: the shortest prose choice is correct in 12.5% of questions; expected 17% to 33%',
  ]);
});

it('ignores the length of code choices', () => {
  const getFields = question => ({
    ...replaceKey(question, { en: 'longer' }),
    choiceFormat: 'code',
  });
  expect(checkChangedQuestions(8, getFields)).toEqual([]);
});

it('reports absolute terms that mark only wrong choices', () => {
  const choices = buildChoices('ああ', 'いい', 'うう', '必ず');
  expect(checkChangedQuestions(2, () => ({ choices }))).toEqual([
    'questions: choices.ja: absolute terms mark only wrong choices in 12.5% of questions; expected 0% to 10%',
  ]);
});

it('accepts absolute terms that the key shares', () => {
  const choices = buildChoices('常に', 'のみ', 'うう', '必ず');
  expect(checkChangedQuestions(2, () => ({ choices }))).toEqual([]);
});

it('reports too many negative stems', () => {
  const stem = { ja: '適切でないものはどれか。', en: 'Which is NOT appropriate?' };
  expect(checkChangedQuestions(3, () => ({ stem }))).toContain(
    'questions: stem.ja: the stem is negative in 18.8% of questions; expected 0% to 15%',
  );
});
