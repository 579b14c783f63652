import * as v from 'valibot';

import {
  type Language,
  LANGUAGES,
  type LocalizedText,
} from '../../../src/domain/questions/language';
import { CHOICE_COUNT, type Question } from '../../../src/domain/questions/question';
import type { FieldProblem } from '../problem';
import { findChoiceOrderProblems } from './choiceOrderRule';
import { idSchema, localizedTextSchema, sentenceSchema, versionSchema } from './fieldSchemas';
import { figureSchema } from './figureSchema';
import { createClosedObject, createRule, findDuplicates } from './validation';
import { findChoiceReferences, findNegativeStemProblems, findShortText } from './wordingRules';

type TextSchema = v.GenericSchema<unknown, LocalizedText>;

const MIN_EXPLANATION_LENGTHS = { ja: 60, en: 120 };
const MIN_NOTE_LENGTHS = { ja: 20, en: 40 };

function findDuplicateTexts(texts: LocalizedText[]): FieldProblem[] {
  return LANGUAGES.flatMap(language =>
    findDuplicates(
      texts.map(text => text[language].trim()),
      index => [index, language],
    ),
  );
}

function rejectChoiceReferences(schema: TextSchema): TextSchema {
  return v.pipe(schema, createRule(findChoiceReferences));
}

function createExplanationSchema(minLengths: Record<Language, number>): TextSchema {
  return v.pipe(
    rejectChoiceReferences(sentenceSchema),
    createRule(text => findShortText(text, minLengths)),
  );
}

function createPerChoiceSchema(itemSchema: TextSchema): v.GenericSchema<unknown, LocalizedText[]> {
  return v.pipe(
    v.array(itemSchema),
    v.length(CHOICE_COUNT, issue => `has ${issue.received} items; expected ${CHOICE_COUNT}`),
    createRule(findDuplicateTexts),
  );
}

export const questionSchema: v.GenericSchema<unknown, Question> = v.pipe(
  createClosedObject({
    id: idSchema,
    areaId: v.string(),
    topicId: v.string(),
    stem: v.pipe(rejectChoiceReferences(sentenceSchema), createRule(findNegativeStemProblems)),
    figure: v.optional(figureSchema),
    choices: createPerChoiceSchema(rejectChoiceReferences(localizedTextSchema)),
    choiceFormat: v.optional(v.literal('code')),
    keepChoiceOrder: v.optional(v.boolean()),
    correctIndex: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(CHOICE_COUNT - 1)),
    explanation: createExplanationSchema(MIN_EXPLANATION_LENGTHS),
    choiceNotes: createPerChoiceSchema(createExplanationSchema(MIN_NOTE_LENGTHS)),
    difficulty: v.picklist([1, 2, 3]),
    version: versionSchema,
  }),
  createRule(question => findChoiceOrderProblems(question)),
);
