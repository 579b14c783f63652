import { Dimensions } from 'react-native';

import { setTimeZone } from './time';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's default is a font scale of 2, which would test only the large-text layouts.
Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });

afterEach(() => setTimeZone('Asia/Tokyo'));
