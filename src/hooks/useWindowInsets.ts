import { createContext, useContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export const WindowInsetsContext = createContext<EdgeInsets>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});

/**
 * The safe-area insets for a modal, which covers the whole window. `useSafeAreaInsets` has a `top`
 * of 0 while the save-error banner is shown.
 */
export function useWindowInsets(): EdgeInsets {
  return useContext(WindowInsetsContext);
}
