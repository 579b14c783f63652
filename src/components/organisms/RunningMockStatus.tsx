import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countMockItems, type RunningMock } from '../../domain/mockExam/mockAttempt';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Countdown } from './Countdown';

/** The answered count and the time left, outside the exam screen. */
export function RunningMockStatus({ mock }: { mock: RunningMock }): ReactElement {
  const { t } = useTranslation();
  const { answeredCount } = countMockItems(mock.items);
  return (
    <View style={styles.row}>
      <AppText variant="note" weight="bold" style={styles.count}>
        {t('mock.answeredOfTotal', { answeredCount, total: mock.items.length })}
      </AppText>
      <Countdown key={mock.id} mock={mock} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  count: { flexShrink: 1 },
});
