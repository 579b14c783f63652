import { addAnswer, buildProgress, NOW } from '../../../test/builders';
import { DAY_MS } from '../../../test/time';
import { questionBank } from '../../content';
import { getWorkload } from './workload';

describe('getWorkload', () => {
  it('counts a question that was missed and repeated today once', () => {
    const progress = addAnswer(addAnswer(buildProgress(), 'sql-01', { correct: false }), 'sql-01');
    expect(getWorkload(progress, questionBank, NOW, 10)).toEqual({
      daysUntilExam: 10,
      unseenCount: 154,
      answeredTodayCount: 1,
      introducedTodayCount: 1,
    });
  });

  it('does not count a question that was first answered yesterday as introduced', () => {
    const yesterday = addAnswer(buildProgress(), 'sql-01', { answeredAt: NOW - DAY_MS });
    expect(getWorkload(addAnswer(yesterday, 'sql-01'), questionBank, NOW, 10)).toMatchObject({
      answeredTodayCount: 1,
      introducedTodayCount: 0,
    });
  });

  it('leaves mock answers out of the daily goal', () => {
    const progress = buildProgress({ dailyTotals: { '2027-01-10': { answerCount: 50 } } });
    expect(getWorkload(progress, questionBank, NOW, 10).answeredTodayCount).toBe(0);
  });

  it("counts the review's new questions after their logs are archived", () => {
    const progress = buildProgress({ newCardUsage: { date: '2027-01-10', count: 7 } });
    expect(getWorkload(progress, questionBank, NOW, 10).introducedTodayCount).toBe(7);
  });
});
