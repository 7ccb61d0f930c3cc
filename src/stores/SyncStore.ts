import { makeAutoObservable, observable } from 'mobx';
import type { SyncEngine, SyncSnapshot } from '../services/sync/SyncEngine';
import type { Progress } from '../services/sync/SyncRun';
import type { SourceChoice } from '../sleep/sourceOrder';

export type SyncStatus = 'idle' | 'importing' | 'error' | 'denied';

/** The sync engine's state, as screens observe it. */
export class SyncStore {
  snapshot: SyncSnapshot;
  private readonly engine: SyncEngine;

  constructor(engine: SyncEngine) {
    this.engine = engine;
    this.snapshot = engine.snapshot;
    makeAutoObservable<this, 'engine'>(
      this,
      { snapshot: observable.ref, engine: false },
      { autoBind: true },
    );
  }

  get isOpen(): boolean {
    return this.snapshot.cache !== null;
  }

  get accessRequested(): boolean {
    return this.snapshot.accessRequested;
  }

  get isBusy(): boolean {
    return this.snapshot.busy;
  }

  /** An import that was told to try later, and will. */
  get isWaiting(): boolean {
    return this.snapshot.postponed && Boolean(this.snapshot.cache?.job);
  }

  get progress(): Progress | null {
    return this.snapshot.progress;
  }

  get status(): SyncStatus {
    const firstImport = this.accessRequested && this.lastSyncAt === null;
    const importing = this.progress !== null || this.isWaiting || firstImport;
    return this.snapshot.failure?.status ?? (importing ? 'importing' : 'idle');
  }

  get errorMessage(): string | null {
    return this.snapshot.failure?.message ?? null;
  }

  get lastSyncAt(): number | null {
    return this.snapshot.cache?.lastSyncAt ?? null;
  }

  start(): () => void {
    const stopWatching = this.engine.watch(this.receive);
    const stopSyncing = this.engine.start();
    return () => {
      stopWatching();
      stopSyncing();
    };
  }

  refresh(): Promise<void> {
    return this.engine.sync();
  }

  /** Also serves as Retry, since a failure may be a refused permission. */
  requestAccess(): Promise<void> {
    return this.engine.requestAccess();
  }

  reimport(): Promise<void> {
    return this.engine.reimport();
  }

  chooseSources(choices: readonly SourceChoice[]): Promise<void> {
    return this.engine.chooseSources(choices);
  }

  private receive(snapshot: SyncSnapshot): void {
    this.snapshot = snapshot;
  }
}
