import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing, useTheme } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';

interface CalloutProps {
  tone: 'warning' | 'danger';
  message: string;
  /** The button that resolves the problem. */
  children?: ReactNode;
}

/** A problem, shown beside the control that it concerns and announced when it appears. */
export function Callout({ tone, message, children }: CalloutProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.callout, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.row}>
        <Icon icon={TriangleAlert} color={tone} />
        <AppText role="alert" variant="note" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: spacing.md, padding: spacing.md, borderRadius: radii.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
