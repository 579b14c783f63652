import * as v from 'valibot';

import { CARD_STATES } from '../domain/scheduling/card';
import { MAX_STABILITY } from '../domain/scheduling/fsrs';
import { mockItemSchema, reviewLogsSchema } from './archiveSchemas';
import {
  countSchema,
  createRangeSchema,
  dateKeySchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './fieldSchemas';

const cardSchema = v.pipe(
  v.object({
    questionId: idSchema,
    state: v.picklist(CARD_STATES),
    stability: createRangeSchema({ min: 0, max: MAX_STABILITY }),
    difficulty: createRangeSchema({ min: 0, max: 10 }),
    due: timestampSchema,
    lastReview: v.nullable(timestampSchema),
    reps: countSchema,
    lapses: countSchema,
    bookmarked: v.boolean(),
  }),
  v.check(
    card =>
      card.state === 'new' ||
      (card.stability > 0 && card.difficulty >= 1 && card.lastReview !== null),
    'Invalid card: an answered card needs stability, difficulty and lastReview',
  ),
);

const cardsSchema = v.pipe(
  v.record(idSchema, cardSchema),
  v.check(
    cards => Object.entries(cards).every(([id, card]) => id === card.questionId),
    'Invalid cards: a key differs from its questionId',
  ),
);

const resultHistoriesSchema = v.record(
  idSchema,
  v.object({
    attemptCount: countSchema,
    recentResults: v.pipe(v.array(v.boolean()), v.nonEmpty()),
  }),
);

const dailyChallengeSchema = v.object({
  date: localDateSchema,
  questionIds: v.pipe(v.array(idSchema), v.nonEmpty()),
  answeredIds: v.array(idSchema),
  completed: v.boolean(),
});

const runningMockSchema = v.pipe(
  v.object({
    id: idSchema,
    startedAt: timestampSchema,
    durationLimitSec: countSchema,
    items: v.array(mockItemSchema),
    currentIndex: countSchema,
    lastObservedAt: timestampSchema,
    clockRollbackMs: countSchema,
  }),
  v.check(
    mock => mock.currentIndex < mock.items.length,
    'Invalid mock exam: currentIndex is past the last item',
  ),
);

const mockSummarySchema = v.object({
  id: idSchema,
  submittedAt: timestampSchema,
  correctCount: countSchema,
  questionCount: v.pipe(countSchema, v.minValue(1)),
});

export const progressSchema = v.object({
  contentVersion: countSchema,
  cards: cardsSchema,
  newCardUsage: v.nullable(v.object({ date: localDateSchema, count: countSchema })),
  streak: v.object({
    current: countSchema,
    best: countSchema,
    lastCompletedDate: v.nullable(localDateSchema),
  }),
  dailyChallenge: v.nullable(dailyChallengeSchema),
  topicResults: resultHistoriesSchema,
  questionResults: resultHistoriesSchema,
  dailyTotals: v.record(
    dateKeySchema,
    v.object({
      answerCount: countSchema,
      correctCount: countSchema,
      challengeCompleted: v.boolean(),
    }),
  ),
  runningMock: v.nullable(runningMockSchema),
  mockSummaries: v.array(mockSummarySchema),
  logChunkCount: countSchema,
  recentLogs: reviewLogsSchema,
});
