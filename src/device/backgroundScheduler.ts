import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const SYNC_TASK_NAME = 'curbline.sync';
/** The shortest interval that Android allows. iOS treats it as a lower bound. */
const SYNC_INTERVAL_MINUTES = 15;

/** Lets the OS run `handleBackgroundSync` periodically. Both methods are idempotent. */
export interface BackgroundScheduler {
  registerTask(): Promise<void>;
  unregisterTask(): Promise<void>;
}

export const expoBackgroundScheduler: BackgroundScheduler = {
  registerTask: () =>
    BackgroundTask.registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: SYNC_INTERVAL_MINUTES }),
  unregisterTask: () => BackgroundTask.unregisterTaskAsync(SYNC_TASK_NAME),
};

export function defineSyncTask(runSync: () => Promise<void>): void {
  defineTask(SYNC_TASK_NAME, async () => {
    await runSync();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}
