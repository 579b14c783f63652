import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { RootState } from '../store/rootReducer';
import { useAppStore } from './useAppStore';

/**
 * Like `useAppSelector`, but idle while another screen is in front, so that an answer does not
 * recompute the screens underneath. `selector` must return a stable value for an unchanged state.
 */
export function useFocusedSelector<Selected>(selector: (state: RootState) => Selected): Selected {
  const store = useAppStore();
  // `useIsFocused` would re-render the caller on every blur and focus, even for an unchanged value.
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) {
          listener();
        }
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
