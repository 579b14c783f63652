import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';

interface Stat {
  label: string;
  value: string;
}

/** Equal tiles in a row that wraps when the text is large. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.tile}
        >
          <AppText variant="title" font="figures" centered>
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText" centered>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
});
