import { ascending, sum } from '../utils/math';
import { measureSegments } from './metrics';
import { lengthOf, mainPeriod, sleepPeriods } from './periods';
import { addSleepEdges, mismatchMinutes } from './regularity';
import { MINUTE_MS, weekdayOf, windowStart } from './time';
import { type GatheredNights, mapTrimmed, type TrimmedNight } from './trimming';
import type { Night } from './types';
import { nightClock } from './zones';

/**
 * How many nights away a sample can still change a night. Zones lie up to
 * 26 h apart and a sample lasts up to 24 h, so overlaps reach three nights,
 * and the comparison with the night before reaches one more.
 */
export const REACH_DAYS = 4;

/** Oldest first. */
export function summariseNights(gathered: GatheredNights): Night[] {
  const edges: number[] = [];
  const nights = mapTrimmed(gathered, (night) => {
    addSleepEdges(edges, night.segments);
    return summarise(night);
  });
  const sortedEdges = ascending(edges);
  for (let i = 1; i < nights.length; i++) {
    const before = nights[i - 1];
    const night = nights[i];
    if (before.day === night.day - 1 && hasSleep(before) && hasSleep(night)) {
      night.mismatchMin = mismatchMinutes(
        sortedEdges,
        windowStart(before.day) - before.clock.offsetMin * MINUTE_MS,
      );
    }
  }
  return nights;
}

export function hasSleep(night: Night): boolean {
  return night.longestStretchMin > 0;
}

function summarise({ day, samples, segments }: TrimmedNight): Night {
  const periods = sleepPeriods(samples, segments);
  const main = mainPeriod(periods);
  const recorded = {
    start: periods[0].bed.start,
    end: periods[periods.length - 1].bed.end,
  };
  const { zone } =
    samples.find(
      (sample) =>
        sample.start >= main.bed.start &&
        (main.sourceId === null ||
          (sample.sourceId === main.sourceId && sample.stage !== 'inBed')),
    ) ?? samples[0];
  const metrics = measureSegments(segments);
  return {
    day,
    weekday: weekdayOf(day),
    firstStart: recorded.start,
    lastEnd: recorded.end,
    minutes: metrics.minutes,
    wakeUps: metrics.wakeUps,
    longestStretchMin: metrics.longestStretchMin,
    timeInBedMin: sum(periods.map(({ bed }) => lengthOf(bed))) / MINUTE_MS,
    hasStages: metrics.hasStages,
    sampleCount: samples.length,
    bedtime: main.start,
    wakeTime: main.end,
    mainSourceId: main.sourceId,
    clock: nightClock(zone, day, recorded),
    mismatchMin: null,
  };
}
