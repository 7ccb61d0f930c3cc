import { ascending, quantile } from '../utils/math';
import { type Measure, measure, measured } from './measures';
import type { Night, SegmentStage } from './types';

export const SORTS = [
  'date',
  'visibleTotal',
  'deep',
  'rem',
  'longest',
  'fewestWakeUps',
] as const;
export type SortBy = (typeof SORTS)[number];

const SORTED_MEASURE: Record<Exclude<SortBy, 'date'>, Measure> = {
  visibleTotal: 'total',
  deep: 'deep',
  rem: 'rem',
  longest: 'longest',
  fewestWakeUps: 'wakeUps',
};

const STANDOUT_MEASURES = ['total', 'longest'] as const;
export type StandoutMeasure = (typeof STANDOUT_MEASURES)[number];
const MIN_STANDOUT_NIGHTS = 10;

/** Best first. `nights` is newest first, and equal values stay so. */
export function sortNights(
  nights: readonly Night[],
  sortBy: SortBy,
  shown: readonly SegmentStage[],
): readonly Night[] {
  if (sortBy === 'date') {
    return nights;
  }
  const sign = sortBy === 'fewestWakeUps' ? 1 : -1;
  return nights
    .map((night) => {
      const value = measure(night, SORTED_MEASURE[sortBy], shown);
      return { night, order: value === null ? Number.MAX_VALUE : sign * value };
    })
    .sort((a, b) => a.order - b.order || b.night.day - a.night.day)
    .map(({ night }) => night);
}

/** The minutes that fill a bar's whole width. */
export function barScale(
  nights: readonly Night[],
  shown: readonly SegmentStage[],
): number {
  return measured(nights, 'total', shown).reduce((a, b) => Math.max(a, b), 0);
}

/** Returns a test for the measures in which a night is among the top tenth. */
export function standoutTest(
  nights: readonly Night[],
  shown: readonly SegmentStage[],
): (night: Night) => StandoutMeasure[] {
  const bars = STANDOUT_MEASURES.flatMap((name) => {
    const values = ascending(measured(nights, name, shown));
    const count = values.length;
    return count < MIN_STANDOUT_NIGHTS
      ? []
      : {
          name,
          least: values[count - Math.floor(count / 10)],
          median: quantile(values, 0.5),
        };
  });
  return (night) =>
    bars
      .filter(({ name, least, median }) => {
        const value = measure(night, name, shown);
        return value !== null && value >= least && value > median;
      })
      .map(({ name }) => name);
}
