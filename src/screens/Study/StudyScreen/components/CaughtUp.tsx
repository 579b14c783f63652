import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { DrillTopicButton } from '../../../../components/organisms/DrillTopicButton';
import { StackScreen } from '../../../../components/templates/StackScreen';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { selectReadiness } from '../../../../store/planSelectors';
import { SessionHeader } from './SessionHeader';

export function CaughtUp(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { largestGainTopic: topic } = useAppSelector(selectReadiness);
  return (
    <StackScreen header={<SessionHeader />}>
      <EmptyState
        icon={Check}
        title={t('study.caughtUp.title')}
        message={t('study.caughtUp.message')}
      >
        {topic !== null && <DrillTopicButton topic={topic} />}
        <Button
          variant="tinted"
          label={t('study.caughtUp.chooseTopic')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Heatmap' }, { pop: true })}
        />
      </EmptyState>
    </StackScreen>
  );
}
