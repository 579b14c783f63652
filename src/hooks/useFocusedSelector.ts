import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useCallback, useSyncExternalStore } from 'react';

import type { RootState } from '../store/rootReducer';
import { useAppStore } from './useAppStore';

/**
 * Like `useAppSelector`, but idle while another screen is in front, so that an answer does not
 * recompute the screens underneath. `selector` must return a stable value for an unchanged state.
 */
export function useFocusedSelector<Selected>(selector: (state: RootState) => Selected): Selected {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : noop),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
