import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { TableFigure } from '../../../domain/questions/figure';
import { useLocalize } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { textVariants } from '../../../theme/typography';
import { AppText } from '../../atoms/AppText';
import { HorizontalScroller } from './HorizontalScroller';
import { CELL_PADDING, fitColumns, measureColumns, type TableColumn } from './tableLayout';

const ROW_PADDING = 6;
const BORDER_WIDTH = 1;

interface TableRowProps {
  cells: string[];
  columns: TableColumn[];
  /** The column names. Absent for the header row itself. */
  header?: string[];
}

function TableRow({ cells, columns, header }: TableRowProps): ReactElement {
  const styles = useStyles();
  const isHeader = header === undefined;
  // Phones have no table semantics, so a row is read as one element that names its columns.
  const label = header?.map((name, index) => `${name} ${cells[index]}`.trim()).join(', ');
  return (
    <View
      accessible
      role="row"
      aria-label={label}
      style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}
    >
      {columns.map(({ width, isNumeric }, index) => (
        <View
          key={index}
          role={isHeader && cells[index] !== '' ? 'columnheader' : 'cell'}
          style={[styles.cell, { width }]}
        >
          <AppText
            variant="note"
            weight={isHeader || index === 0 ? 'bold' : 'regular'}
            font={isNumeric && !isHeader ? 'tabular' : 'language'}
            style={isNumeric && styles.numeric}
          >
            {cells[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface TableProps {
  figure: TableFigure;
  /** In a wrapping row, the table shares a line with others if no cell then has to wrap. */
  isInRow?: boolean;
}

export function Table({ figure, isInRow = false }: TableProps): ReactElement {
  const styles = useStyles();
  const localize = useLocalize();
  const { fontScale } = useWindowDimensions();
  const caption = figure.caption === undefined ? undefined : localize(figure.caption);
  const header = figure.header.map(localize);
  const rows = figure.rows.map(row => row.map(localize));
  const measures = measureColumns(header, rows, textVariants.note.fontSize * fontScale);
  const unwrappedWidth = sumBy(measures, 'maxWidth') + 2 * (ROW_PADDING + BORDER_WIDTH);

  function renderRows(viewportWidth: number): ReactElement {
    const columns = fitColumns(measures, viewportWidth - 2 * ROW_PADDING);
    return (
      <View role="table" aria-label={caption}>
        <TableRow cells={header} columns={columns} />
        {rows.map((cells, index) => (
          <TableRow key={index} cells={cells} columns={columns} header={header} />
        ))}
      </View>
    );
  }

  return (
    <View style={[styles.figure, isInRow && [styles.rowItem, { width: unwrappedWidth }]]}>
      {caption !== undefined && (
        <AppText variant="note" weight="bold" color="secondaryText" style={styles.caption}>
          {caption}
        </AppText>
      )}
      <View style={styles.frame}>
        <HorizontalScroller>{renderRows}</HorizontalScroller>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  figure: { gap: spacing.xs },
  rowItem: { flexGrow: 1, maxWidth: '100%' },
  caption: { paddingHorizontal: spacing.xs },
  frame: {
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', paddingHorizontal: ROW_PADDING },
  headerRow: { backgroundColor: colors.tint },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { justifyContent: 'center', paddingHorizontal: CELL_PADDING, paddingVertical: spacing.sm },
  numeric: { textAlign: 'right' },
}));
