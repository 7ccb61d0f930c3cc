import { SourceError } from '../health/SleepSource';
import { hasSamples, START_OVER } from '../storage/cacheState';
import { DamageError, WriteError } from '../storage/JsonStorage';
import { beginImport, continueImport } from './importHistory';
import { syncChanges } from './readChanges';
import { refreshSummaries } from './summarise';
import type { SyncRun } from './SyncRun';

const MAX_RESTARTS = 2;

/** Makes the cache agree with the health store, by whatever that takes. */
export async function bringUpToDate(run: SyncRun): Promise<void> {
  const { cache } = run;
  for (let restarts = 0; ; restarts++) {
    try {
      await syncOnce(run);
      return;
    } catch (error) {
      if (error instanceof WriteError && cache.state.staged) {
        // A second copy that does not fit would also keep new nights out.
        await cache.sweep();
        await cache.commit({ job: null, staged: null });
      }
      if (restarts === MAX_RESTARTS || !needsFreshImport(run, error)) {
        throw error;
      }
    }
    await (cache.state.job?.byHand
      ? beginImport(run, true)
      : cache.commit(START_OVER));
  }
}

async function syncOnce(run: SyncRun): Promise<void> {
  const { job, anchor, live } = run.cache.state;
  const importing = job !== null || anchor === null || !hasSamples(live);
  // First, since it needs no health store and so works when that fails.
  await refreshSummaries(run).catch((error) => {
    // An import is about to replace whatever is damaged.
    if (!(importing && error instanceof DamageError)) {
      throw error;
    }
  });
  if (importing) {
    await continueImport(run, job ?? (await beginImport(run, false)));
    await refreshSummaries(run);
  } else {
    await syncChanges(run, anchor);
  }
  await run.cache.sweep();
}

function needsFreshImport({ device }: SyncRun, error: unknown): boolean {
  return error instanceof SourceError
    ? error.kind === 'staleAnchor'
    : // In the background, storage may only be locked.
      error instanceof DamageError && device.isForeground();
}
