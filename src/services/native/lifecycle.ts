import { AppState } from 'react-native';

import type { AppLifecycle } from '..';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS can end an `inactive` app from the app switcher, so that state counts as background.
    const subscription = AppState.addEventListener('change', status =>
      listener(status === 'active' ? 'foreground' : 'background'),
    );
    return () => subscription.remove();
  },
};
