import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLifecycle } from '../../hooks/useLifecycle';
import { WindowInsetsContext } from '../../hooks/useWindowInsets';
import { saveChanges } from '../../store/dataThunks';
import { contentColumn, createThemedStyles } from '../../theme';
import { NavyNotice } from '../molecules/NavyNotice';

function SaveErrorBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const message = t('recovery.saveFailed');
  const retrySave = (): void => {
    void dispatch(saveChanges());
  };
  useAnnouncement(message);
  // The system may end a background app, and the unsaved answers exist only in memory.
  useLifecycle('background', retrySave);
  return (
    <View style={[styles.banner, { paddingTop: top }]}>
      <StatusBar barStyle="light-content" />
      <View style={contentColumn}>
        <NavyNotice
          icon={TriangleAlert}
          message={message}
          action={{ label: t('common.retry'), onPress: retrySave }}
        />
      </View>
    </View>
  );
}

/** Shows the banner above `children`, covering none of their controls, until a save succeeds. */
export function SaveErrorFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const hasSaveFailed = useAppSelector(state => state.status.hasSaveFailed);
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(
    () => (hasSaveFailed ? { ...insets, top: 0 } : insets),
    [hasSaveFailed, insets],
  );
  return (
    <View style={styles.frame}>
      {hasSaveFailed && <SaveErrorBanner />}
      <WindowInsetsContext value={insets}>
        <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
      </WindowInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.background },
  banner: {
    borderBottomWidth: 3,
    borderBottomColor: colors.warningFill,
    backgroundColor: colors.header,
  },
}));
