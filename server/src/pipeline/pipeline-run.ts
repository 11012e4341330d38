import type { AdvisoryLocks } from '../database/advisory-locks.js';

/** `recent` polls for new orders. `complete` also re-reads all metadata and retries every failed download. */
export type PipelineScope = 'recent' | 'complete';

/** The work that one run did. */
export class PipelineReport {
  importedOrderCount = 0;
  downloadedTextCount = 0;
  failedDownloadCount = 0;
  readySummaryCount = 0;
  failedSummaryCount = 0;
  alertCount = 0;
  /** False after the Federal Register failed. The run then sends it no further request. */
  isUpstreamAvailable = true;
  /** False after the language model failed. The run then sends it no further request. */
  isModelAvailable = true;
}

export interface PipelineRun {
  scope: PipelineScope;
  locks: AdvisoryLocks;
  /** Aborts on shutdown, and when the run has lost its locks. */
  signal: AbortSignal;
  report: PipelineReport;
  /** The number of latest downloads that failed because the upstream service was unavailable. */
  consecutiveFailureCount: number;
}

export function formatReport(report: PipelineReport): string {
  const sentences = [
    `Orders: ${report.importedOrderCount} new or changed.`,
    `Texts: ${report.downloadedTextCount} downloaded, ${report.failedDownloadCount} failed.`,
    `Summaries: ${report.readySummaryCount} ready, ${report.failedSummaryCount} failed.`,
    `Alerts: ${report.alertCount}.`,
  ];
  if (!report.isUpstreamAvailable) sentences.push('The Federal Register was unavailable.');
  if (!report.isModelAvailable)
    sentences.push('The language model was unavailable, so summaries remain pending.');
  return sentences.join(' ');
}
