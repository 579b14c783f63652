import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/atoms/Card';
import { Chip } from '../../../../components/atoms/Chip';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import type { ReviewTopic } from '../../../../domain/mockExam/mockResult';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useStartStudy } from '../../../../hooks/useStartStudy';
import { useLocalize } from '../../../../i18n';
import { spacing } from '../../../../theme';

export function TopicCard({ reviewTopics }: { reviewTopics: ReviewTopic[] }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const isLargeText = useIsLargeText();
  const startStudy = useStartStudy();
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('mock.result.topicsTitle')} detail={t('mock.result.topicsHint')} />
      <View style={[styles.chips, isLargeText && styles.largeChips]}>
        {reviewTopics.map(({ topic, missedCount }) => {
          const values = { topic: localize(topic.name), missedCount };
          return (
            <Chip
              key={topic.id}
              icon={Target}
              label={t('mock.result.topicChip', values)}
              aria-label={t('mock.result.topicLabel', values)}
              onPress={() => startStudy({ kind: 'topic', topicId: topic.id })}
            />
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  // A large chip fills its touch target, which otherwise separates the rows.
  largeChips: { rowGap: spacing.sm, paddingVertical: spacing.sm },
});
