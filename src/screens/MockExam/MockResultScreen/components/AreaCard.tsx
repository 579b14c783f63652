import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { PASS_LINE_PERCENT } from '../../../../domain/mockExam/mockAttempt';
import type { AreaScore } from '../../../../domain/mockExam/mockResult';
import { toPercent } from '../../../../domain/statistics/accuracy';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { spacing } from '../../../../theme';
import { useAreaName } from '../hooks/useAreaName';
import { formatFraction } from '../resultText';

function AreaRow({ area, score }: AreaScore): ReactElement {
  const { t } = useTranslation();
  const name = useAreaName()(area);
  const isLargeText = useIsLargeText();
  const percent = toPercent(score.correctCount, score.questionCount);
  return (
    <View style={styles.area}>
      <View aria-hidden style={styles.labels}>
        <AppText variant="note" style={isLargeText ? styles.stackedName : styles.name}>
          {name}
        </AppText>
        <AppText variant="note" font="figures" color="secondaryText">
          {formatFraction(score)}
        </AppText>
        <AppText variant="note" weight="bold" font="figures" style={styles.percent}>
          {`${percent}%`}
        </AppText>
      </View>
      <ProgressBar
        percent={percent}
        markerPercent={PASS_LINE_PERCENT}
        color={score.isPassed ? 'accent' : 'warningFill'}
        aria-label={`${name}: ${t('mock.correctOfTotal', { ...score })}`}
      />
    </View>
  );
}

export function AreaCard({ areaScores }: { areaScores: AreaScore[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader
        title={t('mock.result.byArea')}
        detail={t('mock.passLine', { passLine: PASS_LINE_PERCENT })}
      />
      {areaScores.map(areaScore => (
        <AreaRow key={areaScore.area?.id ?? ''} {...areaScore} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  area: { gap: 2 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flex: 1 },
  stackedName: { width: '100%' },
  percent: { minWidth: 38, textAlign: 'right' },
});
