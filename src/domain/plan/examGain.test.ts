import { buildReviewCard, NOW } from '../../../test/builders';
import { DAY_MS } from '../../../test/time';
import { questionBank } from '../../content';
import { getRecallGain, sortByExamGain } from './examGain';

function getSortedIds(cards, daysUntilExam) {
  return sortByExamGain(cards, questionBank, NOW, { daysUntilExam, dailyGoal: 20 }).map(
    card => card.questionId,
  );
}

describe('getRecallGain', () => {
  it('weights Good, Hard and Again by recall, guess and miss', () => {
    // R = 0.9. The next stabilities 32.9543, 15.3139 and 2.1077 give R = 0.9662, 0.9312 and 0.6880
    // on the exam date, at probabilities 0.9, 0.025 and 0.075. Without an answer R is 0.8250.
    expect(getRecallGain({ stability: 10, difficulty: 5 }, 10, 10)).toBeCloseTo(0.1195, 3);
  });

  it('counts all of the exam-day recall of an unseen question as gain', () => {
    // Hard leaves R = 0.5791 at probability 0.25, and Again leaves R = 0.3827.
    expect(getRecallGain(null, 0, 10)).toBeCloseTo(0.4318, 3);
  });

  it('equals the forgotten share on the exam date', () => {
    expect(getRecallGain({ stability: 10, difficulty: 5 }, 10, 0)).toBeCloseTo(0.1, 6);
  });
});

describe('sortByExamGain', () => {
  it.each([0, 1, 10, 30])('puts a weak card before a stable one %i days ahead', daysUntilExam => {
    const cards = [
      buildReviewCard({ questionId: 'sql-01', stability: 200 }),
      buildReviewCard({ questionId: 'sql-02', stability: 2 }),
    ];
    expect(getSortedIds(cards, daysUntilExam)).toEqual(['sql-02', 'sql-01']);
  });

  it('puts the question with the higher mock weight first among equal cards', () => {
    const cards = [
      buildReviewCard({ questionId: 'logical-thinking-01' }),
      buildReviewCard({ questionId: 'governance-01' }),
    ];
    expect(getSortedIds(cards, 1)).toEqual(['governance-01', 'logical-thinking-01']);
  });

  it('defers the card with the larger gain today when it gains even more later', () => {
    const stable = buildReviewCard({
      questionId: 'sql-01',
      stability: 100,
      lastReview: NOW - 100 * DAY_MS,
    });
    const recent = buildReviewCard({
      questionId: 'sql-02',
      stability: 4,
      lastReview: NOW - 3 * DAY_MS,
    });
    expect(getRecallGain(recent, 3, 20)).toBeGreaterThan(getRecallGain(stable, 100, 20));
    expect(getRecallGain(recent, 13, 10)).toBeGreaterThan(getRecallGain(recent, 3, 20));
    expect(getSortedIds([recent, stable], 20)).toEqual(['sql-01', 'sql-02']);
  });
});
