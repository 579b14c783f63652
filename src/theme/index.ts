import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export type { ColorName } from './colors';
export { contentColumn, MIN_TOUCH_SIZE, radii, spacing } from './metrics';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

export const themes: Record<Theme['colorScheme'], Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(defineStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
