import type { AppState } from 'react-native';
import type BackgroundFetch from 'react-native-background-fetch';

export type FetchBridge = Pick<
  typeof BackgroundFetch,
  'configure' | 'finish' | 'stop' | 'registerHeadlessTask'
>;
export type AppActivity = Pick<AppState, 'currentState' | 'addEventListener'>;

const SCHEDULE = {
  /** Minutes. Sleep arrives once a day, so hourly is plenty. */
  minimumFetchInterval: 60,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Has Android wake the app now and then, for as long as `sync` takes. */
export function wakePeriodically(
  fetcher: FetchBridge,
  app: AppActivity,
  sync: () => Promise<void>,
): () => void {
  const finish = (taskId: string): void => fetcher.finish(taskId);
  // Scheduling replaces the job, so a wake-up that did it would end itself.
  const scheduleIfInFront = (state: string): void => {
    if (state === 'active') {
      watch.remove();
      fetcher
        .configure(SCHEDULE, (id) => sync().then(() => finish(id)), finish)
        // The app still syncs each time it comes to the front.
        .catch(() => {});
    }
  };
  const watch = app.addEventListener('change', scheduleIfInFront);
  scheduleIfInFront(app.currentState);
  return () => {
    watch.remove();
    void fetcher.stop();
  };
}

/** Serves the wake-ups that arrive while the app has no activity. */
export function syncWhenHeadless(
  fetcher: FetchBridge,
  sync: () => Promise<void>,
): void {
  fetcher.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (!timeout) {
      await sync();
    }
    fetcher.finish(taskId);
  });
}
