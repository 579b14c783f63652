import sum from 'lodash/sum';

import { estimateTextWidth, estimateWrappedWidth } from './textWidth';

export interface TableColumn {
  width: number;
  isNumeric: boolean;
}

interface TableLayoutInput {
  header: string[];
  rows: string[][];
  availableWidth: number;
  fontSize: number;
  /** Left and right padding together. */
  cellPadding: number;
}

const NUMERIC_CELL_PATTERN = /^[+−-]?[¥$]?\d/;
const MISSING_CELL_PATTERN = /^(NULL|NA|[-–—?]?)$/;

/** Whether `cells` hold numbers, with or without units, apart from missing values. */
export function isNumericColumn(cells: string[]): boolean {
  const values = cells.filter(cell => !MISSING_CELL_PATTERN.test(cell));
  return values.length > 0 && values.every(cell => NUMERIC_CELL_PATTERN.test(cell));
}

/**
 * Sizes columns like an HTML table. Each gets its longest word, even if the total then exceeds
 * `availableWidth`. Spare width first undoes wrapping and is then shared equally.
 */
export function layOutColumns(input: TableLayoutInput): TableColumn[] {
  const { header, rows, availableWidth, fontSize, cellPadding } = input;
  const columns = header.map((title, columnIndex) => {
    const cells = rows.map(row => row[columnIndex] ?? '');
    const getWidth = (estimateWidth: typeof estimateTextWidth): number =>
      cellPadding + Math.max(...[title, ...cells].map(text => estimateWidth(text, fontSize)));
    const minWidth = getWidth(estimateWrappedWidth);
    return {
      minWidth,
      unwrapWidth: getWidth(estimateTextWidth) - minWidth,
      // The first column names the rows, even when it holds numbers.
      isNumeric: columnIndex > 0 && isNumericColumn(cells),
    };
  });

  const spareWidth = Math.max(0, availableWidth - sum(columns.map(column => column.minWidth)));
  const totalUnwrapWidth = sum(columns.map(column => column.unwrapWidth));
  const unwrapShare = spareWidth >= totalUnwrapWidth ? 1 : spareWidth / totalUnwrapWidth;
  const extraWidth = Math.max(0, spareWidth - totalUnwrapWidth) / columns.length;
  return columns.map(({ minWidth, unwrapWidth, isNumeric }) => ({
    width: minWidth + unwrapWidth * unwrapShare + extraWidth,
    isNumeric,
  }));
}
