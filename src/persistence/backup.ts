import chunk from 'lodash/chunk';
import omit from 'lodash/omit';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';

import { summarizeMock } from '../domain/mockExam/mockAttempt';
import { type ArchivedProgress, closeLogChunks } from '../domain/progress/archive';
import type { Preferences, Settings } from '../domain/settings/settings';
import { toLocalDate } from '../domain/time/localDate';
import type { JsonFile, PickedFile } from '../services/files';
import { reviewLogSchema, submittedMockSchema } from './archiveSchemas';
import type { FullHistory } from './archiveStorage';
import { timestampSchema } from './fieldSchemas';
import { FORMAT_VERSION, isNewerFormat } from './formatVersion';
import { type ProgressCallback, scaleProgress } from './progressCallback';
import { progressSchema } from './progressSchema';
import { preferencesSchema } from './settingsSchemas';
import { validateValue } from './validate';

const APP_NAME = 'teichaku';
export const MAX_BACKUP_MEGABYTES = 50;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
const LOG_BATCH_SIZE = 2000;
const MOCK_BATCH_SIZE = 40;
/** The fractions that a progress bar shows once the file is parsed and its mock exams are valid. */
const PARSED_FRACTION = 0.2;
const MOCKS_VALIDATED_FRACTION = 0.4;

/** `app` is the first property, so a truncated backup also matches. */
const BACKUP_START_PATTERN = new RegExp(`^\\{\\s*"app"\\s*:\\s*"${APP_NAME}"`);

/** The fields of `Progress` that are rebuilt from the full history on restore. */
const DERIVED_FIELDS = ['mockSummaries', 'logChunkCount', 'recentLogs'] as const;

const appNameSchema = v.object({ app: v.literal(APP_NAME) });

const backupSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  preferences: preferencesSchema,
  progress: v.omit(progressSchema, DERIVED_FIELDS),
  mockAttempts: v.array(v.unknown()),
  reviewLogs: v.array(v.unknown()),
});

export type BackupProblem =
  'tooLarge' | 'empty' | 'truncated' | 'foreign' | 'newerFormat' | 'damaged';

export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    readonly detail: string,
  ) {
    super(`Backup refused (${problem}): ${detail}`);
    this.name = 'BackupError';
  }
}

export interface Backup extends ArchivedProgress {
  exportedAt: number;
  preferences: Preferences;
}

/** Throws `BackupError` rather than create a file that is too large to be restored. */
export function createBackupFile(
  { progress, mockAttemptTexts, reviewLogTexts }: FullHistory,
  settings: Settings,
  exportedAt: number,
): JsonFile {
  const header = JSON.stringify({
    app: APP_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt,
    preferences: omit(settings, 'installId'),
    progress: omit(progress, DERIVED_FIELDS),
  });
  const lists = `"mockAttempts":[${mockAttemptTexts.join()}],"reviewLogs":[${reviewLogTexts.join()}]`;
  const text = `${header.slice(0, -1)},${lists}}`;
  checkSize(text.length);
  return { name: `${APP_NAME}-backup-${toLocalDate(exportedAt)}.json`, text };
}

function checkSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `${sizeBytes} bytes; limit ${MAX_BACKUP_BYTES}`);
  }
}

function parseBackupJson(fileText: string): unknown {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    throw new BackupError('empty', 'the file has no content');
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError(BACKUP_START_PATTERN.test(text) ? 'truncated' : 'foreign', String(error));
  }
}

async function validateList<Item>(
  fieldName: string,
  itemSchema: v.GenericSchema<Item>,
  batches: unknown[][],
  onProgress: ProgressCallback,
): Promise<Item[]> {
  const items: Item[] = [];
  const createError = (detail: string): BackupError =>
    new BackupError('damaged', `${fieldName}.${items.length}.${detail}`);
  for (const [batchIndex, batch] of batches.entries()) {
    for (const value of batch) {
      items.push(validateValue(itemSchema, value, createError));
    }
    await onProgress((batchIndex + 1) / batches.length);
  }
  return items;
}

/** Rejects with `BackupError` unless the whole of `file` is a valid backup. */
export async function readBackup(file: PickedFile, onProgress: ProgressCallback): Promise<Backup> {
  checkSize(file.sizeBytes ?? 0);
  const text = await file.readText();
  checkSize(text.length);
  const value = parseBackupJson(text);
  await onProgress(PARSED_FRACTION);
  validateValue(appNameSchema, value, detail => new BackupError('foreign', detail));
  if (isNewerFormat(value)) {
    throw new BackupError('newerFormat', `formatVersion is above ${FORMAT_VERSION}`);
  }
  const { exportedAt, preferences, progress, ...lists } = validateValue(
    backupSchema,
    value,
    detail => new BackupError('damaged', detail),
  );
  const mockAttempts = await validateList(
    'mockAttempts',
    submittedMockSchema,
    chunk(lists.mockAttempts, MOCK_BATCH_SIZE),
    scaleProgress(onProgress, PARSED_FRACTION, MOCKS_VALIDATED_FRACTION),
  );
  if (uniqBy(mockAttempts, 'id').length < mockAttempts.length) {
    throw new BackupError('damaged', 'mockAttempts: repeated id');
  }
  const reviewLogs = await validateList(
    'reviewLogs',
    reviewLogSchema,
    chunk(lists.reviewLogs, LOG_BATCH_SIZE),
    scaleProgress(onProgress, MOCKS_VALIDATED_FRACTION, 1),
  );
  const archivedProgress = closeLogChunks({
    progress: {
      ...progress,
      mockSummaries: mockAttempts.map(summarizeMock),
      logChunkCount: 0,
      recentLogs: reviewLogs,
    },
    archive: { logChunks: [], mockAttempts },
  });
  return { ...archivedProgress, exportedAt, preferences };
}
