import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { StackedBar } from '../../../../components/atoms/StackedBar';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { questionBank } from '../../../../content';
import { RETAINED_STABILITY_DAYS, type Stage, STAGES } from '../../../../domain/statistics/stages';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { selectStageCounts } from '../../../../store/progressSelectors';
import { type ColorName, spacing, useTheme } from '../../../../theme';

const STAGE_COLORS: Record<Stage, ColorName> = {
  retained: 'accent',
  reviewing: 'action',
  learning: 'warningFill',
  unseen: 'track',
};

function StageRow({ stage, count }: { stage: Stage; count: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`progress.stages.${stage}.name`);
  const description = t(`progress.stages.${stage}.description`, {
    dayCount: RETAINED_STABILITY_DAYS,
  });
  return (
    <View
      accessible
      role="group"
      aria-label={t('progress.stages.label', {
        stage: name,
        questions: t('common.questionCount', { count }),
      })}
      accessibilityHint={description}
      style={styles.row}
    >
      <View style={[styles.swatch, { backgroundColor: colors[STAGE_COLORS[stage]] }]} />
      <View style={styles.texts}>
        <AppText variant="note" weight="bold">
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      </View>
      <AppText variant="stem" font="figures">
        {count}
      </AppText>
    </View>
  );
}

export function StageCard(): ReactElement {
  const { t } = useTranslation();
  const counts = useFocusedSelector(selectStageCounts);
  return (
    <Card>
      <SectionHeader
        title={t('progress.stages.title')}
        detail={t('common.questionCount', { count: questionBank.questions.length })}
      />
      <StackedBar
        height={16}
        gap={2}
        segments={STAGES.map(stage => ({ count: counts[stage], color: STAGE_COLORS[stage] }))}
      />
      {STAGES.map(stage => (
        <StageRow key={stage} stage={stage} count={counts[stage]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  swatch: { width: 14, height: 14, borderRadius: 4 },
  texts: { flex: 1 },
});
