import Check from 'lucide-react-native/icons/check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '../../../../components/molecules/ActionCard';
import { questionBank } from '../../../../content';
import { BAND_THRESHOLDS, MIN_BANDED_ATTEMPTS } from '../../../../domain/statistics/accuracy';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useStartStudy } from '../../../../hooks/useStartStudy';
import { useLocalize } from '../../../../i18n';
import { selectGreyTopicCount, selectWeakAccuracies } from '../../../../store/heatmapSelectors';

/** What the heatmap says as a whole, and the next step. */
export function FocusCard(): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const startStudy = useStartStudy();
  const weakAccuracies = useFocusedSelector(selectWeakAccuracies);
  const greyCount = useFocusedSelector(selectGreyTopicCount);
  const [weakest] = weakAccuracies;

  if (weakest !== undefined) {
    return (
      <ActionCard
        icon={Target}
        title={t('heatmap.weak.title', { count: weakAccuracies.length })}
        message={t('heatmap.weak.message', {
          topic: localize(weakest.topic.name),
          percent: weakest.percent,
        })}
        actionLabel={t('heatmap.weak.action')}
        onActionPress={() => startStudy({ kind: 'weakTopics' })}
      />
    );
  }
  if (greyCount === questionBank.topics.length) {
    return (
      <ActionCard
        icon={LayoutGrid}
        title={t('heatmap.start.title')}
        message={t('heatmap.start.message', { count: MIN_BANDED_ATTEMPTS })}
        actionLabel={t('heatmap.start.action')}
        onActionPress={() => startStudy({ kind: 'review' })}
      />
    );
  }
  return (
    <ActionCard
      icon={Check}
      title={t('heatmap.noWeak.title')}
      message={
        greyCount > 0
          ? t('heatmap.noWeak.greyMessage', { count: greyCount })
          : t('heatmap.noWeak.completeMessage', { percent: BAND_THRESHOLDS.yellow })
      }
      actionLabel={t('heatmap.noWeak.action')}
      onActionPress={() => startStudy({ kind: 'review' })}
    />
  );
}
