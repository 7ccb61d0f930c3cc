import { hasSleep } from './nights';
import { MINUTE_MS } from './time';
import {
  type Night,
  SEGMENT_STAGES,
  type SegmentStage,
  type Stage,
} from './types';

/** All are minutes, except `wakeUps`, which is a count. */
export type Measure = SegmentStage | 'total' | 'wakeUps' | 'longest' | 'inBed';

/** Plain sleep is some mix of Deep, Core and REM, so it shows with all three. */
export function shownStages(visible: readonly Stage[]): SegmentStage[] {
  const allSleep = (['deep', 'core', 'rem'] as const).every((stage) =>
    visible.includes(stage),
  );
  return SEGMENT_STAGES.filter((stage) =>
    stage === 'unspecified' ? allSleep : visible.includes(stage),
  );
}

export function asleepMinutes({ minutes }: Night): number {
  return minutes.deep + minutes.core + minutes.rem + minutes.unspecified;
}

/**
 * The value that is sorted, starred and averaged. Null where the night's
 * tracker could not have known it: unknown is not zero.
 */
export function measure(
  night: Night,
  name: Measure,
  shown: readonly SegmentStage[],
): number | null {
  switch (name) {
    case 'deep':
    case 'core':
    case 'rem':
      return night.hasStages ? night.minutes[name] : null;
    case 'unspecified':
      return hasSleep(night) ? night.minutes.unspecified : null;
    case 'awake':
      return recordsWaking(night) ? night.minutes.awake : null;
    case 'wakeUps':
      return recordsWaking(night) ? night.wakeUps : null;
    case 'longest':
      return recordsWaking(night) ? night.longestStretchMin : null;
    case 'inBed':
      return night.timeInBedMin;
    case 'total':
      return visibleTotal(night, shown);
  }
}

/** As `measure`, but a night with no recorded waking still shows its stretch. */
export function displayValue(
  night: Night,
  name: Measure,
  shown: readonly SegmentStage[],
): number | null {
  return name === 'longest' && hasSleep(night)
    ? night.longestStretchMin
    : measure(night, name, shown);
}

/** The values of the nights that have the measure. */
export function measured(
  nights: readonly Night[],
  name: Measure,
  shown: readonly SegmentStage[],
): number[] {
  const values: number[] = [];
  for (let i = 0; i < nights.length; i++) {
    const value = measure(nights[i], name, shown);
    if (value !== null) {
      values.push(value);
    }
  }
  return values;
}

function recordsWaking(night: Night): boolean {
  return night.hasStages || (night.minutes.awake > 0 && hasSleep(night));
}

function visibleTotal(
  night: Night,
  shown: readonly SegmentStage[],
): number | null {
  if (!night.hasStages && !(hasSleep(night) && shown.includes('unspecified'))) {
    return null;
  }
  let total = 0;
  for (let i = 0; i < shown.length; i++) {
    total += night.minutes[shown[i]];
  }
  // Back to whole milliseconds, so that equal totals compare as equal.
  return Math.round(total * MINUTE_MS) / MINUTE_MS;
}
