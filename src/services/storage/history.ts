import { contentsOf } from '../../sleep/contents';
import { type RankedSource, rankingOf } from '../../sleep/sourceOrder';
import { gatherNights, mapTrimmed } from '../../sleep/trimming';
import { type Night, type NightContents, REPORTS } from '../../sleep/types';
import { concat, groupBy } from '../../utils/collections';
import { sum } from '../../utils/math';
import { blockOf, samplesAround } from './blocks';
import type { Archive } from './cacheState';
import type { SleepCache } from './SleepCache';
import type { BlockSummary, SourceUse } from './summaryFormat';

export type SourceInfo = SourceUse & Pick<RankedSource, 'name' | 'enabled'>;

function summariesOf({ blocks, summaries }: Archive): BlockSummary[] {
  return blocks.flatMap((block) => summaries.get(block) ?? []);
}

/** Newest first. */
export function nightsIn(archive: Archive): Night[] {
  return concat(summariesOf(archive).map(({ nights }) => nights)).reverse();
}

export function refusedDaysIn(archive: Archive): number[] {
  return summariesOf(archive).flatMap(({ refusedDays }) => refusedDays);
}

/** The sources that have samples in the archive, best first. */
export function sourcesIn(
  archive: Archive,
  order: readonly RankedSource[],
): SourceInfo[] {
  const byId = groupBy(
    summariesOf(archive).flatMap(({ sources }) => sources),
    (use) => use.id,
  );
  return order.flatMap(({ id, name, enabled }) => {
    const uses = byId.get(id);
    if (!uses) {
      return [];
    }
    const detail = uses.map((use) => REPORTS.indexOf(use.reports));
    return {
      id,
      name,
      enabled,
      nights: sum(uses.map((use) => use.nights)),
      firstDay: uses[0].firstDay,
      lastDay: uses[uses.length - 1].lastDay,
      reports: REPORTS[Math.max(...detail)],
    };
  });
}

/** The contents of each night in a block, by day. */
export async function readContents(
  cache: SleepCache,
  block: number,
): Promise<Map<number, NightContents>> {
  const { live, sources } = cache.state;
  const samples = await samplesAround(block, block, (near) =>
    cache.samples(live, near),
  );
  return new Map(
    mapTrimmed(gatherNights(samples, rankingOf(sources)), (night) => night)
      .filter((night) => blockOf(night.day) === block)
      .map((night) => [night.day, contentsOf(night)]),
  );
}
