import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { StatRow } from '../../../../components/molecules/StatRow';
import { BottomSheet } from '../../../../components/organisms/BottomSheet';
import { questionBank } from '../../../../content';
import { MIN_BANDED_ATTEMPTS } from '../../../../domain/statistics/accuracy';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useStartStudy } from '../../../../hooks/useStartStudy';
import { useLocalize } from '../../../../i18n';
import { formatPercent } from '../../../../i18n/formatPercent';
import { selectTopicDetail } from '../../../../store/heatmapSelectors';
import { radii, spacing, useTheme } from '../../../../theme';
import { RecentResults } from './RecentResults';

interface TopicSheetProps {
  topicId: string;
  onDismiss: () => void;
}

export function TopicSheet({ topicId, onDismiss }: TopicSheetProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const startStudy = useStartStudy();
  const { topic, band, percent, attemptCount, dueCount, questionCount, recentResults } =
    useFocusedSelector(state => selectTopicDetail(state, topicId));
  const { fill, text: color } = useTheme().colors.heatmap[band];
  const areaName = localize(questionBank.getArea(topic.areaId).name);

  const startDrill = (): void => {
    onDismiss();
    startStudy({ kind: 'topic', topicId });
  };

  return (
    <BottomSheet
      title={localize(topic.name)}
      onDismiss={onDismiss}
      footer={
        <Button
          variant="accent"
          icon={Target}
          label={t('heatmap.topic.drill')}
          onPress={startDrill}
        />
      }
    >
      <View style={styles.summary}>
        <View style={[styles.band, { backgroundColor: fill }]}>
          <AppText variant="caption" weight="bold" style={{ color }}>
            {t(`heatmap.bands.${band}`)}
          </AppText>
        </View>
        <AppText variant="note" color="secondaryText" style={styles.area}>
          {`${areaName} · ${t('common.questionCount', { count: questionCount })}`}
        </AppText>
      </View>
      <StatRow
        stats={[
          { label: t('heatmap.topic.attempts'), value: String(attemptCount) },
          { label: t('heatmap.topic.accuracy'), value: formatPercent(percent) },
          { label: t('heatmap.topic.due'), value: String(dueCount) },
        ]}
      />
      {attemptCount > 0 && <RecentResults results={recentResults} />}
      {band === 'grey' && (
        <AppText variant="note" color="secondaryText">
          {t('heatmap.topic.remainingAnswers', { count: MIN_BANDED_ATTEMPTS - attemptCount })}
        </AppText>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  band: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.lg },
  area: { flexShrink: 1 },
});
