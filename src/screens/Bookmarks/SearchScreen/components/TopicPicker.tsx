import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/atoms/Chip';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { BottomSheet } from '../../../../components/organisms/BottomSheet';
import { questionBank } from '../../../../content';
import { useLocalize } from '../../../../i18n';
import { spacing } from '../../../../theme';

interface TopicPickerProps {
  /** Null stands for all topics. */
  selectedId: string | null;
  onSelect: (topicId: string | null) => void;
  onDismiss: () => void;
}

export function TopicPicker({ selectedId, onSelect, onDismiss }: TopicPickerProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();

  const renderOption = (topicId: string | null, label: string): ReactElement => (
    <Chip
      key={topicId}
      role="radio"
      label={label}
      aria-checked={topicId === selectedId}
      onPress={() => onSelect(topicId)}
    />
  );

  return (
    <BottomSheet title={t('bookmarks.search.topic')} onDismiss={onDismiss}>
      <View style={styles.options}>{renderOption(null, t('bookmarks.search.allTopics'))}</View>
      {questionBank.areas.map(area => (
        <View key={area.id}>
          <SectionHeader title={localize(area.name)} />
          <View style={styles.options}>
            {questionBank.topics
              .filter(({ areaId }) => areaId === area.id)
              .map(({ id, name }) => renderOption(id, localize(name)))}
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
