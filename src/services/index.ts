import type { RandomSource } from '../domain/random';
import type { ErrorReportSender } from './errorReportSender';
import type { FilePicker, Sharing } from './files';
import type { Reminders } from './reminders';
import type { Storage } from './storage';
import type { TimePicker } from './timePicker';

export interface Clock {
  /** Epoch milliseconds. Local dates follow the time zone of the JavaScript runtime. */
  now(): number;
}

export interface IdGenerator {
  createUuid(): string;
}

export interface DeviceInfo {
  getAppVersion(): string;
  /** A BCP 47 tag, such as `ja-JP`. */
  getLocale(): string;
}

export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  storage: Storage;
  clock: Clock;
  random: RandomSource;
  ids: IdGenerator;
  deviceInfo: DeviceInfo;
  lifecycle: AppLifecycle;
  splashScreen: SplashScreen;
  reminders: Reminders;
  sharing: Sharing;
  filePicker: FilePicker;
  errorReportSender: ErrorReportSender;
  TimePicker: TimePicker;
}
