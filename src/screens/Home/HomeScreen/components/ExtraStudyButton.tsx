import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { DrillTopicButton } from '../../../../components/organisms/DrillTopicButton';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useStartStudy } from '../../../../hooks/useStartStudy';
import { selectCurrentChallenge } from '../../../../store/challengeSelectors';
import { selectReadiness } from '../../../../store/planSelectors';

/** The most useful action after today's plan: the open challenge, a drill, or else a mock exam. */
export function ExtraStudyButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startStudy = useStartStudy();
  const challenge = useFocusedSelector(selectCurrentChallenge);
  const { largestGainTopic: topic } = useFocusedSelector(selectReadiness);
  if (!challenge?.completed) {
    return (
      <Button
        variant="accent"
        icon={Flame}
        label={t('home.done.takeChallenge')}
        onPress={() => startStudy({ kind: 'daily' })}
      />
    );
  }
  if (topic !== null) {
    return <DrillTopicButton topic={topic} />;
  }
  return (
    <Button
      variant="accent"
      icon={Timer}
      label={t('home.done.takeMock')}
      onPress={() => navigation.navigate('MockSetup')}
    />
  );
}
