import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { NavyCard } from '../../../../components/atoms/Card';
import { PlanSentence } from '../../../../components/organisms/PlanSentence';
import { PracticeButton } from '../../../../components/organisms/PracticeButton';
import { ReviewButton } from '../../../../components/organisms/ReviewButton';
import type { PlanAction } from '../../../../domain/plan/dailyPlan';
import { spacing } from '../../../../theme';
import { DoneSummary } from './DoneSummary';
import { ExtraStudyButton } from './ExtraStudyButton';
import { ReviewCounts } from './ReviewCounts';

function SecondaryReview(): ReactElement {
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
  switch (action.kind) {
    case 'review':
      return (
        <NavyCard>
          <View style={styles.texts}>
            <PlanSentence role="heading" variant="note" color="onNavySecondary" />
            <ReviewCounts />
          </View>
          <ReviewButton testID="start-review" />
        </NavyCard>
      );
    case 'examPractice':
      return (
        <NavyCard>
          <View style={styles.texts}>
            <AppText role="heading" variant="note" color="onNavySecondary">
              {t('plan.todayTitle')}
            </AppText>
            <PlanSentence variant="label" color="onNavy" />
            <AppText variant="caption" color="onNavySecondary">
              {t('plan.reviewOptional')}
            </AppText>
          </View>
          <PracticeButton variant="accent" />
          <SecondaryReview />
        </NavyCard>
      );
    case 'done':
      return (
        <NavyCard>
          <DoneSummary />
          <ExtraStudyButton />
          <SecondaryReview />
        </NavyCard>
      );
  }
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  secondaryReview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
