import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme';

/** The page background, inset from the status bar and from side cutouts. */
export function ScreenFrame({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      {...viewProps}
      style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
