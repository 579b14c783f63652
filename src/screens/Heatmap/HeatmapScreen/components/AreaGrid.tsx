import chunk from 'lodash/chunk';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import type { Area } from '../../../../domain/questions/question';
import { toPercent, type TopicAccuracy } from '../../../../domain/statistics/accuracy';
import { useLanguage, useLocalize } from '../../../../i18n';
import { spacing } from '../../../../theme';
import { CELL_GAP, getColumnCount } from '../gridLayout';
import { TopicCell } from './TopicCell';

interface AreaGridProps {
  area: Area;
  accuracies: TopicAccuracy[];
  onTopicPress: (topicId: string) => void;
}

export function AreaGrid({ area, accuracies, onTopicPress }: AreaGridProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const columnCount = getColumnCount(width - left - right, fontScale, useLanguage());
  return (
    <View style={styles.area}>
      <SectionHeader
        title={localize(area.name)}
        detail={t('heatmap.mockShare', { percent: toPercent(area.mockWeight, 1) })}
      />
      {chunk(accuracies, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {range(columnCount).map(columnIndex => {
            const accuracy = row[columnIndex];
            return (
              <View key={columnIndex} style={styles.column}>
                {accuracy && (
                  <TopicCell accuracy={accuracy} onPress={() => onTopicPress(accuracy.topic.id)} />
                )}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: CELL_GAP, paddingTop: spacing.xs },
  row: { flexDirection: 'row', gap: CELL_GAP },
  column: { flex: 1 },
});
