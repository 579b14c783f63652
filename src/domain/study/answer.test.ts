import times from 'lodash/times';

import { addAnswer, buildProgress, NOW } from '../../../test/builders';
import { MINUTE_MS, parseLocalTime } from '../../../test/time';
import { questionBank } from '../../content';
import { createCard } from '../scheduling/card';
import { createAnswer, rateAnswer, recordAnswer, recordRating } from './answer';

/** An answer to an unseen question whose correctIndex is 2. */
function buildAnswer(input) {
  const question = { ...questionBank.getQuestion('sql-01'), correctIndex: 2 };
  const defaults = {
    logId: 'log',
    source: 'review',
    answeredAt: NOW,
    elapsedMs: 0,
    desiredRetention: 0.9,
  };
  return createAnswer(question, createCard('sql-01', NOW), { ...defaults, ...input });
}

describe('createAnswer', () => {
  it.each([
    [2, true, 'hard'],
    [0, false, 'again'],
    [null, false, 'again'],
  ])('logs chosenIndex %s with correct %s and rating %s', (chosenIndex, correct, rating) => {
    expect(buildAnswer({ chosenIndex }).log).toMatchObject({ chosenIndex, correct, rating });
  });

  it('logs no negative time when the clock is set back during a question', () => {
    expect(buildAnswer({ chosenIndex: 2, elapsedMs: -5000 }).log.elapsedMs).toBe(0);
  });
});

describe('recordAnswer', () => {
  it('schedules an unrated correct answer as Hard', () => {
    const progress = recordAnswer(buildProgress(), questionBank, buildAnswer({ chosenIndex: 2 }));
    expect(progress.cards['sql-01']).toMatchObject({
      stability: 1.18385,
      due: parseLocalTime('2027-01-11 00:00'),
    });
  });

  it('logs further correct answers on one day without changing the card', () => {
    const answered = addAnswer(buildProgress(), 'sql-01', { rating: 'easy' });
    const repeated = times(5).reduce(progress => addAnswer(progress, 'sql-01'), answered);
    expect(repeated.cards['sql-01']).toMatchObject({ stability: 15.69105, reps: 1 });
    expect(repeated.recentLogs.map(log => log.rating).join()).toBe('easy,none,none,none,none,none');
  });

  it('lapses a card that was answered correctly earlier today', () => {
    const progress = addAnswer(addAnswer(buildProgress(), 'sql-01'), 'sql-01', { correct: false });
    expect(progress.cards['sql-01']).toMatchObject({ state: 'relearning', lapses: 1 });
  });

  it('reschedules a card that was missed earlier today', () => {
    const missed = addAnswer(buildProgress(), 'sql-01', { correct: false });
    expect(
      addAnswer(missed, 'sql-01', { answeredAt: NOW + MINUTE_MS }).cards['sql-01'],
    ).toMatchObject({
      state: 'review',
      due: parseLocalTime('2027-01-11 00:00'),
    });
  });

  it.each([
    ['review', { date: '2027-01-10', count: 1 }],
    ['daily', null],
    ['drill', null],
  ])('with source %s leaves new card usage at %j', (source, expected) => {
    expect(addAnswer(buildProgress(), 'sql-01', { source }).newCardUsage).toEqual(expected);
  });

  it('counts a missed new card once against the new limit', () => {
    const missed = addAnswer(buildProgress(), 'sql-01', { source: 'review', correct: false });
    expect(addAnswer(missed, 'sql-01', { source: 'review' }).newCardUsage.count).toBe(1);
  });
});

describe('recordRating', () => {
  it('replaces the initial Hard, starting from the card as it was before the answer', () => {
    const answer = buildAnswer({ chosenIndex: 2 });
    const answered = recordAnswer(buildProgress(), questionBank, answer);
    const progress = recordRating(answered, rateAnswer(answer, 'good'));
    expect(progress.cards['sql-01']).toMatchObject({
      state: 'learning',
      stability: 3.173,
      reps: 1,
    });
    expect(progress.recentLogs).toMatchObject([{ rating: 'good' }]);
  });
});
