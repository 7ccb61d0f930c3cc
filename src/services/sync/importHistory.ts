import { checkSamples, EARLIEST_START } from '../../sleep/samples';
import { guessRanks, noteSources } from '../../sleep/sourceOrder';
import { DAY_MS, dayAt } from '../../sleep/time';
import type { SourceSample } from '../../sleep/types';
import type { SleepPage } from '../health/SleepSource';
import { blockOf } from '../storage/blocks';
import { type Archive, emptyArchive, hasSamples } from '../storage/cacheState';
import {
  type Access,
  type ImportJob,
  NO_ACCESS,
} from '../storage/manifestFormat';
import { applyChanges, Draft } from './editArchive';
import { accessOf, commitChanges } from './readChanges';
import type { SyncRun } from './SyncRun';

const PAGE_MS = 90 * DAY_MS;

/**
 * A first import fills the live history, so that nights show as they arrive.
 * A later one fills a second copy, and the old nights stay until it ends.
 */
export async function beginImport(
  { cache, device }: SyncRun,
  byHand: boolean,
): Promise<ImportJob> {
  const { live } = cache.state;
  const fresh = emptyArchive(live.generation + 1);
  const job: ImportJob = {
    byHand,
    startedAt: device.now(),
    pagesRead: 0,
    allPagesRead: false,
    anchor: null,
    access: NO_ACCESS,
  };
  await cache.commit(
    hasSamples(live)
      ? { job, staged: fresh }
      : { job, staged: null, live: fresh, anchor: null },
  );
  return job;
}

/** Runs an import from wherever it stands to its end. */
export async function continueImport(
  run: SyncRun,
  begun: ImportJob,
): Promise<void> {
  let job = begun;
  while (!job.allPagesRead) {
    if (job.access.oldestStart !== null) {
      const pages = (job.startedAt - oldestOf(job)) / PAGE_MS;
      const done = job.pagesRead / Math.max(pages, job.pagesRead + 1);
      run.report({ task: 'import', done });
    }
    job = await importPage(run, job);
  }
  await endImport(run, job);
}

function oldestOf(job: ImportJob): number {
  return Math.max(job.access.oldestStart ?? Infinity, EARLIEST_START);
}

async function importPage(run: SyncRun, before: ImportJob): Promise<ImportJob> {
  const { source, cache } = run;
  const to = before.startedAt - before.pagesRead * PAGE_MS;
  const from = to - PAGE_MS;
  const first = before.pagesRead === 0;
  const last = !first && from <= oldestOf(before);
  const page = await source.readPage(
    last ? null : new Date(from),
    first ? null : new Date(to),
    null,
  );

  await run.yieldToUi();
  const checked = checkSamples(page.samples);
  await run.yieldToUi();
  const sources = guessRanks(
    noteSources(cache.state.sources, checked.usable, first),
    page.oldest?.sourceId,
  );
  const { live, staged } = cache.state;
  const isNear = nearTest(checked.usable);
  const edit = await applyChanges(run, staged ?? live, {
    ...checked,
    sources,
    // Only a page's edge repeats. A record that moved further is among the
    // changes that are read at the end.
    locate: async (archive) => archive.blocks.filter(isNear),
  });
  const job: ImportJob = {
    ...before,
    pagesRead: before.pagesRead + 1,
    allPagesRead: last,
    anchor: first ? page.anchor : before.anchor,
    access: first ? accessOf(page) : narrower(before.access, accessOf(page)),
  };
  await cache.commit(
    { job, sources, [staged ? 'staged' : 'live']: edit.archive },
    edit,
  );
  return job;
}

async function endImport(run: SyncRun, job: ImportJob): Promise<void> {
  const { source, cache, device } = run;
  const page: SleepPage = await source.readPage(null, null, job.anchor);
  const { live, staged } = cache.state;

  // The store is empty, or access is off. Only a re-import by hand that found
  // nothing from start to end may take the cached nights away.
  if (staged && !page.oldest && (!job.byHand || hasSamples(staged))) {
    await cache.commit({ job: null, staged: null, lastSyncAt: device.now() });
    return;
  }

  const { hiddenBefore } = narrower(job.access, accessOf(page));
  const imported =
    staged && !job.byHand && hiddenBefore !== null
      ? await keepHiddenNights(run, staged, hiddenBefore)
      : (staged ?? live);
  await commitChanges(run, imported, page, job.access, {
    job: null,
    staged: null,
    anchor: page.anchor ?? job.anchor,
    auditedAt: device.now(),
  });
}

/** Carries over the cached samples that the store no longer shows. */
async function keepHiddenNights(
  run: SyncRun,
  staged: Archive,
  hiddenBefore: number,
): Promise<Archive> {
  const { cache } = run;
  const { live, sources } = cache.state;
  const draft = new Draft(run, staged);
  const imported = new Set<string>();
  for (const block of staged.blocks) {
    (await draft.read(block)).forEach(({ recordId }) => imported.add(recordId));
  }
  for (const block of live.blocks) {
    const samples = await cache.samples(live, block).catch(() => []);
    await draft.add(
      samples.filter(
        ({ start, recordId }) =>
          start < hiddenBefore && !imported.has(recordId),
      ),
    );
  }
  const edit = await draft.finish(sources);
  await cache.commit({ staged: edit.archive }, edit);
  return edit.archive;
}

/** Tests for the blocks in which these samples could stand, in any zone. */
function nearTest(
  samples: readonly SourceSample[],
): (block: number) => boolean {
  let from = Infinity;
  let to = -Infinity;
  for (let i = 0; i < samples.length; i++) {
    const { start } = samples[i];
    from = start < from ? start : from;
    to = start > to ? start : to;
  }
  const first = blockOf(dayAt(from) - 1);
  const last = blockOf(dayAt(to) + 1);
  return (block) => block >= first && block <= last;
}

function narrower(a: Access, b: Access): Access {
  return {
    oldestStart:
      a.oldestStart === null || b.oldestStart === null
        ? null
        : Math.max(a.oldestStart, b.oldestStart),
    hiddenBefore:
      a.hiddenBefore === null || b.hiddenBefore === null
        ? (a.hiddenBefore ?? b.hiddenBefore)
        : Math.max(a.hiddenBefore, b.hiddenBefore),
  };
}
