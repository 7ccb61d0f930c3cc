import { concat, groupBy } from '../utils/collections';
import { sum } from '../utils/math';
import { measureSegments } from './metrics';
import { byStart, trimOverlaps } from './overlaps';
import { joinSpans, lengthOf, mainPeriod, sleepPeriods } from './periods';
import { mismatchMinutes } from './regularity';
import { MINUTE_MS, weekdayOf, windowStart } from './time';
import type { Night, Sample, Segment } from './types';
import { nightClock } from './zones';

export const MAX_NIGHT_SAMPLES = 10_000;

/**
 * How many nights away a sample can still change a night. Zones lie up to
 * 26 h apart and a sample lasts up to 24 h, so overlaps reach three nights,
 * and the comparison with the night before reaches one more.
 */
export const REACH_DAYS = 4;

/** One night's samples and what remains of them, both in time order. */
export interface TrimmedNight {
  day: number;
  samples: Sample[];
  segments: Segment[];
}

export interface TrimmedHistory {
  /** Oldest first. */
  nights: TrimmedNight[];
  segments: Segment[];
  /** Nights with too many samples, which take no part. */
  refusedDays: number[];
}

/** `ranking` lists sources best first. Any other source is left out. */
export function trimHistory(
  samples: readonly Sample[],
  ranking: readonly string[],
): TrimmedHistory {
  const ranked = new Set(ranking);
  const days = [
    ...groupBy(
      samples.filter((sample) => ranked.has(sample.sourceId)),
      (sample) => sample.day,
    ),
  ].sort(([a], [b]) => a - b);

  const nights: TrimmedNight[] = [];
  const refusedDays: number[] = [];
  let inOrder = true;
  let latest = -Infinity;
  for (const [day, own] of days) {
    if (own.length > MAX_NIGHT_SAMPLES) {
      refusedDays.push(day);
    } else {
      nights.push({ day, samples: own.sort(byStart), segments: [] });
      // Nights interleave only when they were recorded in different zones.
      inOrder &&= own[0].start > latest;
      latest = own[own.length - 1].start;
    }
  }

  const all = concat(nights.map((night) => night.samples));
  const segments = trimOverlaps(inOrder ? all : all.sort(byStart), ranking);
  const segmentsByDay = groupBy(segments, (segment) => segment.day);
  for (const night of nights) {
    night.segments = segmentsByDay.get(night.day) ?? [];
  }
  return { nights, segments, refusedDays };
}

/** Oldest first. */
export function summariseNights(history: TrimmedHistory): Night[] {
  const asleep = joinSpans(
    history.segments.filter((segment) => segment.stage !== 'awake'),
    0,
  );
  const nights = history.nights.map(summarise);
  for (let i = 1; i < nights.length; i++) {
    const before = nights[i - 1];
    const night = nights[i];
    if (before.day === night.day - 1 && hasSleep(before) && hasSleep(night)) {
      night.mismatchMin = mismatchMinutes(
        asleep,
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
