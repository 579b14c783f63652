import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useWindowInsets } from '../../hooks/useWindowInsets';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button, type ButtonVariant } from '../atoms/Button';
import { ModalLayer } from './ModalLayer';

export interface DialogAction {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  disabled?: boolean;
}

interface DialogProps {
  title: string;
  message?: string;
  /** Stacked from the top, the main action first. */
  actions: DialogAction[];
  onDismiss: () => void;
  /** For a dialog with several steps: a change restarts the double-tap guard. */
  contentKey?: string;
  children?: ReactNode;
}

/** The app's one confirmation dialog. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  actions,
  onDismiss,
  contentKey,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useWindowInsets();
  return (
    <ModalLayer
      aria-label={title}
      onDismiss={onDismiss}
      contentKey={contentKey}
      style={[styles.layer, { paddingTop: top + spacing.lg, paddingBottom: bottom + spacing.lg }]}
    >
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <View style={styles.group}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
        </View>
        {children}
        {actions.length > 0 && (
          <View style={styles.group}>
            {actions.map(action => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        )}
      </ScrollView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  group: { gap: spacing.sm },
}));
