import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Figure } from '../../../domain/questions/figure';
import { spacing } from '../../../theme';
import { BarChart } from './charts/BarChart';
import { BoxChart } from './charts/BoxChart';
import { LineChart } from './charts/LineChart';
import { ScatterChart } from './charts/ScatterChart';
import { CodeBlock } from './CodeBlock';
import { Table } from './Table';

/**
 * Draws the table, code or chart of a question at the width of its parent. Memoized, so that an
 * answer does not redraw it.
 */
export const FigureView = memo(({ figure }: { figure: Figure }): ReactElement => {
  switch (figure.type) {
    case 'table':
      return <Table figure={figure} />;
    case 'code':
      return <CodeBlock figure={figure} />;
    case 'bar':
      return <BarChart figure={figure} />;
    case 'line':
      return <LineChart figure={figure} />;
    case 'scatter':
      return <ScatterChart figure={figure} />;
    case 'box':
      return <BoxChart figure={figure} />;
    case 'group':
      return (
        <View style={styles.group}>
          {figure.figures.map((child, index) =>
            child.type === 'table' ? (
              <Table key={index} figure={child} isInRow />
            ) : (
              <View key={index} style={styles.fullWidth}>
                <FigureView figure={child} />
              </View>
            ),
          )}
        </View>
      );
  }
});

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fullWidth: { width: '100%' },
});
