import { concat, groupBy } from '../utils/collections';
import { byStart, trimOverlaps } from './overlaps';
import type { Sample, Segment } from './types';

export const MAX_NIGHT_SAMPLES = 10_000;

/** One night's samples and what remains of them, both in time order. */
export interface TrimmedNight {
  day: number;
  samples: Sample[];
  segments: Segment[];
}

export interface GatheredNights {
  /** Nights whose samples overlap are in one group. Groups are in time order. */
  groups: Gathered[][];
  /** Nights with too many samples, which take no part. */
  refusedDays: number[];
  ranking: readonly string[];
}

interface Gathered {
  day: number;
  samples: Sample[];
  lastEnd: number;
}

/** `ranking` lists sources best first. Any other source is left out. */
export function gatherNights(
  samples: readonly Sample[],
  ranking: readonly string[],
): GatheredNights {
  const byDay = new Map<number, Gathered>();
  // A source saves a night in one go, so its samples come in runs.
  for (let i = 0; i < samples.length;) {
    const { day, sourceId } = samples[i];
    const isRanked = ranking.includes(sourceId);
    const night = (isRanked && byDay.get(day)) || {
      day,
      samples: [] as Sample[],
      lastEnd: 0,
    };
    let { lastEnd } = night;
    for (; i < samples.length; i++) {
      const sample = samples[i];
      if (sample.day !== day || sample.sourceId !== sourceId) {
        break;
      }
      const { end } = sample;
      lastEnd = end > lastEnd ? end : lastEnd;
      night.samples.push(sample);
    }
    night.lastEnd = lastEnd;
    if (isRanked) {
      byDay.set(day, night);
    }
  }

  const fitting = groupBy(
    [...byDay.values()],
    (night) => night.samples.length <= MAX_NIGHT_SAMPLES,
  );
  return {
    groups: overlapping(fitting.get(true) ?? []),
    refusedDays: (fitting.get(false) ?? [])
      .map(({ day }) => day)
      .sort((a, b) => a - b),
    ranking,
  };
}

function overlapping(nights: Gathered[]): Gathered[][] {
  nights.forEach(({ samples }) => samples.sort(byStart));
  nights.sort((a, b) => a.samples[0].start - b.samples[0].start);
  const groups: Gathered[][] = [];
  let end = -Infinity;
  for (const night of nights) {
    if (night.samples[0].start >= end) {
      groups.push([]);
    }
    groups[groups.length - 1].push(night);
    end = Math.max(end, night.lastEnd);
  }
  return groups;
}

/**
 * Trims each night and hands it to `describe`, whose results it gives oldest
 * first. Only one group's segments are in memory at a time.
 */
export function mapTrimmed<T extends { day: number }>(
  { groups, ranking }: GatheredNights,
  describe: (night: TrimmedNight) => T,
): T[] {
  const described: T[] = [];
  for (const group of groups) {
    const isAlone = group.length === 1;
    const all = trimOverlaps(
      isAlone
        ? group[0].samples
        : concat(group.map(({ samples }) => samples)).sort(byStart),
      ranking,
    );
    for (const { day, samples } of group) {
      const segments = isAlone ? all : all.filter((each) => each.day === day);
      described.push(describe({ day, samples, segments }));
    }
  }
  return described.sort((a, b) => a.day - b.day);
}
