import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const LEAST_INTERVAL_MINUTES = 15;

/** The system picks the times, and may start the app with no screen to do it. Call it at start-up. */
export function runInBackground(name: string, work: () => Promise<boolean>): void {
  defineTask(name, async () =>
    (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  void registerTaskAsync(name, { minimumInterval: LEAST_INTERVAL_MINUTES });
}
