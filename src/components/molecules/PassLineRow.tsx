import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PASS_LINE_PERCENT } from '../../domain/mockExam/mockAttempt';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatPercent } from '../../i18n/formatPercent';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { ProgressBar } from '../atoms/ProgressBar';

interface PassLineRowProps {
  name: string;
  percent: number;
  /** Shown before the percentage, such as "3 / 6". */
  detail?: string;
  'aria-label': string;
}

/** A named score on a bar that marks the pass line. */
export function PassLineRow({
  name,
  percent,
  detail,
  'aria-label': label,
}: PassLineRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.labels}>
        <AppText variant="note" style={isLargeText ? styles.stackedName : styles.name}>
          {name}
        </AppText>
        {detail !== undefined && (
          <AppText variant="note" font="figures" color="secondaryText">
            {detail}
          </AppText>
        )}
        <AppText variant="note" weight="bold" font="figures" style={styles.percent}>
          {formatPercent(percent)}
        </AppText>
      </View>
      <ProgressBar
        percent={percent}
        markerPercent={PASS_LINE_PERCENT}
        color={percent >= PASS_LINE_PERCENT ? 'accent' : 'warningFill'}
        aria-label={label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flex: 1 },
  stackedName: { width: '100%' },
  percent: { minWidth: 38, textAlign: 'right' },
});
