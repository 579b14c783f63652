import type { Services } from '..';
import { clock } from './clock';
import { deviceInfo } from './deviceInfo';
import { errorReportSender } from './errorReportSender';
import { filePicker } from './filePicker';
import { ids } from './ids';
import { lifecycle } from './lifecycle';
import { random } from './random';
import { reminders } from './reminders';
import { sharing } from './sharing';
import { splashScreen } from './splashScreen';
import { storage } from './storage';
import { TimePicker } from './timePicker';

export { registerReminderBackgroundHandler } from './reminders';

export const nativeServices: Services = {
  storage,
  clock,
  random,
  ids,
  deviceInfo,
  lifecycle,
  splashScreen,
  reminders,
  sharing,
  filePicker,
  errorReportSender,
  TimePicker,
};
