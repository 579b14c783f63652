import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { Stepper } from '../../../../components/molecules/Stepper';
import { PracticeButton } from '../../../../components/organisms/PracticeButton';
import type { DailyPlan } from '../../../../domain/plan/dailyPlan';
import { DAILY_GOAL_RANGE } from '../../../../domain/settings/settings';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useAppStore';
import { selectSettings } from '../../../../store/selectors';
import { preferencesChanged } from '../../../../store/settingsSlice';
import { spacing } from '../../../../theme';

const DAILY_GOAL_STEP = 5;

export function PracticeCard({ plan }: { plan: DailyPlan }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dailyGoal } = useAppSelector(selectSettings);
  const isAvailable = plan.daysUntilExam !== null;
  return (
    <Card>
      <View style={styles.texts}>
        <SectionHeader title={t('plan.practice.title')} />
        <AppText variant="note" color="secondaryText">
          {t(isAvailable ? 'plan.practice.description' : 'plan.practice.needsDate')}
        </AppText>
      </View>
      <View style={styles.goal}>
        <View style={styles.goalTexts}>
          <AppText variant="note" weight="bold">
            {t('plan.practice.dailyGoal')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('plan.practice.dailyGoalDetail')}
          </AppText>
        </View>
        <Stepper
          label={t('plan.practice.dailyGoal')}
          value={dailyGoal}
          range={DAILY_GOAL_RANGE}
          step={DAILY_GOAL_STEP}
          onChange={value => dispatch(preferencesChanged({ dailyGoal: value }))}
        />
      </View>
      {isAvailable && plan.action.kind === 'review' && <PracticeButton variant="tinted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  goal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  goalTexts: { flexShrink: 1 },
});
