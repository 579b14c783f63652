import clamp from 'lodash/clamp';

import type { Language } from '../../../domain/questions/language';
import { contentColumn, spacing } from '../../../theme';

export const CELL_GAP = 6;
export const CELL_PADDING = 9;

const MAX_COLUMN_COUNT = 4;

/** The width of the longest word of a topic name in the caption size, at a font scale of 1. */
const MIN_NAME_WIDTH: Record<Language, number> = { en: 84, ja: 92 };

/** The most columns whose cells fit `MIN_NAME_WIDTH` at `fontScale`. */
export function getColumnCount(screenWidth: number, fontScale: number, language: Language): number {
  const gridWidth = Math.min(screenWidth, contentColumn.maxWidth) - 2 * spacing.lg;
  const minCellWidth = MIN_NAME_WIDTH[language] * fontScale + 2 * CELL_PADDING;
  const fittingCount = Math.floor((gridWidth + CELL_GAP) / (minCellWidth + CELL_GAP));
  return clamp(fittingCount, 1, MAX_COLUMN_COUNT);
}
