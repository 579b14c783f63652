import { v4 as createUuid } from 'uuid';

import { version } from '../../package.json';
import type { AppLifecycle, Services } from '../../src/services';
import type { Reminders } from '../../src/services/reminders';
import { logActivity } from '../activityLog';
import { getPreviewState } from '../previewState';
import { browserFilePicker, browserSharing } from './browserFiles';
import { browserStorage } from './browserStorage';
import { BrowserTimePicker } from './BrowserTimePicker';

const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const handleChange = (): void => listener(document.hidden ? 'background' : 'foreground');
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};

/** Tells the app that it has returned to the foreground, as after a change in system settings. */
export function emitForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

const reminders: Reminders = {
  requestPermission: async () => !getPreviewState().deniesNotifications,
  hasPermission: async () => !getPreviewState().deniesNotifications,
  schedule: async ({ timestamps }) =>
    logActivity(`Next reminder: ${new Date(Math.min(...timestamps)).toLocaleString()}`),
  cancel: async () => logActivity('No reminder is scheduled'),
  openSystemSettings: async () => logActivity('Opened system settings'),
};

export const previewServices: Services = {
  storage: browserStorage,
  clock: { now: () => Date.now() + getPreviewState().clockOffsetMs },
  random: Math.random,
  ids: { createUuid: () => createUuid() },
  deviceInfo: { getAppVersion: () => version, getLocale: () => navigator.language },
  lifecycle,
  splashScreen: { hide: async () => logActivity('Launched') },
  reminders,
  sharing: browserSharing,
  filePicker: browserFilePicker,
  errorReportSender: {
    async send(reports) {
      reports.forEach(({ operation, message }) => logActivity(`Report (${operation}): ${message}`));
      return reports.map(report => report.id);
    },
  },
  TimePicker: BrowserTimePicker,
};
