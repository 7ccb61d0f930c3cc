import { MINUTE_MS } from '../../sleep/time';
import type { Night, Segment } from '../../sleep/types';
import type { ClockStore } from '../../stores/ClockStore';
import {
  formatClock,
  formatCount,
  formatDay,
  formatRoundDuration,
} from '../../utils/format';
import type { Viewport } from './viewport';

const AXIS_START_MIN = 18 * 60;

export function axisLabel(minute: number, uses24Hours: boolean): string {
  return formatClock(AXIS_START_MIN + minute, uses24Hours).replace(':00 ', ' ');
}

/** "Saturday 2 January, 5 min from 23:00, 7 nights". */
export function describeView(
  night: Night,
  view: Viewport,
  uses24Hours: boolean,
): string {
  const from = formatClock(
    AXIS_START_MIN + Math.round(view.offset),
    uses24Hours,
  );
  return [
    formatDay(night.day, 'dddd D MMMM'),
    `${formatRoundDuration(view.zoom)} from ${from}`,
    formatCount(view.lanes, 'night'),
  ].join(', ');
}

/** A time in a repeated hour says which of its two passes it is. */
export function segmentTimes(
  clock: ClockStore,
  night: Night,
  { start, end }: Segment,
): string {
  const { change, offsetMin } = night.clock;
  const withSeconds = start % MINUTE_MS >= 1000 || end % MINUTE_MS >= 1000;
  return [start, end]
    .map((instant) => {
      const time = clock.time(night.clock, instant, withSeconds);
      const repeated = change ? (offsetMin - change.offsetMin) * MINUTE_MS : 0;
      const since = instant - (change?.at ?? 0);
      return since >= -repeated && since < repeated
        ? `${time} (${since < 0 ? 'first' : 'second'} time)`
        : time;
    })
    .join(' – ');
}
