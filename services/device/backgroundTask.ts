import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../appServices';

const TASK_NAME = 'tanafuda-sync';

/** The shortest interval that Android allows. Both systems treat it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  defineHandler(handler: () => Promise<void>): void {
    defineTask(TASK_NAME, async (): Promise<BackgroundTaskResult> => {
      try {
        await handler();
        return BackgroundTaskResult.Success;
      } catch {
        // There is no screen to show the error on. The queue is intact for the next run.
        return BackgroundTaskResult.Failed;
      }
    });
  },

  schedule: (): Promise<void> =>
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),

  cancel: (): Promise<void> => unregisterTaskAsync(TASK_NAME),
};
