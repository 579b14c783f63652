import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_SEEN_FOR_READINESS } from '../../domain/plan/readiness';
import { toPercent } from '../../domain/statistics/accuracy';
import { AppText } from '../atoms/AppText';
import { ProgressBar } from '../atoms/ProgressBar';

/** How many more questions the estimate needs. */
export function PendingReadiness({ seenCount }: { seenCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="note" color="secondaryText">
        {t('plan.readiness.pending', { count: MIN_SEEN_FOR_READINESS - seenCount })}
      </AppText>
      <ProgressBar
        percent={toPercent(seenCount, MIN_SEEN_FOR_READINESS)}
        aria-label={t('plan.readiness.pendingProgress', {
          seenCount,
          requiredCount: MIN_SEEN_FOR_READINESS,
        })}
      />
    </>
  );
}
