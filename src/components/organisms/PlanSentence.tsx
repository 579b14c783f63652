import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DailyPlan } from '../../domain/plan/dailyPlan';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectDailyPlan } from '../../store/planSelectors';
import { AppText, type AppTextProps } from '../atoms/AppText';

function formatPlan({ action, estimatedMinutes: minutes }: DailyPlan, t: TFunction): string {
  switch (action.kind) {
    case 'review':
      return t(action.dueCount === 0 ? 'plan.sentences.learn' : 'plan.sentences.review', {
        count: action.dueCount + action.newCount,
        minutes,
      });
    case 'examPractice':
      return t('plan.sentences.practice', { count: action.questionCount, minutes });
    case 'done':
      return t('plan.sentences.done');
  }
}

/** What to do today and about how long it takes. */
export function PlanSentence(textProps: Omit<AppTextProps, 'children'>): ReactElement {
  const { t } = useTranslation();
  return <AppText {...textProps}>{formatPlan(useFocusedSelector(selectDailyPlan), t)}</AppText>;
}
