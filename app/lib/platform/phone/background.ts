import BackgroundFetch from 'react-native-background-fetch';
import type {Background} from '../device';

const SHORTEST_INTERVAL_MINUTES = 15;

export const background: Background = {
  onWake(task) {
    const finish = (taskId: string): void => BackgroundFetch.finish(taskId);

    // The system wakes an app less often if it does not finish. What failed
    // here is tried again at the next wake, or when the app is opened.
    async function run(taskId: string): Promise<void> {
      await task().catch(() => {});
      finish(taskId);
    }

    // Android uses this one after the app has been closed.
    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? finish(taskId) : run(taskId),
    );

    BackgroundFetch.configure(
      {
        minimumFetchInterval: SHORTEST_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      run,
      finish,
    ).catch(() => {
      // The person has turned Background App Refresh off.
    });
  },
};
