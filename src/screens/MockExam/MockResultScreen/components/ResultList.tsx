import ArchiveX from 'lucide-react-native/icons/archive-x';
import Info from 'lucide-react-native/icons/info';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/atoms/Card';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import type { MockResult } from '../../../../domain/mockExam/mockResult';
import { contentColumn, spacing } from '../../../../theme';
import { IconNote } from '../../components/IconNote';
import { AreaCard } from './AreaCard';
import { MissedQuestionRow } from './MissedQuestionRow';
import { ScoreHero } from './ScoreHero';
import { TopicCard } from './TopicCard';

function Overview({ result }: { result: MockResult }): ReactElement {
  const { t } = useTranslation();
  const { areaScores, reviewTopics, missedItems, retiredMissedCount } = result;
  const missedCount = missedItems.length + retiredMissedCount;
  return (
    <>
      <ScoreHero result={result} />
      <View style={[styles.column, styles.sections]}>
        <AreaCard areaScores={areaScores} />
        {reviewTopics.length > 0 && <TopicCard reviewTopics={reviewTopics} />}
        {missedCount === 0 && (
          <Card>
            <IconNote icon={PartyPopper} color="success" text={t('mock.result.perfect')} />
          </Card>
        )}
        <IconNote icon={Info} text={t('mock.result.studiedNote')} />
        {missedCount > 0 && (
          <View style={styles.missedHeader}>
            <SectionHeader
              title={t('mock.result.missedTitle')}
              detail={t('mock.result.missedHint')}
            />
          </View>
        )}
        {retiredMissedCount > 0 && (
          <IconNote
            icon={ArchiveX}
            text={t('mock.result.retired', { count: retiredMissedCount })}
          />
        )}
      </View>
    </>
  );
}

export function ResultList({ result }: { result: MockResult }): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      data={result.missedItems}
      keyExtractor={item => item.questionId}
      // The overview fills the first screen.
      initialNumToRender={1}
      windowSize={5}
      ListHeaderComponent={<Overview result={result} />}
      renderItem={({ item }) => (
        <View style={styles.column}>
          <MissedQuestionRow item={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  sections: { gap: spacing.md },
  missedHeader: { paddingTop: spacing.sm },
});
