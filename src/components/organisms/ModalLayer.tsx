import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Modal, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createThemedStyles } from '../../theme';
import { KeyboardAvoider } from '../atoms/KeyboardAvoider';
import { TapGuard } from '../atoms/TapGuard';
import { useRestartTapGuard } from '../templates/ScreenTapGuard';

interface ModalLayerProps {
  'aria-label': string;
  /** Called by the scrim, Android back and the VoiceOver escape gesture. */
  onDismiss: () => void;
  contentKey?: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrim over the app, open while it is mounted and its screen is in front. */
export function ModalLayer({
  onDismiss,
  contentKey,
  style,
  children,
  'aria-label': label,
}: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const restartTapGuard = useRestartTapGuard();
  useLayoutEffect(() => () => restartTapGuard(), [restartTapGuard]);
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoider style={styles.scrim}>
        <TapGuard
          contentKey={contentKey}
          style={[styles.content, style]}
          onAccessibilityEscape={onDismiss}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onDismiss}
          />
          {children}
        </TapGuard>
      </KeyboardAvoider>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1 },
}));
