import countBy from 'lodash/countBy';
import times from 'lodash/times';

import {
  addAnswer,
  addTopicAnswers,
  buildProgress,
  buildResults,
  NOW,
} from '../../../test/builders';
import { createSeededRandom } from '../../../test/random';
import { DAY_MS } from '../../../test/time';
import { questionBank } from '../../content';
import { createDailyChallenge, recordChallengeAnswer } from './dailyChallenge';

const QUESTION_IDS = ['sql-01', 'sql-02', 'sql-03', 'sql-04', 'sql-05'];

function drawQuestionIds(progress, random = createSeededRandom()) {
  return createDailyChallenge(progress, questionBank, NOW, random).questionIds;
}

function answerAllExcept(skippedIds) {
  return questionBank.questions
    .filter(({ id }) => !skippedIds.includes(id))
    .reduce((progress, { id }) => addAnswer(progress, id), buildProgress());
}

function recordAnswers(questionIds) {
  const dailyChallenge = {
    date: '2027-01-10',
    questionIds: QUESTION_IDS,
    answeredIds: [],
    completed: false,
  };
  return questionIds.reduce(recordChallengeAnswer, buildProgress({ dailyChallenge }));
}

describe('createDailyChallenge', () => {
  it('draws five different questions', () => {
    expect(new Set(drawQuestionIds(buildProgress())).size).toBe(5);
  });

  it('draws from a topic more often the weaker its band is', () => {
    const progress = Object.entries({
      probability: buildResults(0, 4),
      visualization: buildResults(2, 2),
      programming: buildResults(3, 1),
      'deep-learning': buildResults(4, 0),
    }).reduce(
      (updated, entry) => addTopicAnswers(updated, ...entry, { answeredAt: NOW - DAY_MS }),
      buildProgress(),
    );
    const random = createSeededRandom();
    const drawnIds = times(400, () => drawQuestionIds(progress, random)).flat();
    const counts = countBy(drawnIds, id => questionBank.getQuestion(id).topicId);

    expect(counts.probability).toBeGreaterThan(counts.visualization);
    expect(counts.visualization).toBeGreaterThan(counts.programming);
    expect(counts.programming).toBeGreaterThan(counts['deep-learning']);
    expect(counts['deep-learning']).toBeGreaterThan(0);
  });

  it('prefers questions not yet answered today', () => {
    expect(drawQuestionIds(answerAllExcept(QUESTION_IDS)).sort()).toEqual(QUESTION_IDS);
  });

  it('still draws five when every question was answered today', () => {
    expect(drawQuestionIds(answerAllExcept([]))).toHaveLength(5);
  });
});

describe('recordChallengeAnswer', () => {
  it('leaves the challenge incomplete after four answers', () => {
    const { dailyChallenge, streak } = recordAnswers(QUESTION_IDS.slice(0, 4));
    expect([dailyChallenge.completed, streak.current]).toEqual([false, 0]);
  });

  it('completes the challenge with the fifth answer', () => {
    expect(recordAnswers(QUESTION_IDS)).toMatchObject({
      dailyChallenge: { completed: true },
      streak: { current: 1, lastCompletedDate: '2027-01-10' },
      dailyTotals: { '2027-01-10': { challengeCompleted: true } },
    });
  });

  it.each([
    ['a repeated answer', 'sql-01'],
    ['a question outside the challenge', 'security-01'],
  ])('ignores %s', (_name, questionId) => {
    expect(recordAnswers(['sql-01', questionId]).dailyChallenge.answeredIds).toEqual(['sql-01']);
  });
});
