import { type CheckedSamples, placeSamples } from '../../sleep/samples';
import type { RankedSource } from '../../sleep/sourceOrder';
import type { Sample } from '../../sleep/types';
import { concat, groupBy } from '../../utils/collections';
import { blockOf, blocksReachedBy } from '../storage/blocks';
import type { Archive } from '../storage/cacheState';
import type { ArchiveEdit } from '../storage/SleepCache';
import { summariseBlocks } from './summarise';
import type { SyncRun } from './SyncRun';

export interface Changes extends CheckedSamples {
  /** The order of sources, with any that these samples bring. */
  sources: readonly RankedSource[];
  /** The blocks of an archive in which `recordIds` may already stand. */
  locate(archive: Archive): Promise<number[]>;
}

/** Takes `recordIds` out of an archive and puts the new samples in. */
export async function applyChanges(
  run: SyncRun,
  archive: Archive,
  changes: Changes,
): Promise<ArchiveEdit> {
  const { cache, device } = run;
  const { recordIds } = changes;
  const draft = new Draft(run, archive);
  if (recordIds.size === 0) {
    return { archive, samples: new Map() };
  }

  const phoneZone = device.timeZone();
  const elsewhere = new Map<string, Sample>();
  const keepZones = (samples: readonly Sample[]): void => {
    samples
      .filter(({ zone, zoneAssumed }) => zoneAssumed && zone !== phoneZone)
      .forEach((sample) => elsewhere.set(sample.recordId, sample));
  };
  const { live } = cache.state;
  if (archive.generation !== live.generation) {
    // Damage to the copy that is being replaced must not stop its repair.
    for (const block of await changes.locate(live).catch(() => [])) {
      keepZones(await cache.samples(live, block).catch(() => []));
    }
  }
  for (const block of await changes.locate(archive)) {
    keepZones(await draft.remove(block, recordIds));
  }

  await draft.add(placeSamples(changes.usable, phoneZone, elsewhere));
  const edit = await draft.finish(changes.sources);
  const kept = archive.skipped.filter((id) => !recordIds.has(id));
  if (kept.length < archive.skipped.length || changes.skipped.length > 0) {
    edit.archive.skipped = kept.concat(changes.skipped);
  }
  return edit;
}

/** Changes to an archive's samples, gathered in memory. */
export class Draft {
  private readonly run: SyncRun;
  private readonly base: Archive;
  private readonly written = new Map<number, readonly Sample[]>();
  private readonly touchedDays = new Set<number>();

  constructor(run: SyncRun, base: Archive) {
    this.run = run;
    this.base = base;
  }

  readonly read = async (block: number): Promise<readonly Sample[]> =>
    this.written.get(block) ?? this.run.cache.samples(this.base, block);

  /** Returns what it removed. */
  async remove(block: number, ids: ReadonlySet<string>): Promise<Sample[]> {
    await this.run.yieldToUi();
    const parts = groupBy(await this.read(block), (s) => ids.has(s.recordId));
    const removed = parts.get(true) ?? [];
    if (removed.length > 0) {
      this.written.set(block, parts.get(false) ?? []);
      removed.forEach(({ day }) => this.touchedDays.add(day));
    }
    return removed;
  }

  async add(samples: readonly Sample[]): Promise<void> {
    const nights = [...groupBy(samples, (sample) => sample.day)];
    for (const [block, own] of groupBy(nights, ([day]) => blockOf(day))) {
      const before = await this.read(block);
      this.written.set(block, concat([before, ...own.map(([, list]) => list)]));
    }
    nights.forEach(([day]) => this.touchedDays.add(day));
  }

  /** Computes every night that the changes can have reached. */
  async finish(sources: readonly RankedSource[]): Promise<ArchiveEdit> {
    const { base, written } = this;
    const blocks = [...new Set([...base.blocks, ...written.keys()])].sort(
      (a, b) => a - b,
    );
    const reached = blocksReachedBy(this.touchedDays);
    const summaries = new Map(base.summaries);
    const fresh = await summariseBlocks(
      this.run,
      blocks.filter((block) => reached.has(block)),
      this.read,
      sources,
    );
    fresh.forEach((summary, block) => summaries.set(block, summary));
    return { archive: { ...base, blocks, summaries }, samples: written };
  }
}
