import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'catch-up';
/** Android keeps usage events for about a week, so a few runs a day are plenty. */
const EVERY_MINUTES = 6 * 60;

/** Call it as the bundle loads: the system may start the app for the task alone, with no screen. */
export function defineBackgroundWork(work: () => Promise<void>): void {
  defineTask(TASK, async () => {
    try {
      await work();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

/** The task is a bonus, so a system that refuses it is no fault. */
export function scheduleBackgroundWork(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(() => undefined);
}
