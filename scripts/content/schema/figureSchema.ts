import * as v from 'valibot';

import type { Figure } from '../../../src/domain/questions/figure';
import { localizedTextSchema, sentenceSchema, textSchema } from './fieldSchemas';
import { findAxisProblems, findFigureProblems } from './figureRules';
import { createClosedObject, createRule } from './validation';

/** The number of colours and patterns that tell series apart. */
const MAX_SERIES_COUNT = 3;

// Selecting the branch by input type keeps the path of a missing translation, which a union drops.
const figureTextSchema = v.lazy(input =>
  typeof input === 'object' ? localizedTextSchema : v.string(),
);

const axisSchema = v.pipe(
  createClosedObject({
    label: figureTextSchema,
    ticks: v.pipe(v.array(v.number()), v.minLength(2)),
    scale: v.optional(v.picklist(['linear', 'log'])),
  }),
  createRule(axis => findAxisProblems(axis)),
);

const tableSchema = createClosedObject({
  type: v.literal('table'),
  caption: v.optional(figureTextSchema),
  header: v.pipe(v.array(figureTextSchema), v.nonEmpty()),
  rows: v.pipe(v.array(v.array(figureTextSchema)), v.nonEmpty()),
});

const codeSchema = createClosedObject({
  type: v.literal('code'),
  language: v.picklist(['sql', 'pseudocode', 'text']),
  code: textSchema,
});

const seriesSchema = createClosedObject({
  name: v.optional(figureTextSchema),
  values: v.array(v.number()),
});

const categoryChartSchema = createClosedObject({
  type: v.picklist(['bar', 'line']),
  altText: sentenceSchema,
  xLabel: v.optional(figureTextSchema),
  categories: v.pipe(v.array(figureTextSchema), v.nonEmpty()),
  yAxis: axisSchema,
  series: v.pipe(v.array(seriesSchema), v.nonEmpty(), v.maxLength(MAX_SERIES_COUNT)),
  showValues: v.optional(v.boolean()),
});

const scatterChartSchema = createClosedObject({
  type: v.literal('scatter'),
  altText: sentenceSchema,
  xAxis: axisSchema,
  yAxis: axisSchema,
  points: v.pipe(v.array(v.strictTuple([v.number(), v.number()])), v.nonEmpty()),
});

const boxSummarySchema = createClosedObject({
  name: figureTextSchema,
  min: v.number(),
  q1: v.number(),
  median: v.number(),
  q3: v.number(),
  max: v.number(),
  outliers: v.optional(v.array(v.number())),
});

const boxChartSchema = createClosedObject({
  type: v.literal('box'),
  altText: sentenceSchema,
  yAxis: axisSchema,
  boxes: v.pipe(v.array(boxSummarySchema), v.nonEmpty()),
  showValues: v.optional(v.boolean()),
});

const singleFigureShape = v.variant('type', [
  tableSchema,
  codeSchema,
  categoryChartSchema,
  scatterChartSchema,
  boxChartSchema,
]);

const groupSchema = createClosedObject({
  type: v.literal('group'),
  figures: v.pipe(
    v.array(
      v.pipe(
        singleFigureShape,
        createRule(figure => findFigureProblems(figure)),
      ),
    ),
    v.minLength(2),
  ),
});

export const figureSchema: v.GenericSchema<unknown, Figure> = v.pipe(
  v.variant('type', [singleFigureShape, groupSchema]),
  createRule(figure => (figure.type === 'group' ? [] : findFigureProblems(figure))),
);
