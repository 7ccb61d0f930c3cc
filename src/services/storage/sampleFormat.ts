import { z } from 'zod';
import { DAY_MS } from '../../sleep/time';
import type { Sample } from '../../sleep/types';
import { BLOCK_DAYS } from './blocks';

/** A stage is stored as its place in this list, so the order is fixed. */
const STORED_STAGES: readonly Sample['stage'][] = [
  'core',
  'awake',
  'rem',
  'deep',
  'unspecified',
  'inBed',
];
const STAGE_COUNT = STORED_STAGES.length;
const TAGS_PER_TRACK = BLOCK_DAYS * STAGE_COUNT;

export const storedSamples = z.compile(
  z
    .object({
      /** What runs of samples have in common. */
      tracks: z.array(
        z.object({
          sourceId: z.string(),
          zone: z.string(),
          zoneAssumed: z.boolean(),
        }),
      ),
      ids: z.array(z.string()),
      /** Track, night within the block and stage, as one number. */
      tags: z.array(z.int().min(0)),
      /** From the end of the sample before, which is mostly 0. */
      gaps: z.array(z.number()),
      lengths: z.array(z.number().positive().max(DAY_MS)),
    })
    .refine(
      ({ tracks, ids, tags, gaps, lengths }) =>
        [tags, gaps, lengths].every(({ length }) => length === ids.length) &&
        tags.every((tag) => tag < tracks.length * TAGS_PER_TRACK),
    ),
);
type StoredSamples = z.infer<typeof storedSamples>;
type Track = StoredSamples['tracks'][number];

function isOn(track: Track, sample: Sample): boolean {
  return (
    track.sourceId === sample.sourceId &&
    track.zone === sample.zone &&
    track.zoneAssumed === sample.zoneAssumed
  );
}

function placeIn(tracks: Track[], sample: Sample): number {
  const { sourceId, zone, zoneAssumed } = sample;
  const index = tracks.findIndex((track) => isOn(track, sample));
  return index < 0 ? tracks.push({ sourceId, zone, zoneAssumed }) - 1 : index;
}

export function packSamples(samples: readonly Sample[]): StoredSamples {
  const tracks: Track[] = [];
  const ids: string[] = [];
  const tags: number[] = [];
  const gaps: number[] = [];
  const lengths: number[] = [];
  let end = 0;
  let track = 0;
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i];
    if (i === 0 || !isOn(tracks[track], sample)) {
      track = placeIn(tracks, sample);
    }
    ids[i] = sample.recordId;
    tags[i] =
      track * TAGS_PER_TRACK +
      (sample.day % BLOCK_DAYS) * STAGE_COUNT +
      STORED_STAGES.indexOf(sample.stage);
    gaps[i] = sample.start - end;
    lengths[i] = sample.end - sample.start;
    end = sample.end;
  }
  return { tracks, ids, tags, gaps, lengths };
}

export function unpackSamples(stored: StoredSamples, block: number): Sample[] {
  const { tracks, ids, tags, gaps, lengths } = stored;
  let end = 0;
  return ids.map((recordId, i) => {
    const tag = tags[i];
    const track = tracks[Math.floor(tag / TAGS_PER_TRACK)];
    const start = end + gaps[i];
    end = start + lengths[i];
    return {
      recordId,
      start,
      end,
      stage: STORED_STAGES[tag % STAGE_COUNT],
      sourceId: track.sourceId,
      zone: track.zone,
      zoneAssumed: track.zoneAssumed,
      day: block * BLOCK_DAYS + (Math.floor(tag / STAGE_COUNT) % BLOCK_DAYS),
    };
  });
}
