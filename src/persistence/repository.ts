import type { MockSummary, SubmittedMock } from '../domain/mockExam/mockAttempt';
import type { ArchivedProgress } from '../domain/progress/archive';
import { applyContentUpdate } from '../domain/progress/contentUpdate';
import type { Progress } from '../domain/progress/progress';
import type { QuestionBank } from '../domain/questions/questionBank';
import type { Settings } from '../domain/settings/settings';
import type { Services } from '../services';
import {
  type FullHistory,
  readFullHistory,
  readMockAttempt,
  removeUnreferencedKeys,
  writeArchive,
} from './archiveStorage';
import { FORMAT_VERSION } from './formatVersion';
import { findDamagedRecords, type RecordSet } from './integrityCheck';
import type { ProgressCallback } from './progressCallback';
import { type ProgressRecord, readStartupData, type StartupData } from './startupData';
import { PROGRESS_KEY, SETTINGS_KEY } from './storageKeys';
import { StoredDataError, writeValue } from './storedValue';

/** `archive` holds the records that `progress` refers to and storage does not have yet. */
export interface Snapshot extends ArchivedProgress {
  settings: Settings;
}

export type LoadResult =
  | { status: 'firstLaunch' }
  | { status: 'loaded'; progress: Progress; settings: Settings }
  /** `progress` and `settings` hold whichever part is intact. */
  | { status: 'failed'; error: unknown; progress: Progress | null; settings: Settings | null };

/** Reads and writes the learner's data. Callers run one method at a time. */
export class Repository {
  private generation: string;
  /** The objects that storage is known to hold. Null makes the next save write that part. */
  private savedProgress: Progress | null = null;
  private savedSettings: Settings | null = null;
  /** The mock history at the last removal of unreferenced keys. Null forces the next removal. */
  private prunedMockSummaries: MockSummary[] | null = null;
  private hasLoadFailed = false;

  constructor(
    private readonly services: Pick<Services, 'storage' | 'ids' | 'clock'>,
    private readonly bank: QuestionBank,
  ) {
    this.generation = services.ids.createUuid();
  }

  /** Never writes and never rejects. */
  async load(): Promise<LoadResult> {
    const result = await readStartupData(this.services.storage).then(
      data => (data === null ? this.resolveEmptyStorage() : this.resolveStartupData(data)),
      (error: unknown): LoadResult => ({ status: 'failed', error, progress: null, settings: null }),
    );
    this.hasLoadFailed ||= result.status === 'failed';
    return result;
  }

  /** Writes what differs from the last save: archive first, then `progress`, then removals. */
  async save({ progress, archive, settings }: Snapshot): Promise<void> {
    const { storage } = this.services;
    const isProgressChanged = progress !== this.savedProgress;
    const isSettingsChanged = settings !== this.savedSettings;

    await writeArchive(storage, this.generation, archive);
    if (isProgressChanged) {
      await this.writeProgress(this.generation, progress, isSettingsChanged ? settings : null);
    }
    if (isSettingsChanged) {
      await writeValue(storage, SETTINGS_KEY, settings);
    }
    if (isProgressChanged && progress.mockSummaries !== this.prunedMockSummaries) {
      await removeUnreferencedKeys(storage, this.generation, progress);
      this.prunedMockSummaries = progress.mockSummaries;
    }
    if (isProgressChanged && isSettingsChanged) {
      // Last, because a launch that finds `pendingSettings` repeats every step above.
      await this.writeProgress(this.generation, progress, null);
    }
    this.savedProgress = progress;
    this.savedSettings = settings;
  }

  /**
   * Commits `snapshot` as a new generation, or rejects and leaves the current one intact. Either
   * way, the next `save` removes the keys of the other generation.
   */
  async replace(snapshot: Snapshot, onProgress?: ProgressCallback): Promise<void> {
    const generation = this.services.ids.createUuid();
    this.savedProgress = null;
    this.savedSettings = null;
    this.prunedMockSummaries = null;
    await writeArchive(this.services.storage, generation, snapshot.archive, onProgress);
    await this.writeProgress(generation, snapshot.progress, snapshot.settings);
    this.generation = generation;
  }

  readMockAttempt(attemptId: string): Promise<SubmittedMock> {
    return readMockAttempt(this.services.storage, this.generation, attemptId);
  }

  readFullHistory(
    { progress, archive }: ArchivedProgress,
    onProgress: ProgressCallback,
  ): Promise<FullHistory> {
    return readFullHistory(this.services.storage, this.generation, progress, archive, onProgress);
  }

  findDamagedRecords(records: RecordSet): Promise<RecordSet | null> {
    return findDamagedRecords(this.services.storage, this.generation, records);
  }

  /** On iOS a failed read throws once, and storage then looks empty although it is not. */
  private resolveEmptyStorage(): LoadResult {
    if (!this.hasLoadFailed) {
      return { status: 'firstLaunch' };
    }
    const error = new StoredDataError('unreadable', PROGRESS_KEY, 'empty after a failed load');
    return { status: 'failed', error, progress: null, settings: null };
  }

  private resolveStartupData({ record, settings }: StartupData): LoadResult {
    if (record instanceof Error) {
      const intactSettings = settings instanceof Error ? null : settings;
      return { status: 'failed', error: record, progress: null, settings: intactSettings };
    }
    this.generation = record.generation;
    const progress = applyContentUpdate(record.progress, this.bank, this.services.clock.now());
    if (settings instanceof Error) {
      return { status: 'failed', error: settings, progress, settings: null };
    }
    const isCommitFinished = record.pendingSettings === null;
    this.savedProgress = isCommitFinished ? progress : null;
    this.savedSettings = isCommitFinished ? settings : null;
    return { status: 'loaded', progress, settings };
  }

  private writeProgress(
    generation: string,
    progress: Progress,
    pendingSettings: Settings | null,
  ): Promise<void> {
    const record: ProgressRecord = {
      formatVersion: FORMAT_VERSION,
      generation,
      pendingSettings,
      progress,
    };
    return writeValue(this.services.storage, PROGRESS_KEY, record);
  }
}
