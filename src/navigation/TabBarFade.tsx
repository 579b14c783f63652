import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTabBarClearance } from '../hooks/useBottomInsets';
import { useTheme } from '../theme';

/** Fades the page out behind the tab bar, so that scrolled text does not show around it. */
export function TabBarFade(): ReactElement {
  const { background } = useTheme().colors;
  const height = useTabBarClearance();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="0.45" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
