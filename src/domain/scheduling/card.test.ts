import { buildReviewCard, NOW } from '../../../test/builders';
import { parseLocalTime, setTimeZone } from '../../../test/time';
import { createCard, getElapsedDays, isDue } from './card';

function buildAnsweredCard(lastReview, due) {
  return buildReviewCard({ lastReview: parseLocalTime(lastReview), due: parseLocalTime(due) });
}

describe('getElapsedDays', () => {
  it('is 0 from 08:50 to 09:10, although the UTC date changes in between', () => {
    const card = buildReviewCard({ lastReview: parseLocalTime('2027-01-10 08:50') });
    expect(getElapsedDays(card, parseLocalTime('2027-01-10 09:10'))).toBe(0);
  });

  it('is 0 when the last review is in the future', () => {
    const card = buildReviewCard({ lastReview: parseLocalTime('2027-02-09 09:00') });
    expect(getElapsedDays(card, NOW)).toBe(0);
  });
});

describe('isDue', () => {
  it('is false for a new card', () => {
    expect(isDue(createCard('sql-01', 0), NOW)).toBe(false);
  });

  it('turns true at the due time', () => {
    const card = buildReviewCard({ due: NOW });
    expect([isDue(card, NOW - 1), isDue(card, NOW)]).toEqual([false, true]);
  });

  it('is true for a card missed earlier today', () => {
    const card = buildAnsweredCard('2027-01-10 08:00', '2027-01-10 08:10');
    expect(isDue({ ...card, state: 'relearning' }, NOW)).toBe(true);
  });

  it('is true for a card answered while the clock was a year ahead', () => {
    expect(isDue(buildAnsweredCard('2028-01-10 09:00', '2028-01-13 00:00'), NOW)).toBe(true);
  });

  it('is false for a card answered two days ahead, which a time zone change explains', () => {
    expect(isDue(buildAnsweredCard('2027-01-12 09:00', '2027-01-15 00:00'), NOW)).toBe(false);
  });

  it('is false until the next day when a time zone change puts due on the date of lastReview', () => {
    const card = buildAnsweredCard('2027-01-11 23:00', '2027-01-12 00:00');
    setTimeZone('America/Los_Angeles');
    expect(isDue(card, parseLocalTime('2027-01-11 10:00'))).toBe(false);
    expect(isDue(card, parseLocalTime('2027-01-12 00:00'))).toBe(true);
  });
});
