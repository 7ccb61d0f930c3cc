import { groupBy } from '../utils/collections';
import { sum } from '../utils/math';
import { isStaged } from './overlaps';
import { joinSpans, lengthOf, mainPeriod, sleepPeriods } from './periods';
import { MINUTE_MS } from './time';
import type { TrimmedNight } from './trimming';
import type { NightContents, Reports, Sample, SourceShare } from './types';

export function contentsOf(night: TrimmedNight): NightContents {
  const { day, samples, segments } = night;
  const periods = sleepPeriods(samples, segments);
  const mainSleep = mainPeriod(periods);
  return {
    day,
    segments,
    inBed: joinSpans(
      samples.filter((sample) => sample.stage === 'inBed'),
      0,
    ),
    mainSleep,
    otherPeriods: periods.filter((period) => period !== mainSleep),
    sources: sourceShares(night),
  };
}

function sourceShares({ samples, segments }: TrimmedNight): SourceShare[] {
  const kept = groupBy(segments, (segment) => segment.sourceId);
  return [...groupBy(samples, (sample) => sample.sourceId)]
    .map(([sourceId, own]) => {
      const recorded = own.filter((sample) => sample.stage !== 'inBed');
      const used = sum((kept.get(sourceId) ?? []).map(lengthOf));
      return {
        sourceId,
        reports: reportsOf(own),
        usedMin: used / MINUTE_MS,
        trimmedMin: (sum(recorded.map(lengthOf)) - used) / MINUTE_MS,
      };
    })
    .sort((a, b) => b.usedMin - a.usedMin || b.trimmedMin - a.trimmedMin);
}

/** The most detailed thing that one source's samples tell. */
export function reportsOf(samples: readonly Sample[]): Reports {
  if (samples.some((sample) => isStaged(sample.stage))) {
    return 'stages';
  }
  return samples.some((sample) => sample.stage !== 'inBed') ? 'sleep' : 'inBed';
}
