import type { SourceSample } from './types';

/** An entry in the saved order of sources, which runs best first. */
export interface RankedSource {
  id: string;
  name: string;
  enabled: boolean;
  /** Its oldest sample so far, until the import that found it ends. */
  provisionalSince: number | null;
}

export type SourceChoice = Pick<RankedSource, 'id' | 'enabled'>;

export function rankingOf(sources: readonly RankedSource[]): string[] {
  return sources.filter((source) => source.enabled).map(({ id }) => id);
}

/**
 * Adds the sources of `samples` as provisional. With `rename`, known sources
 * take the name on their newest sample.
 */
export function noteSources(
  sources: readonly RankedSource[],
  samples: readonly SourceSample[],
  rename: boolean,
): RankedSource[] {
  const found = new Map<string, { oldest: number; newest: SourceSample }>();
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i];
    const seen = found.get(sample.sourceId);
    if (!seen) {
      found.set(sample.sourceId, { oldest: sample.start, newest: sample });
    } else if (sample.start > seen.newest.start) {
      seen.newest = sample;
    } else if (sample.start < seen.oldest) {
      seen.oldest = sample.start;
    }
  }

  const noted = new Map(sources.map((source) => [source.id, source]));
  for (const [id, { oldest, newest }] of found) {
    const known = noted.get(id);
    const since = known ? known.provisionalSince : oldest;
    noted.set(id, {
      id,
      name: known && !rename ? known.name : newest.sourceName,
      enabled: known?.enabled ?? true,
      provisionalSince: since === null ? null : Math.min(since, oldest),
    });
  }
  return [...noted.values()];
}

/**
 * Puts provisional sources last, by oldest sample and then by name.
 * `likelyOldest` leads them, so that few nights need computing again once
 * the import has reached that source's oldest sample.
 */
export function guessRanks(
  sources: readonly RankedSource[],
  likelyOldest?: string,
): RankedSource[] {
  const since = (source: RankedSource): number =>
    source.id === likelyOldest ? 0 : (source.provisionalSince ?? 0);
  return [
    ...sources.filter((source) => source.provisionalSince === null),
    ...sources
      .filter((source) => source.provisionalSince !== null)
      .sort(
        (a, b) =>
          since(a) - since(b) || byText(a.name, b.name) || byText(a.id, b.id),
      ),
  ];
}

export function settleRanks(sources: readonly RankedSource[]): RankedSource[] {
  return guessRanks(sources).map((source) => ({
    ...source,
    provisionalSince: null,
  }));
}

/** Sources that the user's choice does not mention go last. */
export function applyChoices(
  sources: readonly RankedSource[],
  choices: readonly SourceChoice[],
): RankedSource[] {
  return [
    ...choices.flatMap(({ id, enabled }) =>
      sources
        .filter((source) => source.id === id)
        .map((source) => ({ ...source, enabled, provisionalSince: null })),
    ),
    ...sources.filter((source) => !choices.some(({ id }) => id === source.id)),
  ];
}

/** By code unit, so that the order does not depend on the phone's language. */
function byText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
