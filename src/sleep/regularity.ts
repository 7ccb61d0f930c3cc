import { firstIndex } from '../utils/collections';
import { sum } from '../utils/math';
import { DAY_MIN, DAY_MS, MINUTE_MS } from './time';
import type { Night, Segment } from './types';

export const MIN_REGULARITY_PAIRS = 5;

/** Appends the instants at which a night's sleep starts and stops, in turn. */
export function addSleepEdges(
  edges: number[],
  segments: readonly Segment[],
): void {
  let stopped = NaN;
  for (let i = 0; i < segments.length; i++) {
    const { start, end, stage } = segments[i];
    if (stage !== 'awake') {
      if (start === stopped) {
        edges[edges.length - 1] = end;
      } else {
        edges.push(start, end);
      }
      stopped = end;
    }
  }
}

/**
 * Of the 24 h from `from`, the minutes in a different state from 24 h later.
 * `edges` are those of all nights, sorted: after an odd number, one is asleep.
 */
export function mismatchMinutes(
  edges: ArrayLike<number>,
  from: number,
): number {
  const to = from + DAY_MS;
  const count = edges.length;
  let today = firstIndex(edges, (edge) => edge > from);
  let tomorrow = firstIndex(edges, (edge) => edge > to);
  let different = 0;
  for (let now = from; now < to;) {
    const a = today < count ? edges[today] : to;
    const b = tomorrow < count ? edges[tomorrow] - DAY_MS : to;
    const next = Math.min(a, b, to);
    different += (today + tomorrow) % 2 === 1 ? next - now : 0;
    now = next;
    if (a <= b) {
      today++;
    } else {
      tomorrow++;
    }
  }
  return different / MINUTE_MS;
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
