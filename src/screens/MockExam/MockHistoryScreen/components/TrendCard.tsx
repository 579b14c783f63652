import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../../../components/atoms/AppText';
import { NavyCard } from '../../../../components/atoms/Card';
import { LegendItem } from '../../../../components/molecules/LegendItem';
import { StatRow } from '../../../../components/molecules/StatRow';
import { PASS_LINE_PERCENT } from '../../../../domain/mockExam/mockAttempt';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useFormatDate } from '../../../../i18n';
import { formatPercent } from '../../../../i18n/formatPercent';
import type { MockHistoryEntry } from '../../../../store/mockSelectors';
import { spacing, useTheme } from '../../../../theme';
import { PASS_LINE_STROKE, TrendPlot } from './TrendPlot';

/** As many scores as fit side by side on a 320 dp screen. */
const POINT_COUNTS = { normalText: 7, largeText: 3 };
const LEGEND_LINE_WIDTH = 23;

/** `history` is newest first and not empty. */
export function TrendCard({ history }: { history: MockHistoryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const pointCount = POINT_COUNTS[useIsLargeText() ? 'largeText' : 'normalText'];
  const recentEntries = history.slice(0, pointCount).reverse();
  const label = t('mock.history.trendLabel', {
    scores: recentEntries.map(({ percent }) => formatPercent(percent)).join(', '),
    passLine: PASS_LINE_PERCENT,
  });
  return (
    <View style={styles.container}>
      <NavyCard accessible role="img" aria-label={label} style={styles.card}>
        <View style={styles.header}>
          <AppText variant="label" color="onNavy">
            {t('mock.history.trendTitle')}
          </AppText>
          <LegendItem
            label={t('mock.passLine', { passLine: PASS_LINE_PERCENT })}
            color="onNavySecondary"
          >
            <Svg width={LEGEND_LINE_WIDTH} height={2}>
              <Line
                {...PASS_LINE_STROKE}
                x2={LEGEND_LINE_WIDTH}
                y1={1}
                y2={1}
                stroke={colors.onNavySecondary}
              />
            </Svg>
          </LegendItem>
        </View>
        <TrendPlot scores={recentEntries} />
        <View style={styles.scores}>
          {recentEntries.map(({ id, percent, submittedAt }) => (
            <View key={id} style={styles.score}>
              <AppText variant="caption" weight="bold" font="figures" color="onNavy" centered>
                {formatPercent(percent)}
              </AppText>
              <AppText variant="caption" font="figures" color="onNavySecondary" centered>
                {formatDate(submittedAt, 'numericMonthAndDay')}
              </AppText>
            </View>
          ))}
        </View>
      </NavyCard>
      <StatRow
        stats={[
          {
            label: t('mock.history.best'),
            value: formatPercent(Math.max(...history.map(entry => entry.percent))),
          },
          {
            label: t('mock.history.passedCount'),
            value: `${history.filter(entry => entry.isPassed).length}/${history.length}`,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  scores: { flexDirection: 'row' },
  score: { flex: 1 },
});
