import { type Measure, measure } from './measures';
import type { Night, SegmentStage } from './types';

/** A tracker that stands in for a night or two is no change of tracker. */
const MIN_TRACKER_NIGHTS = 3;

export interface TrendPoint {
  day: number;
  value: number;
  /** Over the nights with a value in the window that ends on this day. */
  rollingMean: number;
}

export interface TrackerChange {
  day: number;
  sourceId: string;
}

/** One point for each night with the measure. Newest first in, oldest first out. */
export function trendPoints(
  nights: readonly Night[],
  name: Measure,
  shown: readonly SegmentStage[],
  windowDays: number,
): TrendPoint[] {
  const points: TrendPoint[] = [];
  let oldest = 0;
  let total = 0;
  for (let i = nights.length - 1; i >= 0; i--) {
    const { day } = nights[i];
    const value = measure(nights[i], name, shown);
    if (value !== null) {
      total += value;
      while (oldest < points.length && points[oldest].day <= day - windowDays) {
        total -= points[oldest++].value;
      }
      const rollingMean = total / (points.length + 1 - oldest);
      points.push({ day, value, rollingMean });
    }
  }
  return points;
}

/** Where another source took over. Newest first in, oldest first out. */
export function trackerChanges(nights: readonly Night[]): TrackerChange[] {
  const spells: TrackerChange[] = [];
  let run: TrackerChange | undefined;
  let length = 0;
  for (let i = nights.length - 1; i >= 0; i--) {
    const { day, mainSourceId: sourceId } = nights[i];
    if (sourceId === null) {
      continue;
    }
    if (sourceId !== run?.sourceId) {
      run = { day, sourceId };
      length = 0;
    }
    const isNew = sourceId !== spells[spells.length - 1]?.sourceId;
    if (++length === MIN_TRACKER_NIGHTS && isNew) {
      spells.push(run);
    }
  }
  return spells.slice(1);
}
