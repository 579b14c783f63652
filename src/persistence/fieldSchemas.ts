import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { CHOICE_COUNT } from '../domain/questions/question';

const MAX_ID_LENGTH = 100;
/** 9999-12-31, the last date that `YYYY-MM-DD` can hold. */
const MAX_TIMESTAMP = 253_402_214_400_000;

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export function createRangeSchema(range: { min: number; max: number }): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(range.min), v.maxValue(range.max));
}

export const timestampSchema = createRangeSchema({ min: -MAX_TIMESTAMP, max: MAX_TIMESTAMP });

/** Checks the pattern only. It is for the thousands of keys of `dailyTotals`. */
export const dateKeySchema = v.pipe(v.string(), v.isoDate());

export const localDateSchema = v.pipe(
  dateKeySchema,
  v.check(date => isValid(parseISO(date)), 'Invalid date: no such day in the calendar'),
);

export const choiceIndexSchema = v.pipe(countSchema, v.maxValue(CHOICE_COUNT - 1));
