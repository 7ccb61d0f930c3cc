import { firstIndex } from '../utils/collections';
import { mean } from '../utils/math';
import { displayValue, type Measure, measured } from './measures';
import type { Night, SegmentStage } from './types';

export const BASELINES = ['d7', 'd30', 'y1', 'all'] as const;
export type Baseline = (typeof BASELINES)[number];

export const COMPARE_MODES = ['diff', 'pct', 'avg'] as const;
export type CompareMode = (typeof COMPARE_MODES)[number];

export const MIN_BASELINE_NIGHTS = 3;

const BASELINE_DAYS: Record<Baseline, number> = {
  d7: 7,
  d30: 30,
  y1: 365,
  all: Infinity,
};

/** Unrounded. */
export interface Comparison {
  value: number | null;
  /** How many of the baseline's nights have the measure. */
  count: number;
  average: number | null;
  difference: number | null;
  percent: number | null;
}

/** The nights from `first` to `last`, both included. Newest first, in and out. */
export function nightsBetween(
  nights: readonly Night[],
  first: number,
  last: number,
): Night[] {
  return nights.slice(
    firstIndex(nights, (night) => night.day <= last),
    firstIndex(nights, (night) => night.day < first),
  );
}

export function baselineNights(
  nights: readonly Night[],
  day: number,
  baseline: Baseline,
): Night[] {
  return nightsBetween(nights, day - BASELINE_DAYS[baseline], day - 1);
}

export function compare(
  night: Night,
  baseline: readonly Night[],
  name: Measure,
  shown: readonly SegmentStage[],
): Comparison {
  const value = displayValue(night, name, shown);
  const values = measured(baseline, name, shown);
  const average = values.length < MIN_BASELINE_NIGHTS ? null : mean(values);
  const difference =
    value === null || average === null ? null : value - average;
  return {
    value,
    count: values.length,
    average,
    difference,
    percent:
      difference === null || !average ? null : (difference / average) * 100,
  };
}
