import { z } from 'zod';

/** Every key starts with the format's version. */
export const FORMAT = 'v1';
export const MANIFEST_KEY = `${FORMAT}/manifest`;
/** A spare copy: the user's order of sources cannot be imported again. */
export const SOURCES_KEY = `${FORMAT}/sources`;

const ARCHIVE_KEY = new RegExp(`^${FORMAT}/(\\d+)/(?:samples/(\\d+)$)?`);

export function blockKey(
  generation: number,
  kind: 'nights' | 'samples' | 'ids',
  block: number,
): string {
  return `${FORMAT}/${generation}/${kind}/${block}`;
}

export function skippedKey(generation: number): string {
  return `${FORMAT}/${generation}/skipped`;
}

/** `block` is set for a key that holds samples. */
export function parseArchiveKey(
  key: string,
): { generation: number; block: number | null } | null {
  const match = ARCHIVE_KEY.exec(key);
  return (
    match && {
      generation: Number(match[1]),
      block: match[2] ? Number(match[2]) : null,
    }
  );
}

export const storedSkipped = z.object({ recordIds: z.array(z.string()) });

export const storedSources = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    enabled: z.boolean(),
    provisionalSince: z.number().nullable(),
  }),
);

/** How much of the health store could be read. */
const access = z.object({
  oldestStart: z.number().nullable(),
  hiddenBefore: z.number().nullable(),
});
export type Access = z.infer<typeof access>;
export const NO_ACCESS: Access = { oldestStart: null, hiddenBefore: null };

/** An import that has begun and not ended. */
const importJob = z.object({
  byHand: z.boolean(),
  startedAt: z.number(),
  pagesRead: z.int().min(0),
  allPagesRead: z.boolean(),
  /** From the first page, so no later than any change during the import. */
  anchor: z.string().nullable(),
  /** The least that any page so far could see. */
  access,
});
export type ImportJob = z.infer<typeof importJob>;

const archiveIndex = z.object({
  generation: z.int().min(0),
  blocks: z.array(z.int()),
});
export type ArchiveIndex = z.infer<typeof archiveIndex>;

export const storedManifest = z.object({
  live: archiveIndex,
  /** What a re-import has read so far. It replaces `live` at the end. */
  staged: archiveIndex.nullable(),
  job: importJob.nullable(),
  sources: storedSources,
  anchor: z.string().nullable(),
  access,
  lastSyncAt: z.number().nullable(),
  /** When recent weeks were last compared with the store. */
  auditedAt: z.number(),
  failure: z
    .object({ status: z.enum(['error', 'denied']), message: z.string() })
    .nullable(),
});
export type Manifest = z.infer<typeof storedManifest>;
