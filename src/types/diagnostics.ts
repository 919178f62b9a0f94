export interface DiagnosticEntry {
  loggedAt: string;
  /** A fixed identifier such as `scan.failed`. */
  event: string;
  detail: string;
}
