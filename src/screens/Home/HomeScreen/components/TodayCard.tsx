import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { PlanSentence } from '../../../../components/organisms/PlanSentence';
import { PracticeButton } from '../../../../components/organisms/PracticeButton';
import { ReviewButton } from '../../../../components/organisms/ReviewButton';
import type { PlanAction } from '../../../../domain/plan/dailyPlan';
import { createThemedStyles, radii, spacing } from '../../../../theme';
import { DoneSummary } from './DoneSummary';
import { ExtraStudyButton } from './ExtraStudyButton';
import { ReviewCounts } from './ReviewCounts';

function SecondaryReview(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.secondaryReview}>
      <ReviewCounts compact />
      <ReviewButton testID="start-review" secondary />
    </View>
  );
}

/** The one next action. The review stays reachable when the plan recommends something else. */
export function TodayCard({ action }: { action: PlanAction }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  switch (action.kind) {
    case 'review':
      return (
        <View style={styles.card}>
          <View style={styles.texts}>
            <PlanSentence role="heading" variant="note" color="onNavySecondary" />
            <ReviewCounts />
          </View>
          <ReviewButton testID="start-review" />
        </View>
      );
    case 'examPractice':
      return (
        <View style={styles.card}>
          <View style={styles.texts}>
            <AppText role="heading" variant="note" color="onNavySecondary">
              {t('plan.todayTitle')}
            </AppText>
            <PlanSentence variant="label" color="onNavy" />
          </View>
          <PracticeButton variant="accent" />
          <SecondaryReview />
        </View>
      );
    case 'done':
      return (
        <View style={styles.card}>
          <DoneSummary />
          <ExtraStudyButton />
          <SecondaryReview />
        </View>
      );
  }
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
  },
  texts: { gap: spacing.xs },
  secondaryReview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
}));
