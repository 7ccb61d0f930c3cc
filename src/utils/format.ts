import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { Measure } from '../sleep/measures';
import { DAY_MS, MINUTE_MS } from '../sleep/time';
import { modulo, round } from './math';

dayjs.extend(utc);

export const NO_VALUE = '—';

/** "1 night", "2,400 nights". */
export function formatCount(count: number, noun: string): string {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${noun}${count === 1 ? '' : 's'}`;
}

/** "45 min", "8 h 05". */
export function formatDuration(minutes: number | null): string {
  if (minutes === null) {
    return NO_VALUE;
  }
  const whole = round(minutes);
  return whole < 60
    ? `${whole} min`
    : `${Math.floor(whole / 60)} h ${String(whole % 60).padStart(2, '0')}`;
}

/** As `formatDuration`, but "12 h" for whole hours. */
export function formatRoundDuration(minutes: number): string {
  return formatDuration(minutes).replace(' h 00', ' h');
}

/** "30 s", "4 min 30 s", and whole minutes from an hour up. */
export function formatExactDuration(ms: number): string {
  const seconds = round(ms / 1000);
  if (seconds < 60) {
    return `${seconds} s`;
  }
  return seconds % 60 === 0 || seconds > 3600
    ? formatDuration(ms / MINUTE_MS)
    : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

/** "8 hours 5 minutes", for a screen reader. */
export function speakDuration(minutes: number | null): string {
  if (minutes === null) {
    return 'not recorded';
  }
  const whole = round(minutes);
  const rest = formatCount(whole % 60, 'minute');
  return whole < 60
    ? rest
    : `${formatCount(Math.floor(whole / 60), 'hour')} ${rest}`;
}

export function formatMeasure(name: Measure, value: number | null): string {
  return name === 'wakeUps' && value !== null
    ? String(round(value, 1))
    : formatDuration(value);
}

/** "+30", "−3", "0". */
export function formatSigned(value: number, decimals = 0): string {
  const rounded = round(value, decimals);
  return rounded < 0 ? `−${-rounded}` : `${rounded > 0 ? '+' : ''}${rounded}`;
}

/** Formats a night's morning by a dayjs pattern. */
export function formatDay(day: number, pattern: string): string {
  return dayjs.utc(day * DAY_MS).format(pattern);
}

export function formatDayRange(first: number, last: number): string {
  const [from, to] = [first, last].map((day) => formatDay(day, 'D MMM YYYY'));
  return first === last ? to : `${from} – ${to}`;
}

/** Minutes after midnight as "23:05" or "11:05 PM". */
export function formatClock(
  minutes: number,
  uses24Hours: boolean,
  withSeconds = false,
): string {
  const total = modulo(Math.floor(minutes * 60 + 1e-4), DAY_MS / 1000);
  const two = (value: number): string => (value < 10 ? '0' : '') + value;
  const hour = Math.floor(total / 3600);
  const rest =
    two(Math.floor(total / 60) % 60) +
    (withSeconds ? `:${two(total % 60)}` : '');
  return uses24Hours
    ? `${two(hour)}:${rest}`
    : `${hour % 12 || 12}:${rest} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Tokyo time", or a fixed offset as it stands. */
export function formatZone(zone: string): string {
  const place = zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return zone.includes('/') && !zone.startsWith('Etc/')
    ? `${place} time`
    : zone;
}
