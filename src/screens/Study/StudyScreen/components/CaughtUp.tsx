import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { StackScreen } from '../../../../components/templates/StackScreen';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { useStartStudy } from '../../../../hooks/useStartStudy';
import { useLocalize } from '../../../../i18n';
import { selectReadiness } from '../../../../store/planSelectors';
import { SessionHeader } from './SessionHeader';

export function CaughtUp(): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useNavigation();
  const startStudy = useStartStudy();
  const { largestGainTopic: topic } = useAppSelector(selectReadiness);
  return (
    <StackScreen header={<SessionHeader />}>
      <EmptyState
        icon={Check}
        title={t('study.caughtUp.title')}
        message={t('study.caughtUp.message')}
      >
        {topic !== null && (
          <Button
            variant="accent"
            icon={Target}
            label={t('study.caughtUp.drillTopic', { topic: localize(topic.name) })}
            onPress={() => startStudy({ kind: 'topic', topicId: topic.id })}
          />
        )}
        <Button
          variant="tinted"
          label={t('study.caughtUp.chooseTopic')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Heatmap' }, { pop: true })}
        />
      </EmptyState>
    </StackScreen>
  );
}
