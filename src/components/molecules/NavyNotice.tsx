import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Icon, type LucideIcon } from '../atoms/Icon';

export interface NoticeContent {
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** One message and its action, for a navy surface such as a toast or a banner. */
export function NavyNotice({ message, icon, action }: NoticeContent): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color="onNavySecondary" />}
      <AppText
        role="alert"
        variant="note"
        color="onNavy"
        style={isLargeText ? styles.fullWidthMessage : styles.message}
      >
        {message}
      </AppText>
      {action && <Button {...action} variant="accent" compact />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  message: { flex: 1 },
  /** Leaves room for the icon only, so the action wraps to its own line. */
  fullWidthMessage: { flexGrow: 1, flexBasis: '80%' },
});
