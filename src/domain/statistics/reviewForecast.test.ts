import { buildProgress, buildReviewCard, NOW } from '../../../test/builders';
import { DAY_MS, HOUR_MS, parseLocalTime, setTimeZone } from '../../../test/time';
import { questionBank } from '../../content';
import { getNextReviewDay, getReviewForecast } from './reviewForecast';

function buildProgressWithCards(cardOverrides) {
  const cards = cardOverrides.map((overrides, index) =>
    buildReviewCard({ questionId: questionBank.questions[index].id, ...overrides }),
  );
  return buildProgress({ cards });
}

function getDueCounts(cardOverrides, now = NOW) {
  const progress = buildProgressWithCards(cardOverrides);
  return getReviewForecast(progress, questionBank, now).map(day => day.dueCount);
}

describe('getReviewForecast', () => {
  it('counts overdue cards and those due later today for today', () => {
    const cards = [{ due: NOW - 3 * DAY_MS }, { due: NOW + HOUR_MS }];

    expect(getDueCounts(cards)).toEqual([2, 0, 0, 0, 0, 0, 0]);
  });

  it('ends on the seventh day', () => {
    const cards = [{ due: NOW + 6 * DAY_MS }, { due: NOW + 7 * DAY_MS }];

    expect(getDueCounts(cards)).toEqual([0, 0, 0, 0, 0, 0, 1]);
  });

  it('counts calendar days across a daylight saving change', () => {
    setTimeZone('America/New_York');
    const cards = [{ due: parseLocalTime('2027-03-15 00:00') }];

    expect(getDueCounts(cards, parseLocalTime('2027-03-13 23:50'))).toEqual([0, 0, 1, 0, 0, 0, 0]);
  });

  it('moves a card to tomorrow when it falls due on the day of its correct answer', () => {
    const cards = [{ lastReview: NOW - HOUR_MS, due: NOW + HOUR_MS }];

    expect(getDueCounts(cards)).toEqual([0, 1, 0, 0, 0, 0, 0]);
  });

  it('counts a card with an invalid future lastReview for today', () => {
    const cards = [{ lastReview: NOW + 365 * DAY_MS, due: NOW + 368 * DAY_MS }];

    expect(getDueCounts(cards)).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });
});

describe('getNextReviewDay', () => {
  it('is null while every question is unseen', () => {
    expect(getNextReviewDay(buildProgress(), questionBank, NOW)).toBeNull();
  });

  it('looks beyond the seven days of the forecast', () => {
    const progress = buildProgressWithCards(
      [16, 16, 40].map(days => ({ due: NOW + days * DAY_MS })),
    );

    expect(getNextReviewDay(progress, questionBank, NOW)).toEqual({
      date: '2027-01-26',
      dayOffset: 16,
      dueCount: 2,
    });
  });
});
