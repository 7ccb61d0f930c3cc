import type { AxisLabel } from '../../components/AxisLabels';
import { firstDayOf, monthOf, weekdayOf, yearOf } from '../../sleep/time';
import type { DayRange } from '../../stores/RangeStatistics';
import { range } from '../../utils/collections';
import { formatDay } from '../../utils/format';
import { quantile } from '../../utils/math';

/** Up to this many weeks, each day is big enough to tap. */
export const GRID_WEEKS = 9;
export const HALF_YEAR_WEEKS = 28;
const YEAR_WEEKS = 54;
/** A strip is tapped in parts, each at least a finger wide. */
const PARTS = 4;
const LEVELS = 5;
const MAX_WEEK_LABELS = 5;
/** A label that began any later would run off the strip. */
const LAST_LABEL_SHARE = 0.92;

/** Weeks side by side, each a column from Monday to Sunday. */
export interface Strip extends DayRange {
  firstMonday: number;
  weeks: number;
}

export function mondayOf(day: number): number {
  return day - weekdayOf(day) + 1;
}

export function weeksIn({ first, last }: DayRange): number {
  return (mondayOf(last) - mondayOf(first)) / 7 + 1;
}

function overlap(a: DayRange, b: DayRange): DayRange {
  return { first: Math.max(a.first, b.first), last: Math.min(a.last, b.last) };
}

function weeksFrom(monday: number, weeks: number): DayRange {
  return { first: monday, last: monday + weeks * 7 - 1 };
}

/** Newest first: up to a year in one or two strips, and beyond that one a year. */
export function stripsOf(days: DayRange): Strip[] {
  const total = weeksIn(days);
  if (total > YEAR_WEEKS) {
    return range(yearOf(days.first), yearOf(days.last))
      .reverse()
      .map((year) => {
        const first = firstDayOf(year * 12);
        const last = firstDayOf(year * 12 + 12) - 1;
        return {
          ...overlap(days, { first, last }),
          firstMonday: mondayOf(first),
          weeks: YEAR_WEEKS,
        };
      });
  }
  const count = Math.ceil(total / HALF_YEAR_WEEKS);
  const weeks = Math.ceil(total / count);
  return range(1, count).map((index) => {
    const firstMonday = mondayOf(days.last) - (index * weeks - 1) * 7;
    return {
      ...overlap(days, weeksFrom(firstMonday, weeks)),
      firstMonday,
      weeks: Math.max(weeks, HALF_YEAR_WEEKS / 2),
    };
  });
}

/** A strip's tappable parts, with the weeks that each is wide. */
export function partsOf(strip: Strip): (DayRange & { weeks: number })[] {
  const edge = (part: number): number =>
    Math.round((part * strip.weeks) / PARTS);
  return range(0, PARTS - 1).map((part) => {
    const weeks = edge(part + 1) - edge(part);
    return {
      ...overlap(strip, weeksFrom(strip.firstMonday + edge(part) * 7, weeks)),
      weeks,
    };
  });
}

/** About `most` labels for the months or years that begin within `days`. */
export function dateLabels(
  days: DayRange,
  most: number,
  shareOf: (day: number) => number,
): AxisLabel[] {
  const months = range(monthOf(days.first - 1) + 1, monthOf(days.last));
  const least = months.length / most;
  const step =
    [1, 2, 3, 6].find((size) => size >= least) ?? Math.ceil(least / 12) * 12;
  return months
    .filter((month) => month % step === 0)
    .map((month) => ({
      share: shareOf(firstDayOf(month)),
      text: formatDay(firstDayOf(month), month % 12 === 0 ? 'YYYY' : 'MMM'),
    }));
}

/** One label per Monday in `days`, or per second Monday if they would overlap. */
export function createWeekLabels(
  days: DayRange,
  getAxisFraction: (day: number) => number,
): AxisLabel[] {
  const mondays = range(days.first, days.last).filter(
    (day) => weekdayOf(day) === 1,
  );
  const step = Math.ceil(mondays.length / MAX_WEEK_LABELS);
  return mondays
    .filter((_, index) => index % step === 0)
    .map((day) => ({
      share: getAxisFraction(day),
      text: formatDay(day, 'D MMM'),
    }));
}

/** A year's strip is labelled whole, even where the history covers only part. */
export function stripLabels(strip: Strip): AxisLabel[] {
  const { firstMonday, weeks } = strip;
  const share = (day: number): number =>
    Math.min(Math.floor((day - firstMonday) / 7) / weeks, LAST_LABEL_SHARE);
  return weeks === YEAR_WEEKS
    ? dateLabels(weeksFrom(firstMonday, 52), 4, share)
    : dateLabels(strip, 7, share);
}

/** Sorts values into five levels that hold about as many nights each. */
export function heatScale(
  sorted: ArrayLike<number>,
): (value: number) => number {
  const bounds = range(1, LEVELS - 1).map((i) => quantile(sorted, i / LEVELS));
  return (value) => {
    let halves = 0;
    // A value that equals several bounds takes the middle of their levels.
    for (let i = 0; i < bounds.length && value >= bounds[i]; i++) {
      halves += value > bounds[i] ? 2 : 1;
    }
    return Math.floor(halves / 2);
  };
}
