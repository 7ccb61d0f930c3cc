import { groupBy } from '../../utils/collections';
import type { JsonStorage } from './JsonStorage';
import {
  type ArchiveIndex,
  blockKey,
  type Manifest,
  MANIFEST_KEY,
  NO_ACCESS,
  parseArchiveKey,
  skippedKey,
  SOURCES_KEY,
  storedManifest,
  storedSkipped,
  storedSources,
} from './manifestFormat';
import {
  type BlockSummary,
  storedSummary,
  unpackSummary,
} from './summaryFormat';

/** One whole copy of the history, less its samples. */
export interface Archive extends ArchiveIndex {
  /** A block whose summary is damaged has none until the next sync. */
  summaries: ReadonlyMap<number, BlockSummary>;
  /** The record of each skipped sample. */
  skipped: readonly string[];
}

export interface CacheState extends Omit<Manifest, 'live' | 'staged'> {
  live: Archive;
  staged: Archive | null;
}

export function emptyArchive(generation: number): Archive {
  return { generation, blocks: [], summaries: new Map(), skipped: [] };
}

export function hasSamples({ blocks, summaries }: Archive): boolean {
  return blocks.some((block) => summaries.get(block)?.sources.length !== 0);
}

export const FRESH_STATE: CacheState = {
  live: emptyArchive(0),
  staged: null,
  job: null,
  sources: [],
  anchor: null,
  access: NO_ACCESS,
  lastSyncAt: null,
  auditedAt: 0,
  failure: null,
};

/** Leaves the nights as they are, and makes the next sync import afresh. */
export const START_OVER = { anchor: null, job: null, staged: null } as const;

export interface LoadedState {
  /** Null on a fresh install. */
  state: CacheState | null;
  /** False if anything was damaged or could not be read. */
  whole: boolean;
}

/** Reads the manifest and the night summaries, and no samples. */
export async function loadState(json: JsonStorage): Promise<LoadedState> {
  const manifest = await json.read(MANIFEST_KEY, storedManifest);
  if (!manifest) {
    return salvage(json);
  }
  const live = await loadArchive(json, manifest.live);
  const staged = manifest.staged && (await loadArchive(json, manifest.staged));
  const parts = staged ? [live, staged] : [live];
  const skippedLost = parts.some((part) => part.skippedLost);
  return {
    state: {
      ...manifest,
      live: live.archive,
      staged: staged?.archive ?? null,
      ...(skippedLost && START_OVER),
    },
    whole:
      !skippedLost &&
      parts.every(({ archive: a }) => a.summaries.size === a.blocks.length),
  };
}

async function loadArchive(
  json: JsonStorage,
  { generation, blocks }: ArchiveIndex,
): Promise<{ archive: Archive; skippedLost: boolean }> {
  const [stored, skipped] = await Promise.all([
    json.readMany(
      blocks.map((block) => blockKey(generation, 'nights', block)),
      storedSummary,
    ),
    json.read(skippedKey(generation), storedSkipped),
  ]);
  const summaries = new Map<number, BlockSummary>();
  stored.forEach((summary, index) => {
    if (summary) {
      summaries.set(blocks[index], unpackSummary(summary));
    }
  });
  return {
    archive: {
      generation,
      blocks,
      summaries,
      skipped: skipped?.recordIds ?? [],
    },
    skippedLost: !skipped,
  };
}

/** Without a manifest, the fullest copy serves until a re-import ends. */
async function salvage(json: JsonStorage): Promise<LoadedState> {
  const keys = await json.keys().catch(() => null);
  if (!keys?.some((key) => key === MANIFEST_KEY || key === SOURCES_KEY)) {
    return { state: null, whole: keys !== null };
  }
  const sources = (await json.read(SOURCES_KEY, storedSources)) ?? [];
  const found = keys.flatMap((key) => parseArchiveKey(key) ?? []);
  const [fullest] = [...groupBy(found, (key) => key.generation)]
    .map(([generation, own]) => ({
      generation,
      blocks: own.flatMap((key) => key.block ?? []).sort((a, b) => a - b),
    }))
    .sort((a, b) => b.blocks.length - a.blocks.length);
  const live =
    fullest && sources.length > 0
      ? (await loadArchive(json, fullest)).archive
      : FRESH_STATE.live;
  return { state: { ...FRESH_STATE, live, sources }, whole: false };
}
