import { observable, reaction, runInAction } from 'mobx';
import { blockOf } from '../services/storage/blocks';
import type { SyncEngine } from '../services/sync/SyncEngine';
import type { NightContents } from '../sleep/types';

interface LoadedBlock {
  /** The block's summary when it was read. Any change to it gives a new one. */
  version: unknown;
  nights: ReadonlyMap<number, NightContents> | null;
}

/** Kept beyond those wanted, for a finger that turns back. */
const SPARE_BLOCKS = 4;

/** Holds the segments of the nights that screens are near, and no others. */
export class ContentsStore {
  private readonly engine: SyncEngine;
  private readonly loaded = observable.map<number, LoadedBlock>([], {
    deep: false,
  });
  private readonly wishes = new Set<() => readonly number[]>();
  private isLoading = false;

  constructor(engine: SyncEngine) {
    this.engine = engine;
  }

  /** After a sync, the old contents stay until the new ones have loaded. */
  of(day: number): NightContents | undefined {
    return this.loaded.get(blockOf(day))?.nights?.get(day);
  }

  /** Keeps the observed days loaded, first ones first, until the result is called. */
  want(days: () => readonly number[]): () => void {
    this.wishes.add(days);
    const stop = reaction(days, () => this.load(), { fireImmediately: true });
    return () => {
      stop();
      this.wishes.delete(days);
    };
  }

  start(): () => void {
    return this.engine.watch(() => this.load());
  }

  private async load(): Promise<void> {
    if (this.isLoading) {
      return;
    }
    this.isLoading = true;
    for (let block = this.next(); block !== undefined; block = this.next()) {
      const version = this.versionOf(block);
      const nights = await this.engine.readContents(block);
      this.keep(block, { version, nights });
    }
    this.isLoading = false;
  }

  private keep(block: number, contents: LoadedBlock): void {
    const wanted = this.wanted();
    runInAction(() => {
      this.loaded.set(block, contents);
      [...this.loaded.keys()]
        .filter((each) => !wanted.includes(each))
        .slice(0, -SPARE_BLOCKS)
        .forEach((each) => this.loaded.delete(each));
    });
  }

  private next(): number | undefined {
    return this.wanted().find(
      (block) => this.loaded.get(block)?.version !== this.versionOf(block),
    );
  }

  private wanted(): number[] {
    const days = [...this.wishes].reverse().flatMap((wish) => wish());
    return [...new Set(days.map(blockOf))];
  }

  private versionOf(block: number): unknown {
    return this.engine.snapshot.cache?.live.summaries.get(block);
  }
}
