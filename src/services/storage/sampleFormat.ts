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
      /** Each pair of source id and zone in the block. */
      tracks: z.array(z.tuple([z.string(), z.string()])),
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

export function packSamples(samples: readonly Sample[]): StoredSamples {
  const tracks: StoredSamples['tracks'] = [];
  const ids: string[] = [];
  const tags: number[] = [];
  const gaps: number[] = [];
  const lengths: number[] = [];
  const trackOf = ({ sourceId, zone }: Sample): number => {
    const index = tracks.findIndex(([a, b]) => a === sourceId && b === zone);
    return index < 0 ? tracks.push([sourceId, zone]) - 1 : index;
  };
  let before: Sample | undefined;
  let track = 0;
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i];
    if (sample.sourceId !== before?.sourceId || sample.zone !== before.zone) {
      track = trackOf(sample);
    }
    ids[i] = sample.recordId;
    tags[i] =
      track * TAGS_PER_TRACK +
      (sample.day % BLOCK_DAYS) * STAGE_COUNT +
      STORED_STAGES.indexOf(sample.stage);
    gaps[i] = before ? sample.start - before.end : sample.start;
    lengths[i] = sample.end - sample.start;
    before = sample;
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
      sourceId: track[0],
      zone: track[1],
      day: block * BLOCK_DAYS + (Math.floor(tag / STAGE_COUNT) % BLOCK_DAYS),
    };
  });
}
