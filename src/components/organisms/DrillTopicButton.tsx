import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Topic } from '../../domain/questions/question';
import { useStartStudy } from '../../hooks/useStartStudy';
import { useLocalize } from '../../i18n';
import { Button } from '../atoms/Button';

export function DrillTopicButton({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const startStudy = useStartStudy();
  return (
    <Button
      variant="accent"
      icon={Target}
      label={t('study.caughtUp.drillTopic', { topic: localize(topic.name) })}
      onPress={() => startStudy({ kind: 'topic', topicId: topic.id })}
    />
  );
}
