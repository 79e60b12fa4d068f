import BackgroundFetch from 'react-native-background-fetch';

// The shortest interval that Android and iOS allow.
const FETCH_INTERVAL_MINUTES = 15;

type BackgroundTask = () => Promise<void>;

async function runTask(task: BackgroundTask, taskId: string): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.warn('background fetch task failed', error);
  }
  // The system gives less background time to an app whose tasks do not finish.
  BackgroundFetch.finish(taskId);
}

/** Lets Android run `task` after the app has been closed. Call it while the bundle loads. */
export function registerHeadlessTask(task: BackgroundTask): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
  );
}

export async function startBackgroundFetch(
  task: BackgroundTask,
): Promise<void> {
  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTask(task, taskId),
      taskId => BackgroundFetch.finish(taskId),
    );
  } catch (error) {
    // iOS rejects while Background App Refresh is off. The app still catches up when it opens.
    console.warn('background fetch is unavailable', error);
  }
}
