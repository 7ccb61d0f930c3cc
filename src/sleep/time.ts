import type { NightClock, Weekday } from './types';

// A "wall" time is an instant plus its UTC offset: read as UTC, it gives what
// the clock on the wall showed.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MIN = 1440;

/** A night's window opens at 18:00, this long before its morning's date. */
const EVENING_MS = 6 * HOUR_MS;

export function dayAt(wall: number): number {
  return Math.floor((wall + EVENING_MS) / DAY_MS);
}

/** The wall time of the 18:00 that opens a night. */
export function windowStart(day: number): number {
  return day * DAY_MS - EVENING_MS;
}

export function keyOf(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function weekdayOf(day: number): Weekday {
  return (((day + 3) % 7) + 1) as Weekday;
}

/** Months since January of year 0. */
export function monthOf(day: number): number {
  const date = new Date(day * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export function yearOf(day: number): number {
  return Math.floor(monthOf(day) / 12);
}

export function firstDayOf(month: number): number {
  return Date.UTC(Math.floor(month / 12), month % 12) / DAY_MS;
}

export function wallTime(clock: NightClock, instant: number): number {
  const { change } = clock;
  const { offsetMin } = change && instant >= change.at ? change : clock;
  return instant + offsetMin * MINUTE_MS;
}
