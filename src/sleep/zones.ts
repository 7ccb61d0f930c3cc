import { DAY_MS, HOUR_MS, MINUTE_MS, windowStart } from './time';
import type { NightClock, Span } from './types';

export interface Zone {
  name: string;
  /** Minutes ahead of UTC. */
  offsetAt(instant: number): number;
}

type Offsets = Omit<NightClock, 'zone'>;

/** Shorter than the time between any zone's two nearest clock changes. */
const PROBE_MS = 4 * DAY_MS;
const FIXED_NAME = /^(?:UTC|GMT)([+-])(\d\d):?(\d\d)$/;
const MAX_OFFSET_MIN = 18 * 60;

const zones = new Map<string, Zone | null>();

/** Null for a name that is neither a known zone nor a fixed offset. */
export function findZone(name: string): Zone | null {
  let zone = zones.get(name);
  if (zone === undefined) {
    zone = openZone(name);
    zones.set(name, zone);
  }
  return zone;
}

export function fixedZone(offsetMin: number): Zone | null {
  const size = Math.round(Math.abs(offsetMin));
  if (!(size <= MAX_OFFSET_MIN)) {
    return null;
  }
  const hours = String(Math.floor(size / 60)).padStart(2, '0');
  const minutes = String(size % 60).padStart(2, '0');
  return findZone(`UTC${offsetMin < 0 ? '-' : '+'}${hours}:${minutes}`);
}

/** A phone can name a zone that is newer than its JavaScript engine knows. */
export function zoneOrLocal(name: string): Zone {
  return (
    findZone(name) ?? {
      name,
      offsetAt: (instant) => -new Date(instant).getTimezoneOffset(),
    }
  );
}

/** The clock over a night's window and over all that was recorded in it. */
export function nightClock(
  zoneName: string,
  day: number,
  recorded: Span,
): NightClock {
  const { offsetAt } = zoneOrLocal(zoneName);
  const opens = windowStart(day) - offsetAt(recorded.start) * MINUTE_MS;
  const { offsetMin, change } = offsetsBetween(
    offsetAt,
    Math.min(opens - HOUR_MS, recorded.start),
    Math.max(opens + DAY_MS + HOUR_MS, recorded.end),
  );
  return { zone: zoneName, offsetMin, change };
}

function openZone(name: string): Zone | null {
  const fixed = FIXED_NAME.exec(name);
  if (fixed) {
    const size = Number(fixed[2]) * 60 + Number(fixed[3]);
    const offset = fixed[1] === '-' ? 0 - size : size;
    return size <= MAX_OFFSET_MIN ? { name, offsetAt: () => offset } : null;
  }
  try {
    return { name, offsetAt: remembered(intlOffsets(name)) };
  } catch {
    return null;
  }
}

function intlOffsets(timeZone: string): Zone['offsetAt'] {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (instant) => {
    const parts: Record<string, number> = {};
    for (const { type, value } of format.formatToParts(instant)) {
      parts[type] = Number(value);
    }
    const { year, month, day, hour, minute } = parts;
    // Some engines call midnight hour 24.
    const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wall / MINUTE_MS - Math.floor(instant / MINUTE_MS);
  };
}

/** Intl is slow on a phone, so it is asked once every few days of history. */
function remembered(lookUp: Zone['offsetAt']): Zone['offsetAt'] {
  const asked = new Map<number, number>();
  const ask = (instant: number): number => {
    const offset = asked.get(instant) ?? lookUp(instant);
    asked.set(instant, offset);
    return offset;
  };
  let from = 0;
  let to = 0;
  let offsets: Offsets = { offsetMin: 0, change: null };
  return (instant) => {
    if (instant < from || instant >= to) {
      from = Math.floor(instant / PROBE_MS) * PROBE_MS;
      to = from + PROBE_MS;
      offsets = offsetsBetween(ask, from, to);
    }
    const { change } = offsets;
    return (change && instant >= change.at ? change : offsets).offsetMin;
  };
}

function offsetsBetween(
  offsetAt: Zone['offsetAt'],
  from: number,
  to: number,
): Offsets {
  const before = offsetAt(from);
  const after = offsetAt(to);
  if (before === after) {
    return { offsetMin: before, change: null };
  }
  let low = Math.floor(from / MINUTE_MS);
  let high = Math.ceil(to / MINUTE_MS);
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (offsetAt(middle * MINUTE_MS) === before) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return {
    offsetMin: before,
    change: { at: high * MINUTE_MS, offsetMin: after },
  };
}
