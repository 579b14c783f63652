import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/atoms/Chip';
import { questionBank } from '../../../../content';
import type { QuestionFilters } from '../../../../domain/search/questionFilters';
import { useLocalize } from '../../../../i18n';
import { TopicPicker } from './TopicPicker';

const FILTER_STATUSES = ['missed', 'unseen'] as const;

interface FilterChipsProps {
  filters: QuestionFilters;
  onChange: (filters: QuestionFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { bookmarkedOnly, answerStatus, topicId } = filters;
  const topicName = topicId === null ? null : localize(questionBank.getTopic(topicId).name);

  const openPicker = (): void => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const selectTopic = (selectedId: string | null): void => {
    setIsPickerOpen(false);
    onChange({ ...filters, topicId: selectedId });
  };

  return (
    <View style={styles.chips}>
      <Chip
        role="checkbox"
        label={t('bookmarks.search.bookmarked')}
        aria-checked={bookmarkedOnly}
        onPress={() => onChange({ ...filters, bookmarkedOnly: !bookmarkedOnly })}
      />
      {FILTER_STATUSES.map(status => (
        <Chip
          key={status}
          role="checkbox"
          label={t(`bookmarks.answerStatus.${status}`)}
          aria-checked={answerStatus === status}
          onPress={() =>
            onChange({ ...filters, answerStatus: answerStatus === status ? null : status })
          }
        />
      ))}
      <Chip
        icon={ChevronDown}
        label={topicName ?? t('bookmarks.search.topic')}
        aria-label={t('bookmarks.search.topicLabel', {
          topic: topicName ?? t('bookmarks.search.allTopics'),
        })}
        filled={topicId !== null}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <TopicPicker
          selectedId={topicId}
          onSelect={selectTopic}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
