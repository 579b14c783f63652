import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { estimateTextWidth, estimateWrappedWidth } from './textWidth';

export const CELL_PADDING = 6;

export interface ColumnMeasure {
  /** Fits the longest word. */
  minWidth: number;
  /** Fits every cell on one line. */
  maxWidth: number;
  isNumeric: boolean;
}

export interface TableColumn {
  width: number;
  isNumeric: boolean;
}

const NUMERIC_CELL_PATTERN = /^[+−-]?[¥$]?\d/;
const MISSING_CELL_PATTERN = /^(NULL|NA|[-–—?]?)$/;

/** Whether `cells` hold numbers, with or without units, apart from missing values. */
function isNumericColumn(cells: string[]): boolean {
  const values = cells.filter(cell => !MISSING_CELL_PATTERN.test(cell));
  return values.length > 0 && values.every(cell => NUMERIC_CELL_PATTERN.test(cell));
}

export function measureColumns(
  header: string[],
  rows: string[][],
  fontSize: number,
): ColumnMeasure[] {
  return header.map((title, columnIndex) => {
    const cells = rows.map(row => row[columnIndex] ?? '');
    const getWidth = (estimateWidth: typeof estimateTextWidth): number =>
      2 * CELL_PADDING + Math.max(...[title, ...cells].map(text => estimateWidth(text, fontSize)));
    return {
      minWidth: getWidth(estimateWrappedWidth),
      maxWidth: getWidth(estimateTextWidth),
      // The first column names the rows, even when it holds numbers.
      isNumeric: columnIndex > 0 && isNumericColumn(cells),
    };
  });
}

/**
 * Gives each column its `minWidth`, even if the total then exceeds `availableWidth`. Spare width
 * undoes wrapping, first where that takes the least, and the rest is shared equally.
 */
export function fitColumns(measures: ColumnMeasure[], availableWidth: number): TableColumn[] {
  const columns = measures.map(measure => ({ ...measure, width: measure.minWidth }));
  let spareWidth = Math.max(0, availableWidth - sumBy(columns, 'width'));
  sortBy(columns, column => column.maxWidth - column.minWidth).forEach((column, index) => {
    const addedWidth = Math.min(
      column.maxWidth - column.minWidth,
      spareWidth / (columns.length - index),
    );
    column.width += addedWidth;
    spareWidth -= addedWidth;
  });
  return columns.map(({ width, isNumeric }) => ({
    width: width + spareWidth / columns.length,
    isNumeric,
  }));
}
