import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { selectReviewQueue } from '../../../../store/selectors';
import { spacing } from '../../../../theme';

interface CountProps {
  count: number;
  kind: 'due' | 'new';
  compact: boolean;
}

/** English puts the name after the number; Japanese puts it before, and a counter word after. */
function Count({ count, kind, compact }: CountProps): ReactElement {
  const { t } = useTranslation();
  const prefix = t(`home.review.${kind}.prefix`);
  const suffix = t(`home.review.${kind}.suffix`);
  const labelProps = { variant: compact ? 'caption' : 'body', color: 'onNavy' } as const;
  return (
    <View
      accessible
      role="group"
      aria-label={`${prefix} ${count} ${suffix}`.trim()}
      style={styles.count}
    >
      {prefix !== '' && <AppText {...labelProps}>{prefix}</AppText>}
      <AppText
        testID={`${kind}-count`}
        variant={compact ? 'stem' : 'display'}
        font="figures"
        color="onNavy"
      >
        {count}
      </AppText>
      <AppText {...labelProps}>{suffix}</AppText>
    </View>
  );
}

export function ReviewCounts({ compact = false }: { compact?: boolean }): ReactElement {
  const { dueIds, newIds } = useFocusedSelector(selectReviewQueue);
  return (
    <View style={[styles.counts, compact && styles.compactCounts]}>
      <Count kind="due" count={dueIds.length} compact={compact} />
      <Count kind="new" count={newIds.length} compact={compact} />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  compactCounts: { columnGap: spacing.md },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
