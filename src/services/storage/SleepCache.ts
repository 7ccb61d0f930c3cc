import type { Sample } from '../../sleep/types';
import type { KeyValueStorage } from '../../types/services';
import {
  type Archive,
  type CacheState,
  FRESH_STATE,
  loadState,
} from './cacheState';
import {
  buildIdFilter,
  mayHoldAny,
  probesOf,
  storedIdFilter,
} from './idFilter';
import { DamageError, JsonStorage } from './JsonStorage';
import {
  type ArchiveIndex,
  blockKey,
  type Manifest,
  MANIFEST_KEY,
  parseArchiveKey,
  skippedKey,
  SOURCES_KEY,
} from './manifestFormat';
import { packSamples, storedSamples, unpackSamples } from './sampleFormat';
import { packSummary } from './summaryFormat';

/** Enough for a block, its neighbours and the edge of the last page. */
const BLOCKS_IN_MEMORY = 10;

/** An archive after a change, and the blocks of samples that the change wrote. */
export interface ArchiveEdit {
  archive: Archive;
  samples: ReadonlyMap<number, readonly Sample[]>;
}

/** The saved history. `state` never runs ahead of what is on disk. */
export class SleepCache {
  state: CacheState = FRESH_STATE;
  /** False until the first commit on this phone. */
  exists = false;
  isOpen = false;

  private readonly json: JsonStorage;
  private readonly recent = new Map<string, Promise<readonly Sample[]>>();
  private swept = false;

  constructor(storage: KeyValueStorage) {
    this.json = new JsonStorage(storage);
  }

  /** Rejects, and stays closed, if it meets damage that it may not accept. */
  async open(acceptDamage: boolean): Promise<void> {
    const { state, whole } = await loadState(this.json);
    if (!whole && !acceptDamage) {
      throw new DamageError();
    }
    this.state = state ?? FRESH_STATE;
    this.exists = state !== null;
    this.isOpen = true;
  }

  samples(archive: Archive, block: number): Promise<readonly Sample[]> {
    if (!archive.blocks.includes(block)) {
      return Promise.resolve([]);
    }
    const key = blockKey(archive.generation, 'samples', block);
    const samples =
      this.recent.get(key) ??
      this.json.read(key, storedSamples).then((stored) => {
        if (!stored) {
          this.recent.delete(key);
          throw new DamageError();
        }
        return unpackSamples(stored, block);
      });
    this.remember(key, samples);
    return samples;
  }

  /** Every block that holds one of the records, and rarely one more. */
  async blocksHolding(
    { generation, blocks }: Archive,
    recordIds: ReadonlySet<string>,
  ): Promise<number[]> {
    const probes = probesOf([...recordIds]);
    const filters = await this.json.readMany(
      blocks.map((block) => blockKey(generation, 'ids', block)),
      storedIdFilter,
    );
    return blocks.filter((_, index) => {
      const filter = filters[index];
      if (!filter) {
        throw new DamageError();
      }
      return mayHoldAny(filter, probes);
    });
  }

  /** Saves the change and its samples in one transaction. */
  async commit(change: Partial<CacheState>, edit?: ArchiveEdit): Promise<void> {
    const next = { ...this.state, ...change };
    const manifest: Manifest = {
      ...next,
      live: indexOf(next.live),
      staged: next.staged && indexOf(next.staged),
    };
    const values: Record<string, unknown> = {
      ...this.changedValues(next.live),
      ...(next.staged && this.changedValues(next.staged)),
    };
    const written = new Map<string, readonly Sample[]>();
    edit?.samples.forEach((samples, block) => {
      const { generation } = edit.archive;
      const key = blockKey(generation, 'samples', block);
      const packed = packSamples(samples);
      values[key] = packed;
      values[blockKey(generation, 'ids', block)] = buildIdFilter(packed.ids);
      written.set(key, samples);
    });
    values[SOURCES_KEY] = next.sources;
    values[MANIFEST_KEY] = manifest;

    await this.json.write(values);
    this.swept &&= next.job === null;
    this.state = next;
    this.exists = true;
    written.forEach((samples, key) => {
      this.remember(key, Promise.resolve(samples));
    });
  }

  /** Removes every copy of the history but the live one. */
  async sweep(): Promise<void> {
    if (this.swept) {
      return;
    }
    this.swept = true;
    const { generation } = this.state.live;
    const keys = await this.json.keys().catch(() => []);
    await this.json.discard(
      keys.filter(
        (key) =>
          (parseArchiveKey(key)?.generation ?? generation) !== generation,
      ),
    );
  }

  private changedValues(archive: Archive): Record<string, unknown> {
    const { generation, summaries, skipped } = archive;
    const saved = [this.state.live, this.state.staged].find(
      (old) => this.exists && old?.generation === generation,
    );
    const values: Record<string, unknown> = {};
    if (skipped !== saved?.skipped) {
      values[skippedKey(generation)] = { recordIds: skipped };
    }
    summaries.forEach((summary, block) => {
      if (summary !== saved?.summaries.get(block)) {
        values[blockKey(generation, 'nights', block)] = packSummary(summary);
      }
    });
    return values;
  }

  private remember(key: string, samples: Promise<readonly Sample[]>): void {
    this.recent.delete(key);
    this.recent.set(key, samples);
    if (this.recent.size > BLOCKS_IN_MEMORY) {
      const [leastRecent] = this.recent.keys();
      this.recent.delete(leastRecent);
    }
  }
}

function indexOf({ generation, blocks }: Archive): ArchiveIndex {
  return { generation, blocks };
}
