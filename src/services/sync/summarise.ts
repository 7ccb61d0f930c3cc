import { reportsOf } from '../../sleep/contents';
import { summariseNights } from '../../sleep/nights';
import { type RankedSource, rankingOf } from '../../sleep/sourceOrder';
import { gatherNights } from '../../sleep/trimming';
import type { Sample } from '../../sleep/types';
import { groupBy, sameItems } from '../../utils/collections';
import { blockOf, type BlockReader, samplesAround } from '../storage/blocks';
import type { BlockSummary, SourceUse } from '../storage/summaryFormat';
import type { SyncRun } from './SyncRun';

/** Neighbouring blocks share their edges, so they are computed together. */
const BLOCKS_AT_ONCE = 8;

export async function summariseBlocks(
  run: SyncRun,
  blocks: readonly number[],
  read: BlockReader,
  sources: readonly RankedSource[],
): Promise<Map<number, BlockSummary>> {
  const ranking = rankingOf(sources);
  const summaries = new Map<number, BlockSummary>();
  for (const batch of neighbours(blocks)) {
    await run.yieldToUi();
    const samples = await samplesAround(
      batch[0],
      batch[batch.length - 1],
      read,
    );
    const gathered = gatherNights(samples, ranking);
    const nights = groupBy(summariseNights(gathered), ({ day }) =>
      blockOf(day),
    );
    const rivals = ranking.filter((id) =>
      samples.some(
        ({ sourceId, stage }) => sourceId === id && stage !== 'inBed',
      ),
    );
    for (const block of batch) {
      summaries.set(block, {
        nights: nights.get(block) ?? [],
        refusedDays: gathered.refusedDays.filter(
          (day) => blockOf(day) === block,
        ),
        sources: sourceUses(await read(block)),
        ranking: rivals,
        switchedOff: switchedOff(sources),
      });
    }
  }
  await run.yieldToUi();
  return summaries;
}

/**
 * Computes again each block whose summary is lost, or was made under another
 * order of sources. It can stop anywhere, and the next sync carries on.
 */
export async function refreshSummaries(run: SyncRun): Promise<void> {
  const { cache } = run;
  const { live, sources } = cache.state;
  const batches = neighbours(
    live.blocks.filter((block) => isStale(live.summaries.get(block), sources)),
  );
  for (const [index, batch] of batches.entries()) {
    run.report({ task: 'recompute', done: index / batches.length });
    const fresh = await summariseBlocks(
      run,
      batch,
      (block) => cache.samples(live, block),
      sources,
    );
    const summaries = new Map([...cache.state.live.summaries, ...fresh]);
    await cache.commit({ live: { ...live, summaries } });
  }
}

function isStale(
  summary: BlockSummary | undefined,
  sources: readonly RankedSource[],
): boolean {
  return (
    !summary ||
    !sameItems(summary.switchedOff, switchedOff(sources)) ||
    !sameItems(
      summary.ranking,
      rankingOf(sources).filter((id) => summary.ranking.includes(id)),
    )
  );
}

function switchedOff(sources: readonly RankedSource[]): string[] {
  return sources.flatMap(({ id, enabled }) => (enabled ? [] : id)).sort();
}

/** Cuts sorted blocks into short runs with no gaps. */
function neighbours(blocks: readonly number[]): number[][] {
  const batches: number[][] = [];
  blocks.forEach((block, index) => {
    const open = batches[batches.length - 1];
    if (blocks[index - 1] === block - 1 && open.length < BLOCKS_AT_ONCE) {
      open.push(block);
    } else {
      batches.push([block]);
    }
  });
  return batches;
}

function sourceUses(samples: readonly Sample[]): SourceUse[] {
  return [...groupBy(samples, (sample) => sample.sourceId)].map(([id, own]) => {
    const days = new Set(own.map((sample) => sample.day));
    return {
      id,
      nights: days.size,
      firstDay: Math.min(...days),
      lastDay: Math.max(...days),
      reports: reportsOf(own),
    };
  });
}
