import BootSplash from 'react-native-bootsplash';

import type { SplashScreen } from '..';

export const splashScreen: SplashScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};
