import { groupBy } from '../utils/collections';
import { mean, modulo } from '../utils/math';
import { type Measure, measured } from './measures';
import { hasSleep } from './nights';
import { DAY_MIN, DAY_MS, MINUTE_MS, wallTime } from './time';
import { type Night, type SegmentStage, type Weekday } from './types';

/** Needed both at the weekend and in the week. */
export const MIN_SHIFT_NIGHTS = 2;
const SATURDAY = 6;

/** In minutes after midnight. */
export interface UsualHours {
  bedtime: number;
  wakeTime: number;
}

/** Averages clock times on a circle, so that 23:00 and 01:00 give 00:00. */
export function meanClockTime(minutes: readonly number[]): number {
  const perMinute = (2 * Math.PI) / DAY_MIN;
  let x = 0;
  let y = 0;
  for (let i = 0; i < minutes.length; i++) {
    x += Math.cos(minutes[i] * perMinute);
    y += Math.sin(minutes[i] * perMinute);
  }
  const ms = Math.round((Math.atan2(y, x) / perMinute) * MINUTE_MS);
  return modulo(ms, DAY_MS) / MINUTE_MS;
}

/** From one clock time to another, by the shorter way round. */
export function shorterArc(from: number, to: number): number {
  return DAY_MIN / 2 - modulo(from - to + DAY_MIN / 2, DAY_MIN);
}

/** Time in bed stands in for sleep only where no night has any sleep. */
export function usualHours(nights: readonly Night[]): Map<Weekday, UsualHours> {
  return perWeekday(
    nights.some(hasSleep) ? nights.filter(hasSleep) : nights,
    (own) => ({
      bedtime: meanTimeOf(own, (night) => night.bedtime),
      wakeTime: meanTimeOf(own, (night) => night.wakeTime),
    }),
  );
}

export function weekdayMeans(
  nights: readonly Night[],
  name: Measure,
  shown: readonly SegmentStage[],
): Map<Weekday, number | null> {
  return perWeekday(nights, (own) => mean(measured(own, name, shown)));
}

/** Minutes by which the middle of the main sleep comes later at weekends. */
export function weekendShift(nights: readonly Night[]): number | null {
  const slept = nights.filter(hasSleep);
  const weekend = slept.filter((night) => night.weekday >= SATURDAY);
  const week = slept.filter((night) => night.weekday < SATURDAY);
  const middle = (night: Night): number => (night.bedtime + night.wakeTime) / 2;
  return Math.min(weekend.length, week.length) < MIN_SHIFT_NIGHTS
    ? null
    : shorterArc(meanTimeOf(week, middle), meanTimeOf(weekend, middle));
}

function perWeekday<T>(
  nights: readonly Night[],
  describe: (nights: Night[]) => T,
): Map<Weekday, T> {
  const groups = [...groupBy(nights, (night) => night.weekday)];
  return new Map(groups.map(([weekday, own]) => [weekday, describe(own)]));
}

function meanTimeOf(
  nights: readonly Night[],
  instantOf: (night: Night) => number,
): number {
  return meanClockTime(
    nights.map(
      (night) => (wallTime(night.clock, instantOf(night)) % DAY_MS) / MINUTE_MS,
    ),
  );
}
