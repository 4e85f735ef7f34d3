import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'kettletime-refresh';
const EVERY_MINUTES = 15;

/** Call at module load: the system can start the app for this task alone. */
export function onBackgroundRefresh(task: () => Promise<void>) {
  defineTask(TASK, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // It only tops up. Where it is refused, each later shift's reminder covers for it.
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(
    () => undefined,
  );
}
