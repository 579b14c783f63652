import { getVersion } from 'react-native-device-info';

import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);

it('returns the marketing version of the app', () => {
  jest.mocked(getVersion).mockReturnValueOnce('1.2.3');

  expect(deviceInfo.getAppVersion()).toBe('1.2.3');
});

it('returns the default locale of the runtime', () => {
  const japaneseFormat = new Intl.DateTimeFormat('ja-JP');
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(japaneseFormat);

  expect(deviceInfo.getLocale()).toBe('ja-JP');
});
