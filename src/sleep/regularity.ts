import { firstIndex } from '../utils/collections';
import { sum } from '../utils/math';
import { DAY_MIN, DAY_MS, MINUTE_MS } from './time';
import type { Night, Span } from './types';

export const MIN_REGULARITY_PAIRS = 5;

/**
 * Of the 24 h from `from`, the minutes in a different state from 24 h later.
 * `asleep` is in time order and has no overlaps.
 */
export function mismatchMinutes(asleep: readonly Span[], from: number): number {
  const today = edgesOfDay(asleep, from);
  const tomorrow = edgesOfDay(asleep, from + DAY_MS);
  // Every edge of either day turns agreement on or off.
  const edges = new Float64Array(today.concat(tomorrow)).sort();
  let different = 0;
  for (let i = 0; i < edges.length; i += 2) {
    different += edges[i + 1] - edges[i];
  }
  return different / MINUTE_MS;
}

function edgesOfDay(asleep: readonly Span[], from: number): number[] {
  const to = from + DAY_MS;
  const edges: number[] = [];
  let i = firstIndex(asleep, (span) => span.end > from);
  for (; i < asleep.length && asleep[i].start < to; i++) {
    const { start, end } = asleep[i];
    edges.push(start > from ? start - from : 0, end < to ? end - from : DAY_MS);
  }
  return edges;
}

/**
 * The Sleep Regularity Index over an unbroken run of the history, newest
 * first: 100 for the same hours every day, 0 for random ones.
 */
export function regularityIndex(nights: readonly Night[]): number | null {
  const pairs: number[] = [];
  // The oldest night's pair began before the run.
  for (const { mismatchMin } of nights.slice(0, -1)) {
    if (mismatchMin !== null) {
      pairs.push(mismatchMin);
    }
  }
  return pairs.length < MIN_REGULARITY_PAIRS
    ? null
    : 100 - (200 * sum(pairs)) / (pairs.length * DAY_MIN);
}
