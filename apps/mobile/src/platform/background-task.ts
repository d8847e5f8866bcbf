import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'sync';
/** Android's least. Both systems treat it as a wish, and run the task only with a network. */
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for the task alone, with no screen. */
export function runInBackground(work: () => Promise<boolean>): void {
  defineTask(TASK, async () =>
    (await work().catch(() => false)) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  // Where the system forbids it, the app still syncs whenever it is open.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(() => {});
}
