import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { TAB_BAR_HEIGHT } from '../theme/metrics';

/** The space under a control at the bottom edge: the home indicator, or a margin without one. */
export function useBottomGap(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The distance from the bottom edge at which content clears the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomGap() + TAB_BAR_HEIGHT + spacing.md;
}
