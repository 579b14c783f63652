import { addAnswer, buildProgress } from '../../../test/builders';
import { getAnswerStatus } from './answerStatus';

it.each([
  ['unseen', 'no answer', []],
  ['correct', 'only correct answers', [true, true]],
  ['missed', 'a wrong answer and its correct retry', [false, true]],
  ['correct', 'five correct answers since a miss', [false, true, true, true, true, true]],
])('is %s after %s', (expectedStatus, _description, results) => {
  const progress = results.reduce(
    (updated, correct) => addAnswer(updated, 'sql-01', { correct }),
    buildProgress(),
  );

  expect(getAnswerStatus(progress, 'sql-01')).toBe(expectedStatus);
});
