import * as v from 'valibot';

import type { SubmittedMock } from '../domain/mockExam/mockAttempt';
import { ANSWER_SOURCES, LOG_RATINGS, type ReviewLog } from '../domain/progress/reviewLog';
import { CHOICE_COUNT } from '../domain/questions/question';
import { choiceIndexSchema, countSchema, idSchema, timestampSchema } from './fieldSchemas';

export const reviewLogSchema: v.GenericSchema<ReviewLog> = v.object({
  id: idSchema,
  questionId: idSchema,
  source: v.picklist(ANSWER_SOURCES),
  chosenIndex: v.nullable(choiceIndexSchema),
  correct: v.boolean(),
  rating: v.picklist(LOG_RATINGS),
  answeredAt: timestampSchema,
  elapsedMs: countSchema,
});

export const reviewLogsSchema = v.array(reviewLogSchema);

export const mockItemSchema = v.object({
  questionId: idSchema,
  choiceOrder: v.pipe(
    v.array(choiceIndexSchema),
    v.length(CHOICE_COUNT),
    v.check(order => new Set(order).size === CHOICE_COUNT, 'Invalid order: repeated index'),
  ),
  chosenIndex: v.nullable(choiceIndexSchema),
  flagged: v.boolean(),
});

export const submittedMockSchema: v.GenericSchema<SubmittedMock> = v.object({
  id: idSchema,
  startedAt: timestampSchema,
  submittedAt: timestampSchema,
  durationLimitSec: countSchema,
  usedSec: countSchema,
  items: v.pipe(
    v.array(v.object({ ...mockItemSchema.entries, areaId: idSchema, correct: v.boolean() })),
    v.nonEmpty(),
  ),
});
