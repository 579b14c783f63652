import noop from 'lodash/noop';
import * as v from 'valibot';

import type { Services } from '../services';
import type { ErrorReport } from '../services/errorReportSender';
import { createSerialQueue, type SerialQueue } from '../services/serialQueue';
import type { Storage } from '../services/storage';
import { ERROR_REPORTS_KEY } from './storageKeys';
import { parseStoredValue, writeValue } from './storedValue';

const MAX_REPORT_COUNT = 50;
const MAX_TEXT_LENGTH = 2000;

const errorReportsSchema = v.array(
  v.object({
    id: v.string(),
    installId: v.string(),
    appVersion: v.string(),
    occurredAt: v.number(),
    operation: v.string(),
    message: v.string(),
    stack: v.nullable(v.string()),
  }),
);

/** Rejects if the stored queue is unreadable or damaged. */
export async function readErrorReports(storage: Storage): Promise<ErrorReport[]> {
  const text = await storage.get(ERROR_REPORTS_KEY);
  return text === null ? [] : parseStoredValue(errorReportsSchema, ERROR_REPORTS_KEY, text);
}

/** Keeps the newest reports until the sender has delivered them. */
export class ErrorReportQueue {
  private unsavedReports: ErrorReport[] = [];
  private readonly enqueueDelivery = createSerialQueue();

  constructor(
    private readonly services: Pick<Services, 'storage' | 'errorReportSender'>,
    private readonly enqueueStorageTask: SerialQueue,
  ) {}

  /** Holds `report` in memory until the next successful `flush`. */
  add(report: ErrorReport): void {
    const truncatedReport = {
      ...report,
      message: report.message.slice(0, MAX_TEXT_LENGTH),
      stack: report.stack?.slice(0, MAX_TEXT_LENGTH) ?? null,
    };
    this.unsavedReports = [...this.unsavedReports, truncatedReport].slice(-MAX_REPORT_COUNT);
  }

  hasUnsavedReports(): boolean {
    return this.unsavedReports.length > 0;
  }

  /** Stores the reports held in memory, then offers the whole queue to the sender. */
  async flush(): Promise<void> {
    await this.enqueueStorageTask(() => this.storeUnsavedReports());
    await this.enqueueDelivery(() => this.deliverStoredReports());
  }

  /** Never rejects: a queue that cannot be removed is found again at the next launch. */
  removeDamagedQueue(): Promise<unknown> {
    return this.enqueueStorageTask(() =>
      this.readStoredReports()
        .catch(() => this.services.storage.remove([ERROR_REPORTS_KEY]))
        .catch(noop),
    );
  }

  private readStoredReports(): Promise<ErrorReport[]> {
    return readErrorReports(this.services.storage);
  }

  private async storeUnsavedReports(): Promise<void> {
    const addedReports = this.unsavedReports;
    if (addedReports.length > 0) {
      const reports = [...(await this.readStoredReports()), ...addedReports];
      await writeValue(this.services.storage, ERROR_REPORTS_KEY, reports.slice(-MAX_REPORT_COUNT));
      this.unsavedReports = this.unsavedReports.filter(report => !addedReports.includes(report));
    }
  }

  /** Sends outside the storage queue, so that a slow sender cannot block a save. */
  private async deliverStoredReports(): Promise<void> {
    const reports = await this.enqueueStorageTask(() => this.readStoredReports());
    const sentIds = reports.length > 0 ? await this.services.errorReportSender.send(reports) : [];
    if (sentIds.length > 0) {
      await this.enqueueStorageTask(() => this.removeStoredReports(sentIds));
    }
  }

  private async removeStoredReports(ids: string[]): Promise<void> {
    const remainingReports = (await this.readStoredReports()).filter(({ id }) => !ids.includes(id));
    await writeValue(this.services.storage, ERROR_REPORTS_KEY, remainingReports);
  }
}
