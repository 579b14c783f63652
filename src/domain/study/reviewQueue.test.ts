import { addAnswer, buildProgress, buildReviewCard, NOW } from '../../../test/builders';
import { DAY_MS, parseLocalTime } from '../../../test/time';
import { questionBank } from '../../content';
import { getReviewQueue } from './reviewQueue';

function countNewCards(progress, newPerDay, now = NOW) {
  return getReviewQueue(progress, questionBank, newPerDay, now).newIds.length;
}

function buildUsedProgress(count) {
  return buildProgress({ newCardUsage: { date: '2027-01-10', count } });
}

describe('getReviewQueue', () => {
  it('serves due cards most overdue first and leaves out later ones', () => {
    const cards = [-1, 1, -5, 0].map((dayOffset, index) =>
      buildReviewCard({ questionId: `sql-0${index + 1}`, due: NOW + dayOffset * DAY_MS }),
    );
    const { dueIds } = getReviewQueue(buildProgress({ cards }), questionBank, 10, NOW);
    expect(dueIds).toEqual(['sql-03', 'sql-01', 'sql-04']);
  });

  it('is empty with a new limit of 0 and no due cards', () => {
    expect(getReviewQueue(buildProgress(), questionBank, 0, NOW)).toEqual({
      dueIds: [],
      newIds: [],
    });
  });

  it('serves what is left of the new limit', () => {
    expect(countNewCards(buildUsedProgress(3), 10)).toBe(7);
  });

  it('serves no new card after the limit is lowered below what was used', () => {
    expect(countNewCards(buildUsedProgress(8), 5)).toBe(0);
  });

  it('does not reset the allowance between 08:50 and 09:10', () => {
    const answeredAt = parseLocalTime('2027-01-10 08:50');
    const progress = addAnswer(buildProgress(), 'sql-01', { source: 'review', answeredAt });
    expect(countNewCards(progress, 10, parseLocalTime('2027-01-10 09:10'))).toBe(9);
  });

  it('caps the allowance at the unseen count', () => {
    const cards = questionBank.questions
      .slice(2)
      .map(({ id }) => buildReviewCard({ questionId: id }));
    expect(countNewCards(buildProgress({ cards }), 10)).toBe(2);
  });
});
