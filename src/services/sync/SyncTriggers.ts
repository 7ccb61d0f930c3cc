import type { Services } from '../../types/services';

/** A phone that has just been unlocked refuses for a second or two. */
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

/** Starts a sync on return to the front, on new data, and after "try later". */
export class SyncTriggers {
  private readonly services: Services;
  private readonly sync: () => Promise<void>;
  private holders = 0;
  private retryMs = FIRST_RETRY_MS;
  private retry?: ReturnType<typeof setTimeout>;
  private stopForeground?: () => void;
  private stopSource?: () => void;

  constructor(services: Services, sync: () => Promise<void>) {
    this.services = services;
    this.sync = sync;
  }

  /** Triggers fire for as long as anyone holds them. */
  hold(): () => void {
    this.holders++;
    this.stopForeground ??= this.services.device.onForeground(this.sync);
    return () => {
      if (--this.holders === 0) {
        clearTimeout(this.retry);
        this.stopForeground?.();
        this.stopSource?.();
        this.stopForeground = this.stopSource = undefined;
      }
    };
  }

  /** HealthKit can be observed only after access has been requested. */
  listenToSource(): void {
    if (this.holders > 0) {
      this.stopSource ??= this.services.source.subscribe(this.sync);
    }
  }

  attemptEnded(postponed: boolean): void {
    clearTimeout(this.retry);
    if (!postponed) {
      this.retryMs = FIRST_RETRY_MS;
    } else if (this.holders > 0 && this.services.device.isForeground()) {
      this.retry = setTimeout(this.sync, this.retryMs);
      this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
    }
  }
}
