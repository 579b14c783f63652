export const ANSWER_SOURCES = ['review', 'daily', 'drill', 'mock'] as const;
export const LOG_RATINGS = ['again', 'hard', 'good', 'easy', 'none'] as const;

export type AnswerSource = (typeof ANSWER_SOURCES)[number];

export interface ReviewLog {
  id: string;
  questionId: string;
  source: AnswerSource;
  /** The stored choice index, not the display position. Null for "I don't know". */
  chosenIndex: number | null;
  correct: boolean;
  /** `none` when the answer did not reschedule the card. */
  rating: (typeof LOG_RATINGS)[number];
  answeredAt: number;
  elapsedMs: number;
}
