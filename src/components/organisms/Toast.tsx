import noop from 'lodash/noop';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useTabBarClearance } from '../../hooks/useBottomInsets';
import { contentColumn, createThemedStyles, radii, spacing } from '../../theme';
import { Reveal } from '../atoms/Reveal';
import { TapGuard } from '../atoms/TapGuard';
import { NavyNotice, type NoticeContent } from '../molecules/NavyNotice';

const TOAST_DURATION_MS = 6000;

type ShowToast = (toast: NoticeContent | null) => void;

const ToastContext = createContext<ShowToast>(noop);

/** Returns a function that shows a toast in place of the current one, or hides it for null. */
export function useShowToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottom = useTabBarClearance();
  const [toast, setToast] = useState<NoticeContent | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  const handleAction = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { bottom }]}>
          <TapGuard style={contentColumn}>
            <Reveal style={styles.toast}>
              <NavyNotice
                {...toast}
                action={toast.action && { ...toast.action, onPress: handleAction }}
              />
            </Reveal>
          </TapGuard>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  toast: {
    borderRadius: radii.md,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px -6px ${colors.scrim}`,
  },
}));
