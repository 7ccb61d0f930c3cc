import { applyChoices, type SourceChoice } from '../../sleep/sourceOrder';
import type { NightContents } from '../../sleep/types';
import type { KeyValueStorage, Services } from '../../types/services';
import { type CacheState, START_OVER } from '../storage/cacheState';
import { readContents } from '../storage/history';
import { SleepCache } from '../storage/SleepCache';
import { bringUpToDate } from './bringUpToDate';
import { describeFailure, type Failure } from './failures';
import { beginImport } from './importHistory';
import { createYieldToUi, type Progress, type SyncRun } from './SyncRun';
import { SyncTriggers } from './SyncTriggers';

export interface SyncSnapshot {
  /** Null until the cache has been opened. */
  cache: CacheState | null;
  accessRequested: boolean;
  busy: boolean;
  /** Set during work that the user should see. */
  progress: Progress | null;
  /** The last attempt was told to try later. */
  postponed: boolean;
  failure: Failure | null;
}

const engines = new WeakMap<KeyValueStorage, SyncEngine>();

/**
 * Runs all work on the cache, one task at a time, with or without a screen.
 * Its tasks never reject: what went wrong stands in the snapshot.
 */
export class SyncEngine {
  /** Screens and background wake-ups share one engine for each database. */
  static for(services: Services): SyncEngine {
    const engine = engines.get(services.storage) ?? new SyncEngine(services);
    engines.set(services.storage, engine);
    return engine;
  }

  snapshot: SyncSnapshot = {
    cache: null,
    accessRequested: false,
    busy: false,
    progress: null,
    postponed: false,
    failure: null,
  };

  private readonly services: Services;
  private readonly cache: SleepCache;
  private readonly triggers: SyncTriggers;
  private readonly listeners = new Set<(snapshot: SyncSnapshot) => void>();
  private queue: Promise<void> = Promise.resolve();
  private waitingSync: Promise<void> | null = null;

  private constructor(services: Services) {
    this.services = services;
    this.cache = new SleepCache(services.storage);
    this.triggers = new SyncTriggers(services, () => this.sync());
  }

  watch(listener: (snapshot: SyncSnapshot) => void): () => void {
    this.listeners.add(listener);
    listener(this.snapshot);
    return () => this.listeners.delete(listener);
  }

  /** Syncs now and on every later signal, until the result is called. */
  start(): () => void {
    const release = this.triggers.hold();
    void this.sync();
    return release;
  }

  /** Any number of calls during a sync lead to one more. */
  sync(): Promise<void> {
    this.waitingSync ??= this.after(() => {
      this.waitingSync = null;
      return this.attempt(null);
    });
    return this.waitingSync;
  }

  /** Shows the permission sheet, if the system still offers it, and syncs. */
  requestAccess(): Promise<void> {
    return this.enqueue('import', async () => {
      await this.services.source.requestRead();
      await this.cache.commit({});
    });
  }

  reimport(): Promise<void> {
    return this.enqueue('import', (run) => beginImport(run, true));
  }

  chooseSources(choices: readonly SourceChoice[]): Promise<void> {
    return this.enqueue('recompute', () =>
      this.cache.commit({
        sources: applyChoices(this.cache.state.sources, choices),
      }),
    );
  }

  /** Null if the block is damaged, in which case its repair has been started. */
  async readContents(
    block: number,
  ): Promise<Map<number, NightContents> | null> {
    const { live } = this.cache.state;
    try {
      return await readContents(this.cache, block);
    } catch {
      if (live !== this.cache.state.live) {
        return this.readContents(block);
      }
      if (this.cache.state.anchor !== null || this.cache.state.job) {
        void this.enqueue(null, async () => {
          if (live.generation === this.cache.state.live.generation) {
            await this.cache.commit(START_OVER);
          }
        });
      }
      return null;
    }
  }

  private enqueue(
    shown: Progress['task'] | null,
    prepare: (run: SyncRun) => Promise<unknown>,
  ): Promise<void> {
    return this.after(() => this.attempt(shown, prepare));
  }

  private after(task: () => Promise<void>): Promise<void> {
    this.queue = this.queue.then(task);
    return this.queue;
  }

  private async attempt(
    shown: Progress['task'] | null,
    prepare?: (run: SyncRun) => Promise<unknown>,
  ): Promise<void> {
    const { cache, triggers } = this;
    const { source, device } = this.services;
    const run: SyncRun = {
      source,
      cache,
      device,
      report: (progress) => this.publish({ progress, failure: null }),
      yieldToUi: createYieldToUi(device),
    };
    let failure: Failure | null = null;
    let postponed = false;
    try {
      if (!cache.isOpen) {
        await cache.open(device.isForeground());
        this.publish({ failure: cache.state.failure });
      }
      this.publish({ busy: true });
      if (shown) {
        run.report({ task: shown, done: 0 });
      }
      await prepare?.(run);
      if (cache.exists) {
        triggers.listenToSource();
        await bringUpToDate(run);
      }
    } catch (error) {
      failure = describeFailure(error, device);
      postponed = failure === null;
    }

    if (postponed) {
      failure = this.snapshot.failure;
    } else if (
      cache.exists &&
      failure?.message !== cache.state.failure?.message
    ) {
      // On a full disk the message is shown without being saved.
      await cache.commit({ failure }).catch(() => {});
    }
    triggers.attemptEnded(postponed);
    this.publish({ busy: false, progress: null, postponed, failure });
  }

  private publish(change: Partial<SyncSnapshot>): void {
    const { isOpen, state, exists } = this.cache;
    this.snapshot = {
      ...this.snapshot,
      cache: isOpen ? state : null,
      accessRequested: exists,
      ...change,
    };
    this.listeners.forEach((listener) => listener(this.snapshot));
  }
}
