import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavySummary } from '../../../../components/molecules/NavySummary';
import { getStartOfDate } from '../../../../domain/time/localDate';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useFormatDate } from '../../../../i18n';
import { selectCurrentChallenge } from '../../../../store/challengeSelectors';
import { selectNextReviewDay } from '../../../../store/progressSelectors';
import { selectReviewQueue } from '../../../../store/selectors';

function useNextReviewMessage(): string {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const day = useFocusedSelector(selectNextReviewDay);
  const { dueIds } = useFocusedSelector(selectReviewQueue);
  // A finished plan leaves reviews due only while it recommends exam-day practice.
  if (dueIds.length > 0) {
    return t('plan.reviewOptional');
  }
  if (day === null) {
    return t('home.done.nothingScheduled');
  }
  const count = day.dueCount;
  switch (day.dayOffset) {
    case 0:
      return t('home.done.dueShortly', { count });
    case 1:
      return t('home.done.dueTomorrow', { count });
    default:
      return t('home.done.dueLater', {
        count,
        date: formatDate(getStartOfDate(day.date), 'monthAndDay'),
      });
  }
}

export function DoneSummary(): ReactElement {
  const { t } = useTranslation();
  const isChallengeOpen = !useFocusedSelector(selectCurrentChallenge)?.completed;
  const nextReviewMessage = useNextReviewMessage();
  return (
    <NavySummary
      icon={Check}
      color="onAccent"
      background="accent"
      title={t(isChallengeOpen ? 'home.done.challengeLeft' : 'plan.sentences.done')}
      message={nextReviewMessage}
    />
  );
}
