// expo-background-fetch is deprecated in favour of expo-background-task, so only this file knows it.
import * as BackgroundFetch from 'expo-background-fetch';
import * as TaskManager from 'expo-task-manager';

const TASK = 'refresh-news';

/** Must be called as the bundle loads: a background launch mounts nothing. `run` resolves to whether it found news. */
export function defineBackgroundTask(run) {
  const { NewData, NoData, Failed } = BackgroundFetch.BackgroundFetchResult;
  TaskManager.defineTask(TASK, () =>
    run().then(
      (foundNews) => (foundNews ? NewData : NoData),
      () => Failed,
    ),
  );
}

/** Asks for a run about every `minutes`, or for none if that is 0. The system decides when they really come. */
export async function scheduleBackgroundTask(minutes) {
  const options = { minimumInterval: minutes * 60, stopOnTerminate: false, startOnBoot: true };
  const current = (await TaskManager.getRegisteredTasksAsync()).find(({ taskName }) => taskName === TASK);
  if (current?.options?.minimumInterval === options.minimumInterval) return;
  if (current) await BackgroundFetch.unregisterTaskAsync(TASK);
  if (minutes > 0) await BackgroundFetch.registerTaskAsync(TASK, options);
}
