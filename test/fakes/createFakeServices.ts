import type { Services } from '../../src/services';
import { createSeededRandom } from '../random';
import { FakeFilePicker, FakeSharing } from './FakeFiles';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeReminders } from './FakeReminders';
import { FakeStorage } from './FakeStorage';
import { FakeTimePicker } from './FakeTimePicker';

let idCount = 0;

/** The clock reads `Date.now()`, so Jest's fake timers move it. */
export function createFakeServices({ locale = 'en-US', ...overrides } = {}) {
  return {
    storage: new FakeStorage(),
    clock: { now: () => Date.now() },
    random: createSeededRandom(),
    ids: { createUuid: () => `id-${++idCount}` },
    deviceInfo: { getAppVersion: () => '1.2.3', getLocale: () => locale },
    lifecycle: new FakeLifecycle(),
    splashScreen: { hide: async () => {} },
    reminders: new FakeReminders(),
    sharing: new FakeSharing(),
    filePicker: new FakeFilePicker(),
    errorReportSender: { send: async () => [] },
    TimePicker: FakeTimePicker,
    ...overrides,
  } satisfies Services;
}
