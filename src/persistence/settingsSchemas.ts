import * as v from 'valibot';

import { LANGUAGES } from '../domain/questions/language';
import {
  APPEARANCES,
  DAILY_GOAL_RANGE,
  DESIRED_RETENTION_RANGE,
  NEW_PER_DAY_RANGE,
  type Settings,
} from '../domain/settings/settings';
import { createRangeSchema, idSchema, localDateSchema } from './fieldSchemas';

export const preferencesSchema = v.object({
  newPerDay: v.pipe(createRangeSchema(NEW_PER_DAY_RANGE), v.integer()),
  desiredRetention: createRangeSchema(DESIRED_RETENTION_RANGE),
  dailyGoal: v.pipe(createRangeSchema(DAILY_GOAL_RANGE), v.integer()),
  examDate: v.nullable(localDateSchema),
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  language: v.picklist(LANGUAGES),
  appearance: v.picklist(APPEARANCES),
  disclaimerDismissed: v.boolean(),
});

export const settingsSchema: v.GenericSchema<Settings> = v.object({
  ...preferencesSchema.entries,
  installId: idSchema,
});
