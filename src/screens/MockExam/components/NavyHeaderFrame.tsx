import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '../../../components/atoms/LightStatusBar';
import { ScreenFrame } from '../../../components/templates/ScreenFrame';
import { createThemedStyles } from '../../../theme';

interface NavyHeaderFrameProps {
  header: ReactNode;
  children: ReactNode;
}

/** A page under a fixed navy header that extends behind the status bar. */
export function NavyHeaderFrame({ header, children }: NavyHeaderFrameProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      <LightStatusBar />
      <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {header}
      </View>
      <ScreenFrame style={styles.page}>{children}</ScreenFrame>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1 },
  header: { backgroundColor: colors.header },
  page: { paddingTop: 0 },
}));
