import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatErrorMessage } from '@/locales/formatMessages';
import { showToast } from '@/stores/toasts';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call made while the action is running is ignored, so a double tap acts once. */
  run(...actionArguments: Arguments): Promise<void>;
  isRunning: boolean;
}

/** Wraps the work behind a button. An error that `work` does not handle is shown as a toast. */
export function useAction<Arguments extends unknown[]>(
  work: (...actionArguments: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only at the next render, which is too late for a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await work(...actionArguments);
    } catch (error) {
      showToast({ message: formatErrorMessage(error, t), tone: 'error' });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
