import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Deferred } from '../../../components/atoms/Deferred';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { StatRow } from '../../../components/molecules/StatRow';
import { ReviewButton } from '../../../components/organisms/ReviewButton';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { formatPercent } from '../../../i18n/formatPercent';
import { selectStudyTotals } from '../../../store/progressSelectors';
import { AreaReadinessCard } from './components/AreaReadinessCard';
import { ForecastCard } from './components/ForecastCard';
import { StageCard } from './components/StageCard';
import { StudyCalendarCard } from './components/StudyCalendarCard';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const totals = useFocusedSelector(selectStudyTotals);
  return (
    <StackScreen header={<ScreenHeader title={t('progress.title')} />}>
      {totals === null ? (
        <EmptyState
          icon={ChartColumn}
          title={t('progress.empty.title')}
          message={t('progress.empty.message')}
        >
          <ReviewButton />
        </EmptyState>
      ) : (
        <>
          <StatRow
            stats={[
              { label: t('progress.totals.studyDays'), value: String(totals.studyDayCount) },
              { label: t('progress.totals.answers'), value: String(totals.answerCount) },
              {
                label: t('progress.totals.accuracy'),
                value: formatPercent(totals.accuracyPercent),
              },
            ]}
          />
          <AreaReadinessCard />
          <StageCard />
          <Deferred>
            <ForecastCard />
            <StudyCalendarCard firstDate={totals.firstDate} />
          </Deferred>
        </>
      )}
    </StackScreen>
  );
}
