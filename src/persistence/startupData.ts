import attempt from 'lodash/attempt';
import * as v from 'valibot';

import type { Progress } from '../domain/progress/progress';
import type { Settings } from '../domain/settings/settings';
import type { Storage } from '../services/storage';
import { idSchema } from './fieldSchemas';
import { FORMAT_VERSION } from './formatVersion';
import { progressSchema } from './progressSchema';
import { settingsSchema } from './settingsSchemas';
import { ERROR_REPORTS_KEY, PROGRESS_KEY, SETTINGS_KEY } from './storageKeys';
import { parseStoredValue } from './storedValue';

/** The value of the `progress` key. Writing it is the commit point of every change. */
export interface ProgressRecord {
  formatVersion: typeof FORMAT_VERSION;
  /** Names the set of archive keys that `progress` refers to. */
  generation: string;
  /**
   * Settings that changed together with `progress`. They override the `settings` key until that
   * key has been written, which makes a first launch or a restore a single commit.
   */
  pendingSettings: Settings | null;
  progress: Progress;
}

/** Each part is its value, or the error that kept it from loading. */
export interface StartupData {
  record: ProgressRecord | Error;
  settings: Settings | Error;
}

const progressRecordSchema: v.GenericSchema<ProgressRecord> = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  generation: idSchema,
  pendingSettings: v.nullable(settingsSchema),
  progress: progressSchema,
});

/** Resolves to null if storage holds no learner data, and rejects if a read throws. */
export async function readStartupData(storage: Storage): Promise<StartupData | null> {
  const [progressText, settingsText] = await storage.getMany([PROGRESS_KEY, SETTINGS_KEY]);
  if (progressText === null && (await storage.listKeys()).every(key => key === ERROR_REPORTS_KEY)) {
    return null;
  }
  const record = attempt(() => parseStoredValue(progressRecordSchema, PROGRESS_KEY, progressText));
  const pendingSettings = record instanceof Error ? null : record.pendingSettings;
  const settings =
    pendingSettings ?? attempt(() => parseStoredValue(settingsSchema, SETTINGS_KEY, settingsText));
  return { record, settings };
}
