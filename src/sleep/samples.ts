import { z } from 'zod';
import { DAY_MS, dayAt, MINUTE_MS } from './time';
import { type Sample, type SourceSample, STAGES } from './types';
import { findZone, fixedZone, type Zone, zoneOrLocal } from './zones';

/** Anything earlier comes from a tracker whose clock was never set. */
export const EARLIEST_START = Date.UTC(2000, 0);
/** Anything later has no four-digit date. */
const LATEST_START = Date.UTC(9999, 0);

const usableShape = z.compile(
  z.object({
    id: z.string(),
    start: z.number().min(EARLIEST_START).max(LATEST_START),
    end: z.number(),
    stage: z.enum([...STAGES, 'inBed', 'asleepUnspecified']),
    sourceId: z.string(),
    sourceName: z.string(),
  }),
);

export interface CheckedSamples {
  usable: SourceSample[];
  /** The record of each sample that had to be skipped. */
  skipped: string[];
  /** Every record that arrived, usable or not. */
  recordIds: Set<string>;
}

/** Of several samples with one id, only the last is looked at. */
export function checkSamples(samples: readonly SourceSample[]): CheckedSamples {
  const usable: SourceSample[] = [];
  const skipped: string[] = [];
  const recordIds = new Set<string>();
  const partIds = new Set<string>();
  for (let i = samples.length - 1; i >= 0; i--) {
    const sample = samples[i];
    const { id, recordId } = sample;
    const seen = recordId === undefined ? recordIds : partIds;
    if (seen.size === seen.add(id).size) {
      continue;
    }
    if (recordId !== undefined) {
      recordIds.add(recordId);
    }
    const length = sample.end - sample.start;
    if (length > 0 && length <= DAY_MS && z.validate(usableShape, sample)) {
      usable.push(sample);
    } else {
      skipped.push(String(recordId ?? id));
    }
  }
  return { usable: usable.reverse(), skipped, recordIds };
}

/**
 * Gives each checked sample its zone and night. `imported` holds records from
 * before, whose zone stands in for the phone's unless they have changed date.
 */
export function placeSamples(
  samples: readonly SourceSample[],
  phoneZone: string,
  imported?: ReadonlyMap<string, Sample>,
): Sample[] {
  const phone = zoneOrLocal(phoneZone);
  const earlier = imported?.size ? imported : undefined;
  return samples.map((sample) => {
    const { start, stage } = sample;
    const recordId = sample.recordId ?? sample.id;
    const known = earlier?.get(recordId);
    const isKnown = known && Math.abs(known.start - start) <= DAY_MS;
    const home = isKnown ? zoneOrLocal(known.zone) : phone;
    const zone = zoneOf(sample, home);
    return {
      recordId,
      start,
      end: sample.end,
      stage:
        stage === 'asleepUnspecified'
          ? 'unspecified'
          : (stage as Sample['stage']),
      sourceId: sample.sourceId,
      zone: zone.name,
      zoneAssumed: sample.timeZone !== zone.name && zone === home,
      day: dayAt(start + zone.offsetAt(start) * MINUTE_MS),
    };
  });
}

function zoneOf(sample: SourceSample, home: Zone): Zone {
  const { timeZone, utcOffsetMin } = sample;
  if (timeZone === home.name) {
    return home;
  }
  const named = timeZone ? findZone(timeZone) : null;
  // An offset that agrees with home says less than home does, which also
  // knows when the clocks change.
  if (
    named ||
    utcOffsetMin === undefined ||
    utcOffsetMin === home.offsetAt(sample.start)
  ) {
    return named ?? home;
  }
  return fixedZone(utcOffsetMin) ?? home;
}
