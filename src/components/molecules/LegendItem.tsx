import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';

interface LegendItemProps {
  label: string;
  color?: ColorName;
  gap?: number;
  /** The mark that `label` names. */
  children: ReactNode;
}

export function LegendItem({
  label,
  color = 'secondaryText',
  gap = spacing.sm,
  children,
}: LegendItemProps): ReactElement {
  return (
    <View style={[styles.item, { gap }]}>
      {children}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
});
