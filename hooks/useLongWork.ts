import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { type ReportProgress, WorkCancelledError } from '@/services/reportProgress';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

export interface LongWork {
  /** From 0 to 1 while work runs, otherwise `null`. */
  progress: number | null;
  /** Resolves to `null` when the work was cancelled. Rejects with any other error of `work`. */
  run<Result>(work: (reportProgress: ReportProgress) => Promise<Result>): Promise<Result | null>;
  /** Takes effect at the work's next `reportProgress`. Unmounting also cancels. */
  cancel(): void;
}

/** Runs work that reports its progress, and keeps the screen on meanwhile. */
export function useLongWork(): LongWork {
  const { system } = useRuntime().services;
  const [progress, setProgress] = useState<number | null>(null);
  const isCancelledRef = useRef(false);

  useEffect(
    () => () => {
      isCancelledRef.current = true;
    },
    [],
  );

  async function reportProgress(fraction: number): Promise<void> {
    setProgress(fraction);
    await yieldToEventLoop();
    if (isCancelledRef.current) throw new WorkCancelledError();
  }

  async function run<Result>(
    work: (reportProgress: ReportProgress) => Promise<Result>,
  ): Promise<Result | null> {
    isCancelledRef.current = false;
    const releaseWakeLock = system.acquireWakeLock();
    try {
      await reportProgress(0);
      return await work(reportProgress);
    } catch (error) {
      if (error instanceof WorkCancelledError) return null;
      throw error;
    } finally {
      releaseWakeLock();
      setProgress(null);
    }
  }

  function cancel(): void {
    isCancelledRef.current = true;
  }

  return { progress, run, cancel };
}
