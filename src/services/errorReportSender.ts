export interface ErrorReport {
  id: string;
  installId: string;
  appVersion: string;
  occurredAt: number;
  /** The operation that failed, such as `save` or `render`. */
  operation: string;
  message: string;
  stack: string | null;
}

export interface ErrorReportSender {
  /** Resolves to the ids of the delivered reports. All others stay queued. */
  send(reports: ErrorReport[]): Promise<string[]>;
}
