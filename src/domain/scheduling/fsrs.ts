// FSRS-5 with its published default weights. docs/study-rules.md lists the formulas.

export type Rating = 'again' | 'hard' | 'good' | 'easy';

export type CorrectRating = Exclude<Rating, 'again'>;

export interface MemoryState {
  /** Days until retrievability falls to 90%. */
  stability: number;
  /** From 1 to 10. */
  difficulty: number;
}

/** The weights, indexed as w0 to w18 in the formulas. */
const W = [
  0.40255, 1.18385, 3.173, 15.69105, 7.1949, 0.5345, 1.4604, 0.0046, 1.54575, 0.1192, 1.01925,
  1.9395, 0.11, 0.29605, 2.2698, 0.2315, 2.9898, 0.51655, 0.6621,
] as const;

const DECAY = -0.5;
const FACTOR = 19 / 81;
const MIN_STABILITY = 0.01;
export const MAX_STABILITY = 36_500;

const GRADES = { again: 1, hard: 2, good: 3, easy: 4 } as const;
const INITIAL_STABILITIES = { again: W[0], hard: W[1], good: W[2], easy: W[3] } as const;
const RECALL_MULTIPLIERS = { hard: W[15], good: 1, easy: W[16] } as const;

function clampDifficulty(difficulty: number): number {
  return Math.min(Math.max(difficulty, 1), 10);
}

function getInitialDifficulty(rating: Rating): number {
  return clampDifficulty(W[4] - Math.exp(W[5] * (GRADES[rating] - 1)) + 1);
}

const MEAN_REVERSION_TARGET = getInitialDifficulty('easy');

function getNextDifficulty(difficulty: number, rating: Rating): number {
  const adjusted = difficulty - (W[6] * (GRADES[rating] - 3) * (10 - difficulty)) / 9;
  return clampDifficulty(W[7] * MEAN_REVERSION_TARGET + (1 - W[7]) * adjusted);
}

/** The probability of recall `elapsedDays` after the last review. */
export function getRetrievability(stability: number, elapsedDays: number): number {
  return Math.pow(1 + (FACTOR * elapsedDays) / stability, DECAY);
}

function getNextStability(
  { stability, difficulty }: MemoryState,
  elapsedDays: number,
  rating: Rating,
): number {
  if (elapsedDays <= 0) {
    return stability * Math.exp(W[17] * (GRADES[rating] - 3 + W[18]));
  }
  const forgetProbability = 1 - getRetrievability(stability, elapsedDays);
  if (rating === 'again') {
    const postLapseStability =
      W[11] *
      Math.pow(difficulty, -W[12]) *
      (Math.pow(stability + 1, W[13]) - 1) *
      Math.exp(W[14] * forgetProbability);
    return Math.min(postLapseStability, stability / Math.exp(W[17] * W[18]));
  }
  const growth =
    Math.exp(W[8]) *
    (11 - difficulty) *
    Math.pow(stability, -W[9]) *
    (Math.exp(W[10] * forgetProbability) - 1);
  return stability * (1 + growth * RECALL_MULTIPLIERS[rating]);
}

/** `memoryState` is null for a first answer. A negative `elapsedDays` counts as 0. */
export function getNextMemoryState(
  memoryState: MemoryState | null,
  elapsedDays: number,
  rating: Rating,
): MemoryState {
  if (memoryState === null) {
    return { stability: INITIAL_STABILITIES[rating], difficulty: getInitialDifficulty(rating) };
  }
  const stability = getNextStability(memoryState, elapsedDays, rating);
  return {
    stability: Math.min(Math.max(stability, MIN_STABILITY), MAX_STABILITY),
    difficulty: getNextDifficulty(memoryState.difficulty, rating),
  };
}

/** Whole days until retrievability falls to `desiredRetention`, before any limit is applied. */
export function getIntervalDays(stability: number, desiredRetention: number): number {
  return Math.round((stability / FACTOR) * (Math.pow(desiredRetention, 1 / DECAY) - 1));
}
