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
  /** Waits for pending events and renders, at most once per `SLICE_MS`. */
  yieldToUi(): Promise<void>;
}

export function createYieldToUi(device: Device): SyncRun['yieldToUi'] {
  let sliceStartTime = Date.now();
  return async () => {
    if (Date.now() - sliceStartTime >= SLICE_MS && device.isForeground()) {
      await device.waitUntilIdle();
      sliceStartTime = Date.now();
    }
  };
}
