import fc from 'fast-check';
import { fsrs } from 'ts-fsrs';

import { getIntervalDays, getNextMemoryState, getRetrievability } from './fsrs';

const RATINGS = ['again', 'hard', 'good', 'easy'];
const PARAMETERS = { seed: 20270110, numRuns: 3000 };
const reference = fsrs();

const ratingArbitrary = fc.constantFrom(...RATINGS);
const elapsedDaysArbitrary = fc.oneof(fc.constant(0), fc.nat(30), fc.nat(3650));
// Uniform in the logarithm, from 0.01 to 36,500 days.
const memoryStateArbitrary = fc.record({
  stability: fc.nat(10_000).map(step => 0.01 * 3_650_000 ** (step / 10_000)),
  difficulty: fc.integer({ min: 1000, max: 10_000 }).map(thousandths => thousandths / 1000),
});

/** ts-fsrs rounds intermediate values to eight decimals. */
function expectReferenceState(memoryState, elapsedDays, rating) {
  const actual = getNextMemoryState(memoryState, elapsedDays, rating);
  const expected = reference.next_state(memoryState, elapsedDays, RATINGS.indexOf(rating) + 1);
  expect(actual.stability / expected.stability).toBeCloseTo(1, 4);
  expect(actual.difficulty).toBeCloseTo(expected.difficulty, 6);
  return actual;
}

describe('getNextMemoryState', () => {
  it.each(RATINGS)('matches ts-fsrs for a first answer rated %s', rating => {
    expectReferenceState(null, 0, rating);
  });

  it('matches ts-fsrs for any state, elapsed time and rating', () => {
    fc.assert(
      fc.property(memoryStateArbitrary, elapsedDaysArbitrary, ratingArbitrary, (...input) => {
        expectReferenceState(...input);
      }),
      PARAMETERS,
    );
  });

  it('matches ts-fsrs at every step of an answer history', () => {
    const historyArbitrary = fc.array(fc.tuple(elapsedDaysArbitrary, ratingArbitrary), {
      minLength: 20,
    });
    fc.assert(
      fc.property(historyArbitrary, history => {
        history.reduce((state, answer) => expectReferenceState(state, ...answer), null);
      }),
      { ...PARAMETERS, numRuns: 100 },
    );
  });

  it.each([
    ['again', 2.1077],
    ['hard', 15.3139],
    ['good', 32.9543],
    ['easy', 78.6287],
  ])('rated %s at S = 10, D = 5, t = 10 gives stability %d', (rating, expected) => {
    const { stability } = getNextMemoryState({ stability: 10, difficulty: 5 }, 10, rating);
    expect(stability).toBeCloseTo(expected, 4);
  });

  it('counts a negative elapsed time as the same day', () => {
    const { stability } = getNextMemoryState({ stability: 10, difficulty: 5 }, -30, 'good');
    expect(stability).toBeCloseTo(14.0777, 4);
  });

  it('keeps stability at 0.01 or more', () => {
    expect(getNextMemoryState({ stability: 0.01, difficulty: 10 }, 0, 'again').stability).toBe(
      0.01,
    );
  });

  it('keeps stability at 36,500 or less', () => {
    const { stability } = getNextMemoryState({ stability: 30_000, difficulty: 1 }, 30_000, 'easy');
    expect(stability).toBe(36_500);
  });
});

describe('getRetrievability', () => {
  it('is 90% when the elapsed days equal the stability', () => {
    expect(getRetrievability(17, 17)).toBeCloseTo(0.9, 10);
  });
});

describe('getIntervalDays', () => {
  it.each([
    [0.8, 240],
    [0.9, 100],
    [0.95, 46],
  ])('at retention %d and stability 100 is %d days', (retention, expected) => {
    expect(getIntervalDays(100, retention)).toBe(expected);
  });
});
