import { summariseNights } from '../../src/sleep/nights';
import { checkSamples, placeSamples } from '../../src/sleep/samples';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/sleep/time';
import { gatherNights, mapTrimmed } from '../../src/sleep/trimming';
import { SEGMENT_STAGES } from '../../src/sleep/types';

export const ALL_STAGES = SEGMENT_STAGES;
export const dayOf = (key) => Date.parse(key) / DAY_MS;
/** A Saturday. */
export const TODAY = dayOf('2026-01-10');

/** A UTC clock time in a night: from 18:00 on, it is the evening before. */
export function at(day, time) {
  const sinceMidnight = Date.parse(`1970-01-01T${time}Z`);
  return (
    (sinceMidnight < 18 * HOUR_MS ? day : day - 1) * DAY_MS + sinceMidnight
  );
}

let lastId = 0;

/** `night(day, 'core 23:00 01:00, awake 01:00 01:10')`. */
export function night(day, text, source = 'Watch', extra = {}) {
  return text.split(', ').map((part) => {
    const [stage, from, to] = part.split(' ');
    return {
      id: `sample-${++lastId}`,
      start: at(day, from),
      end: at(day, to),
      stage: stage === 'asleep' ? 'asleepUnspecified' : stage,
      sourceId: source,
      sourceName: source,
      ...extra,
    };
  });
}

/** One stage for so many minutes from 23:00. */
export function lasting(day, stage, minutes, source = 'Watch') {
  const end = at(day, '23:00') + minutes * MINUTE_MS;
  return night(day, `${stage} 23:00 23:00`, source, { end });
}

/** `make` is given each day, from `count - 1` days ago to today, and its age. */
export function lastNights(
  count,
  make = (day) => night(day, 'core 23:00 06:00'),
) {
  return Array.from({ length: count }, (_, age) => make(TODAY - age, age))
    .reverse()
    .flat();
}

export const trimmed = (samples, options) =>
  mapTrimmed(gathered(samples, options), (each) => each);

function gathered(samples, { zone = 'UTC', ranking } = {}) {
  return gatherNights(
    placeSamples(checkSamples(samples).usable, zone),
    ranking ?? [...new Set(samples.map((sample) => sample.sourceId))],
  );
}

/** Computed from scratch, newest first. */
export function nightsOf(samples, options) {
  return summariseNights(gathered(samples, options)).reverse();
}
