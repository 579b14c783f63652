import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/atoms/Card';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionHeader } from '../../../components/molecules/SectionHeader';
import { PaceNotice } from '../../../components/organisms/PaceNotice';
import { PlanSentence } from '../../../components/organisms/PlanSentence';
import { PracticeButton } from '../../../components/organisms/PracticeButton';
import { ReviewButton } from '../../../components/organisms/ReviewButton';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectDailyPlan } from '../../../store/planSelectors';
import { spacing } from '../../../theme';
import { CountdownCard } from './components/CountdownCard';
import { ExamDateCard } from './components/ExamDateCard';
import { PracticeCard } from './components/PracticeCard';

export function ExamPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const plan = useFocusedSelector(selectDailyPlan);
  const { action, daysUntilExam, examDateState, paceWarning } = plan;
  const footer = (
    <TapGuard>
      {action.kind === 'review' ? <ReviewButton /> : <PracticeButton variant="accent" />}
    </TapGuard>
  );
  return (
    <StackScreen
      header={<ScreenHeader title={t('plan.title')} />}
      footer={daysUntilExam === null ? undefined : footer}
    >
      <TapGuard contentKey={`${examDateState} ${paceWarning === null}`} style={styles.cards}>
        <CountdownCard countdown={plan} />
        <ExamDateCard />
        {paceWarning !== null && <PaceNotice warning={paceWarning} />}
        <Card style={styles.todayCard}>
          <SectionHeader title={t('plan.todayTitle')} />
          <PlanSentence />
        </Card>
        <PracticeCard plan={plan} />
      </TapGuard>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  todayCard: { gap: spacing.xs },
});
