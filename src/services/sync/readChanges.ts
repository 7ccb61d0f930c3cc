import { checkSamples } from '../../sleep/samples';
import { noteSources, settleRanks } from '../../sleep/sourceOrder';
import { DAY_MS, dayAt } from '../../sleep/time';
import { type SleepPage, SourceError } from '../health/SleepSource';
import { blockOf } from '../storage/blocks';
import type { Archive, CacheState } from '../storage/cacheState';
import type { Access } from '../storage/manifestFormat';
import { applyChanges } from './editArchive';
import type { SyncRun } from './SyncRun';

const AUDIT_EVERY_MS = 7 * DAY_MS;
const AUDIT_SPAN_MS = 30 * DAY_MS;

export function accessOf(page: SleepPage): Access {
  return {
    oldestStart: page.oldest?.start ?? null,
    hiddenBefore: page.hiddenBefore,
  };
}

/** An incremental sync of the live history. */
export async function syncChanges(run: SyncRun, anchor: string): Promise<void> {
  const { source, cache, device } = run;
  const { live, access, auditedAt } = cache.state;
  const page = await source.readPage(null, null, anchor);
  const changed = page.samples.length + page.deletedIds.length > 0;
  if (!changed && !page.oldest) {
    // Access may be off. A later anchor could skip what is saved meanwhile.
    await cache.commit({ lastSyncAt: device.now() });
    return;
  }
  await commitChanges(run, live, page, access, {
    anchor: page.anchor ?? anchor,
  });
  if (changed && Math.abs(device.now() - auditedAt) > AUDIT_EVERY_MS) {
    await auditRecentWeeks(run);
  }
}

/**
 * Applies a page of changes to `archive`, and saves that as the live history
 * together with `alongside`. `before` is the access that it was read with.
 */
export async function commitChanges(
  run: SyncRun,
  archive: Archive,
  page: SleepPage,
  before: Access,
  alongside: Partial<CacheState>,
): Promise<void> {
  const { cache, device } = run;
  if (hasWidened(before, page)) {
    throw new SourceError('staleAnchor', 'Older sleep has become readable.');
  }
  const checked = checkSamples(page.samples);
  page.deletedIds.forEach((id) => checked.recordIds.add(id));
  const known = cache.state.sources;
  const sources =
    checked.usable.length > 0 || cache.state.job
      ? settleRanks(noteSources(known, checked.usable, true))
      : known;
  const edit = await applyChanges(run, archive, {
    ...checked,
    sources,
    locate: (within) => cache.blocksHolding(within, checked.recordIds),
  });
  await cache.commit(
    {
      live: edit.archive,
      sources,
      access: accessOf(page),
      lastSyncAt: device.now(),
      ...alongside,
    },
    edit,
  );
}

/** True if the store shows older sleep that none of its changes explains. */
function hasWidened(before: Access, page: SleepPage): boolean {
  const { oldest, hiddenBefore, samples } = page;
  if (!oldest) {
    return false;
  }
  return (
    (before.hiddenBefore !== null && hiddenBefore === null) ||
    (oldest.start < (before.oldestStart ?? Infinity) &&
      !samples.some((sample) => sample.start <= oldest.start))
  );
}

/** HealthKit forgets deletions after a while, so they are also looked for. */
async function auditRecentWeeks(run: SyncRun): Promise<void> {
  const { source, cache, device } = run;
  const { live, access } = cache.state;
  const auditedAt = device.now();
  const since = auditedAt - AUDIT_SPAN_MS;
  const page = await source.readPage(new Date(since), null, null);
  if (page.samples.length === 0) {
    return;
  }
  // A record that began before the range may be left out with all its stages.
  const from = Math.max(since, page.hiddenBefore ?? since);
  const present = new Set(page.samples.map((s) => s.recordId ?? s.id));
  const cached = new Set<string>();
  const firstBlock = blockOf(dayAt(from)) - 1;
  for (const block of live.blocks.filter((b) => b >= firstBlock)) {
    for (const { recordId, start } of await cache.samples(live, block)) {
      (start > from ? cached : present).add(recordId);
    }
  }
  const deletedIds = [...cached].filter((id) => !present.has(id));
  await commitChanges(
    run,
    live,
    { ...page, samples: [], deletedIds },
    accessOf(page),
    { auditedAt, access },
  );
}
