import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

/** Light status bar icons for a screen with a navy header, while that screen is in front. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
