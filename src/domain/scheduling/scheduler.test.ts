import { buildReviewCard, NOW } from '../../../test/builders';
import { DAY_MS, parseLocalTime, setTimeZone } from '../../../test/time';
import { createCard } from './card';
import { previewRatings, scheduleCard } from './scheduler';

const newCard = createCard('logical-thinking-01', NOW);

function getIntervals(card, retention = 0.9) {
  const { hard, good, easy } = previewRatings(card, NOW, retention);
  return [hard.intervalDays, good.intervalDays, easy.intervalDays];
}

describe('previewRatings', () => {
  it('offers 1, 3 and 16 days for a new card', () => {
    expect(getIntervals(newCard)).toEqual([1, 3, 16]);
  });

  it('offers longer intervals at a lower retention', () => {
    expect(getIntervals(newCard, 0.8)).toEqual([3, 8, 38]);
  });

  it('forces Hard < Good < Easy when all three round below one day', () => {
    expect(getIntervals(buildReviewCard({ stability: 0.1, lastReview: NOW }))).toEqual([1, 2, 3]);
  });

  it('caps every interval at 365 days', () => {
    const card = buildReviewCard({ stability: 400, lastReview: NOW - 365 * DAY_MS });
    expect(getIntervals(card)).toEqual([365, 365, 365]);
  });

  it('counts one day from 22:00 to 07:30 the next morning', () => {
    const card = buildReviewCard({ stability: 3, lastReview: parseLocalTime('2027-01-10 22:00') });
    const { good } = previewRatings(card, parseLocalTime('2027-01-11 07:30'), 0.9);
    expect(good.card.stability).toBeCloseTo(5.8426, 4);
    expect(good.intervalDays).toBe(6);
  });
});

describe('scheduleCard', () => {
  it('makes a card due at the start of the previewed local day', () => {
    expect(scheduleCard(newCard, 'good', NOW, 0.9).due).toBe(parseLocalTime('2027-01-13 00:00'));
  });

  it('keeps the due time at local midnight across a daylight saving change', () => {
    setTimeZone('America/New_York');
    const { due } = scheduleCard(newCard, 'good', parseLocalTime('2027-03-13 23:50'), 0.9);
    expect(new Date(due).toISOString()).toBe('2027-03-16T04:00:00.000Z');
  });

  it('makes a missed card due in ten minutes', () => {
    expect(scheduleCard(newCard, 'again', NOW, 0.9).due).toBe(parseLocalTime('2027-01-10 09:10'));
  });

  it('makes a card missed at 23:59:30 due on that same date', () => {
    const { due } = scheduleCard(newCard, 'again', parseLocalTime('2027-01-10 23:59:30'), 0.9);
    expect(due).toBe(parseLocalTime('2027-01-10 23:59:59.999'));
  });

  it.each([
    ['new', 'again', 'relearning', 1],
    ['new', 'hard', 'learning', 0],
    ['new', 'good', 'learning', 0],
    ['new', 'easy', 'review', 0],
    ['learning', 'hard', 'review', 0],
    ['review', 'again', 'relearning', 1],
    ['review', 'good', 'review', 0],
    ['relearning', 'again', 'relearning', 1],
    ['relearning', 'hard', 'review', 0],
  ])('moves a %s card rated %s to %s with %d lapses', (state, rating, expectedState, lapses) => {
    expect(scheduleCard(buildReviewCard({ state }), rating, NOW, 0.9)).toMatchObject({
      state: expectedState,
      lapses,
      reps: 2,
      lastReview: NOW,
    });
  });

  it('does not lower stability on Good after the clock is set back a month', () => {
    const card = buildReviewCard({ lastReview: parseLocalTime('2027-02-09 09:00') });
    expect(scheduleCard(card, 'good', NOW, 0.9).stability).toBeCloseTo(14.0777, 4);
  });
});
