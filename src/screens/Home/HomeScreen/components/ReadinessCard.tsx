import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Chip } from '../../../../components/atoms/Chip';
import { Icon } from '../../../../components/atoms/Icon';
import { Touchable } from '../../../../components/atoms/Touchable';
import { PendingReadiness } from '../../../../components/molecules/PendingReadiness';
import { ScoreGauge } from '../../../../components/molecules/ScoreGauge';
import { ReadinessMethodLink } from '../../../../components/organisms/ReadinessMethodLink';
import { PASS_LINE_PERCENT } from '../../../../domain/mockExam/mockAttempt';
import type { Topic } from '../../../../domain/questions/question';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useStartStudy } from '../../../../hooks/useStartStudy';
import { useLocalize } from '../../../../i18n';
import { selectReadiness } from '../../../../store/planSelectors';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../../../theme';

function formatPassLineGap(percent: number, t: TFunction): string {
  const gap = percent - PASS_LINE_PERCENT;
  return gap === 0
    ? t('plan.readiness.level')
    : t(gap < 0 ? 'plan.readiness.below' : 'plan.readiness.above', { count: Math.abs(gap) });
}

function LargestGain({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation();
  const startStudy = useStartStudy();
  const topicName = useLocalize()(topic.name);
  return (
    <>
      <AppText variant="caption" color="secondaryText">
        {t('plan.readiness.largestGain', { topic: topicName })}
      </AppText>
      <Chip
        label={t('plan.readiness.drill')}
        aria-label={t('plan.readiness.drillLabel', { topic: topicName })}
        onPress={() => startStudy({ kind: 'topic', topicId: topic.id })}
      />
    </>
  );
}

function ProgressLink(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('plan.readiness.openProgressLabel')}
      onPress={() => navigation.navigate('Progress')}
      style={styles.link}
    >
      <AppText variant="caption" weight="bold">
        {t('plan.readiness.openProgress')}
      </AppText>
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  );
}

export function ReadinessCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { isVisible, percent, seenCount, largestGainTopic } = useFocusedSelector(selectReadiness);
  return (
    <Card style={styles.card}>
      <View style={[styles.summary, !isLargeText && styles.row]}>
        <ScoreGauge
          percent={isVisible ? percent : null}
          caption={t('plan.readiness.caption')}
          aria-label={
            isVisible
              ? t('plan.readiness.gaugeLabel', { percent, passLine: PASS_LINE_PERCENT })
              : t('plan.readiness.pendingGaugeLabel')
          }
        />
        <View style={[styles.texts, isLargeText ? styles.stackedTexts : styles.rowTexts]}>
          <AppText role="heading" variant="label">
            {isVisible ? formatPassLineGap(percent, t) : t('plan.readiness.pendingTitle')}
          </AppText>
          {!isVisible && <PendingReadiness seenCount={seenCount} />}
          {isVisible && largestGainTopic !== null && <LargestGain topic={largestGainTopic} />}
        </View>
      </View>
      <View style={styles.footer}>
        <ReadinessMethodLink />
        {isVisible && <ProgressLink />}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: 0 },
  summary: { alignItems: 'center', columnGap: spacing.md },
  row: { flexDirection: 'row' },
  texts: { gap: 2 },
  rowTexts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch', paddingBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
