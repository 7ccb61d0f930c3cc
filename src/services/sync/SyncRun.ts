import type { Device } from '../../types/services';
import type { SleepSource } from '../health/SleepSource';
import type { SleepCache } from '../storage/SleepCache';

/** Work holds the JavaScript thread for about this long at a time. */
const SLICE_MS = 25;

export interface Progress {
  task: 'import' | 'recompute';
  /** From 0 to 1. */
  done: number;
}

/** What each step of a sync works with. */
export interface SyncRun {
  source: SleepSource;
  cache: SleepCache;
  device: Device;
  report(progress: Progress): void;
  /** Lets touches and frames through, if it is time to. */
  breathe(): Promise<void>;
}

export function breathing(device: Device): SyncRun['breathe'] {
  let since = Date.now();
  return async () => {
    // Android stops timers in the background, where nobody waits for a frame.
    if (Date.now() - since >= SLICE_MS && device.isForeground()) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      since = Date.now();
    }
  };
}
