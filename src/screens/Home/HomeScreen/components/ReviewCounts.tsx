import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { selectReviewQueue } from '../../../../store/selectors';
import { spacing } from '../../../../theme';

interface CountProps {
  count: number;
  label: string;
  compact: boolean;
  testID: string;
}

function Count({ count, label, compact, testID }: CountProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${count} ${label}`} style={styles.count}>
      <AppText testID={testID} variant={compact ? 'stem' : 'display'} font="figures" color="onNavy">
        {count}
      </AppText>
      <AppText variant={compact ? 'caption' : 'body'} color="onNavy">
        {label}
      </AppText>
    </View>
  );
}

export function ReviewCounts({ compact = false }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { dueIds, newIds } = useFocusedSelector(selectReviewQueue);
  return (
    <View style={[styles.counts, compact && styles.compactCounts]}>
      <Count
        testID="due-count"
        count={dueIds.length}
        label={t('home.review.due')}
        compact={compact}
      />
      <Count
        testID="new-count"
        count={newIds.length}
        label={t('home.review.new')}
        compact={compact}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  compactCounts: { columnGap: spacing.md },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
