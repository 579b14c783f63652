import * as v from 'valibot';

import type { Services } from '../services';
import type { ErrorReport } from '../services/errorReportSender';
import { ERROR_REPORTS_KEY } from './storageKeys';
import { writeValue } from './storedValue';

const MAX_REPORT_COUNT = 50;
const MAX_TEXT_LENGTH = 2000;

/** Reports are diagnostics, not the learner's data: a damaged queue starts again empty. */
const storedReportsSchema = v.fallback(
  v.pipe(
    v.string(),
    v.parseJson(),
    v.array(
      v.object({
        id: v.string(),
        installId: v.string(),
        appVersion: v.string(),
        occurredAt: v.number(),
        operation: v.string(),
        message: v.string(),
        stack: v.nullable(v.string()),
      }),
    ),
  ),
  [],
);

/** Keeps the newest reports until the sender has delivered them. */
export class ErrorReportQueue {
  private unsavedReports: ErrorReport[] = [];

  constructor(private readonly services: Pick<Services, 'storage' | 'errorReportSender'>) {}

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
    const { storage, errorReportSender } = this.services;
    const storedReports = v.parse(storedReportsSchema, await storage.get(ERROR_REPORTS_KEY));
    const addedReports = this.unsavedReports;
    const reports = [...storedReports, ...addedReports].slice(-MAX_REPORT_COUNT);
    if (addedReports.length > 0) {
      await writeValue(storage, ERROR_REPORTS_KEY, reports);
      this.unsavedReports = this.unsavedReports.filter(report => !addedReports.includes(report));
    }
    const sentIds = reports.length > 0 ? await errorReportSender.send(reports) : [];
    if (sentIds.length > 0) {
      const unsentReports = reports.filter(report => !sentIds.includes(report.id));
      await writeValue(storage, ERROR_REPORTS_KEY, unsentReports);
    }
  }
}
