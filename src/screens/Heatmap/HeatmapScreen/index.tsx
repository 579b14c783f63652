import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { TabScreen } from '../../../components/templates/TabScreen';
import { questionBank } from '../../../content';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectTopicAccuracies } from '../../../store/heatmapSelectors';
import { AreaGrid } from './components/AreaGrid';
import { BandLegend } from './components/BandLegend';
import { FocusCard } from './components/FocusCard';
import { TopicSheet } from './components/TopicSheet';

export function HeatmapScreen(): ReactElement {
  const { t } = useTranslation();
  const accuracies = useFocusedSelector(selectTopicAccuracies);
  const [openTopicId, setOpenTopicId] = useState<string | null>(null);
  return (
    <>
      <TabScreen>
        <AppText role="heading" variant="title">
          {t('common.tabs.Heatmap')}
        </AppText>
        <FocusCard />
        <BandLegend />
        {questionBank.areas.map(area => (
          <AreaGrid
            key={area.id}
            area={area}
            accuracies={accuracies.filter(({ topic }) => topic.areaId === area.id)}
            onTopicPress={setOpenTopicId}
          />
        ))}
      </TabScreen>
      {openTopicId !== null && (
        <TopicSheet topicId={openTopicId} onDismiss={() => setOpenTopicId(null)} />
      )}
    </>
  );
}
