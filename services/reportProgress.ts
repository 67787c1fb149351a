/**
 * Long work awaits this after each page, with a `fraction` from 0 to 1. It yields to the event
 * loop, and rejects with a `WorkCancelledError` after a cancellation.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

export class WorkCancelledError extends Error {
  constructor() {
    super('The work was cancelled');
    this.name = 'WorkCancelledError';
  }
}

/** Maps the progress of one phase onto its range, `start` to `end`, of the whole work. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + fraction * (end - start));
}
