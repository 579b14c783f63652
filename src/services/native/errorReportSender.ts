import type { ErrorReportSender } from '../errorReportSender';

/** The app has no server, so no report is delivered and all of them stay queued. */
export const errorReportSender: ErrorReportSender = {
  send: () => Promise.resolve([]),
};
