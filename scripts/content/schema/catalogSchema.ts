import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import * as v from 'valibot';

import type { Catalog } from '../../../src/domain/questions/question';
import type { FieldProblem } from '../problem';
import { idSchema, localizedTextSchema, versionSchema } from './fieldSchemas';
import { createClosedObject, createRule, findDuplicates } from './validation';

function findDuplicateIds(catalog: Catalog): FieldProblem[] {
  return (['areas', 'topics'] as const).flatMap(field =>
    findDuplicates(
      catalog[field].map(item => item.id),
      index => [field, index, 'id'],
    ),
  );
}

function findWeightProblems({ areas }: Catalog): FieldProblem[] {
  const weightSum = round(sumBy(areas, 'mockWeight'), 6);
  return weightSum === 1
    ? []
    : [{ fieldPath: ['areas'], message: `mockWeight sums to ${weightSum}; expected 1` }];
}

function findUnknownAreas({ areas, topics }: Catalog): FieldProblem[] {
  return topics.flatMap(({ areaId }, index) =>
    areas.some(area => area.id === areaId)
      ? []
      : [{ fieldPath: ['topics', index, 'areaId'], message: `unknown area "${areaId}"` }],
  );
}

function findEmptyAreas({ areas, topics }: Catalog): FieldProblem[] {
  return areas.flatMap(({ id }, index) =>
    topics.some(topic => topic.areaId === id)
      ? []
      : [{ fieldPath: ['areas', index], message: `area "${id}" has no topics` }],
  );
}

const areaSchema = createClosedObject({
  id: idSchema,
  name: localizedTextSchema,
  mockWeight: v.pipe(v.number(), v.gtValue(0)),
});

const topicSchema = createClosedObject({
  id: idSchema,
  areaId: v.string(),
  name: localizedTextSchema,
});

export const catalogSchema: v.GenericSchema<unknown, Catalog> = v.pipe(
  createClosedObject({
    contentVersion: versionSchema,
    areas: v.array(areaSchema),
    topics: v.array(topicSchema),
  }),
  createRule(catalog =>
    [findDuplicateIds, findWeightProblems, findUnknownAreas, findEmptyAreas].flatMap(findProblems =>
      findProblems(catalog),
    ),
  ),
);
