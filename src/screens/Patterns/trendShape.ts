import type { TrendPoint } from '../../sleep/trend';
import type { DayRange } from '../../stores/RangeStatistics';
import { range } from '../../utils/collections';
import { clamp, quantile } from '../../utils/math';

const MINUTE_STEPS = [5, 10, 15, 30, 60, 120, 240, 480];
const COUNT_STEPS = [1, 2, 5, 10, 20, 50];
const MOST_STEPS = 5;
/** A freak night is drawn at the edge, so that it does not flatten the rest. */
const OUTLIERS = 0.01;
const MARGIN = 6;

export interface TrendScale {
  ticks: number[];
  x(day: number): number;
  y(value: number): number;
}

export function trendScale(
  { first, last }: DayRange,
  sorted: ArrayLike<number>,
  isCount: boolean,
  width: number,
  height: number,
): TrendScale {
  const low = quantile(sorted, OUTLIERS);
  const high = quantile(sorted, 1 - OUTLIERS);
  const least = (high - low) / MOST_STEPS;
  const step =
    (isCount ? COUNT_STEPS : MINUTE_STEPS).find((size) => size >= least) ??
    Math.ceil(least);
  const bottom = Math.floor(low / step);
  const top = Math.max(Math.ceil(high / step), bottom + 1);
  const within = (size: number, share: number): number =>
    Math.round((MARGIN + (size - 2 * MARGIN) * clamp(share, 0, 1)) * 10) / 10;
  return {
    ticks: range(bottom, top).map((index) => index * step),
    x: (day) => within(width, (day - first) / (last - first)),
    y: (value) => within(height, (top - value / step) / (top - bottom)),
  };
}

/** The nights as dots, and their mean as a line that breaks at each gap. */
export function trendPaths(
  points: readonly TrendPoint[],
  { x, y }: TrendScale,
  nextDay: (day: number) => number,
): { dots: string; line: string } {
  let dots = '';
  let line = '';
  let expected = NaN;
  for (let i = 0; i < points.length; i++) {
    const { day, value, rollingMean } = points[i];
    const across = `${x(day)} `;
    // A stroke needs some length for its round caps to show on a phone.
    dots += `M${across}${y(value)}h.1`;
    line +=
      day === expected
        ? `L${across}${y(rollingMean)}`
        : `M${across}${y(rollingMean)}h.1`;
    expected = nextDay(day);
  }
  return { dots, line };
}
