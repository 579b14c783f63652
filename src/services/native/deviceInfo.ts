import { getVersion } from 'react-native-device-info';

import type { DeviceInfo } from '..';

export const deviceInfo: DeviceInfo = {
  getAppVersion: () => getVersion(),
  getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
};
