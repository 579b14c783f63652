import { addAnswer, buildProgress } from '../../../test/builders';
import { parseLocalTime } from '../../../test/time';

function buildTwoAnswers() {
  return addAnswer(addAnswer(buildProgress(), 'sql-01'), 'sql-02', { correct: false });
}

describe('appendLog', () => {
  it('totals answers by local date', () => {
    const progress = [
      ['2027-01-10 00:00', true],
      ['2027-01-10 23:59', false],
      ['2027-01-11 00:00', true],
    ].reduce(
      (updated, [time, correct]) =>
        addAnswer(updated, 'sql-01', { correct, answeredAt: parseLocalTime(time) }),
      buildProgress(),
    );
    expect(progress.dailyTotals).toEqual({
      '2027-01-10': { answerCount: 2, correctCount: 1, challengeCompleted: false },
      '2027-01-11': { answerCount: 1, correctCount: 1, challengeCompleted: false },
    });
  });

  it('records results by topic, oldest first', () => {
    expect(buildTwoAnswers().topicResults).toEqual({
      sql: { attemptCount: 2, recentResults: [true, false] },
    });
  });

  it('records results by question', () => {
    expect(buildTwoAnswers().questionResults).toEqual({
      'sql-01': { attemptCount: 1, recentResults: [true] },
      'sql-02': { attemptCount: 1, recentResults: [false] },
    });
  });
});
