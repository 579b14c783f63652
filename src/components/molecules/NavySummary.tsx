import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { type ColorName, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import type { LucideIcon } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';

interface NavySummaryProps {
  title: string;
  message: string;
  icon: LucideIcon;
  color: ColorName;
  background: ColorName;
}

/** The heading row of a `NavyCard`. At a large font scale the icon badge is hidden. */
export function NavySummary({ title, message, ...badgeProps }: NavySummaryProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconBadge {...badgeProps} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="stem" color="onNavy">
          {title}
        </AppText>
        <AppText variant="note" color="onNavySecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
