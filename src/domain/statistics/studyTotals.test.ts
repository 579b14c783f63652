import { getStudyTotals } from './studyTotals';

it('is null before the first answer', () => {
  expect(getStudyTotals({ dailyTotals: {} })).toBeNull();
});

it('sums the days that have answers, in any stored order', () => {
  const dailyTotals = {
    '2027-01-09': { answerCount: 10, correctCount: 9, challengeCompleted: true },
    '2026-12-31': { answerCount: 20, correctCount: 11, challengeCompleted: false },
    '2026-12-30': { answerCount: 0, correctCount: 0, challengeCompleted: true },
  };

  expect(getStudyTotals({ dailyTotals })).toEqual({
    answerCount: 30,
    accuracyPercent: 67,
    studyDayCount: 2,
    firstDate: '2026-12-31',
  });
});
