import type { Figure } from './figure';
import type { LocalizedText } from './language';

export const CHOICE_COUNT = 4;

/** The only wording of a negative stem. The question view emphasizes it. */
export const NEGATIVE_STEM_PHRASE: LocalizedText = { ja: '適切でないもの', en: 'NOT appropriate' };

export interface Area {
  id: string;
  name: LocalizedText;
  /** Share of a mock exam. The weights of all areas sum to 1. */
  mockWeight: number;
}

export interface Topic {
  id: string;
  areaId: string;
  name: LocalizedText;
}

export interface Question {
  id: string;
  areaId: string;
  topicId: string;
  stem: LocalizedText;
  figure?: Figure;
  choices: LocalizedText[];
  /** `code` renders the choices in the monospace font. */
  choiceFormat?: 'code';
  /** Disables shuffling, for numeric choices in ascending order. */
  keepChoiceOrder?: boolean;
  correctIndex: number;
  explanation: LocalizedText;
  /** `choiceNotes[i]` explains `choices[i]`. */
  choiceNotes: LocalizedText[];
  difficulty: 1 | 2 | 3;
  version: number;
}

export interface Catalog {
  contentVersion: number;
  areas: Area[];
  topics: Topic[];
}
