import type { Sample, Segment, SegmentStage } from './types';

/** Of two samples that start together, the higher number sorts last. */
const TIE_ORDER: Record<Sample['stage'], number> = {
  inBed: 0,
  unspecified: 1,
  core: 2,
  deep: 3,
  rem: 4,
  awake: 5,
};

/** A sample that has started, in a list that runs from strongest to weakest. */
interface Claim {
  sample: Sample;
  /** Lower is stronger. */
  weakness: number;
  next: Claim | null;
}

export function isStaged(stage: Sample['stage']): boolean {
  return stage === 'core' || stage === 'deep' || stage === 'rem';
}

/** Of two otherwise equal claims, the one that sorts later wins. */
export function byStart(a: Sample, b: Sample): number {
  return (
    a.start - b.start ||
    TIE_ORDER[a.stage] - TIE_ORDER[b.stage] ||
    a.day - b.day ||
    Number(a.zone > b.zone) - Number(a.zone < b.zone)
  );
}

/**
 * Gives every instant to one sample: that of a source with stages in the
 * sample's night, then of the better-ranked source, then Awake over a stage
 * over plain sleep, then the one that sorts last.
 *
 * `samples` must be sorted `byStart`.
 */
export function trimOverlaps(
  samples: readonly Sample[],
  ranking: readonly string[],
): Segment[] {
  const weaknesses = weigh(samples, ranking);
  const segments: Segment[] = [];
  let last: Segment | undefined;
  let strongest: Claim | null = null;
  let now = 0;

  for (let i = 0; i <= samples.length; i++) {
    const arriving = i < samples.length ? samples[i] : null;
    if (arriving?.stage === 'inBed') {
      continue;
    }
    const until = arriving ? arriving.start : Infinity;
    const weakness = arriving ? weaknesses[i] : 0;

    while (strongest) {
      const { sample }: Claim = strongest;
      const outlasts = sample.end > until;
      if (outlasts && strongest.weakness < weakness) {
        break;
      }
      const end = outlasts ? until : sample.end;
      if (end > now) {
        const { sourceId, day } = sample;
        const stage = sample.stage as SegmentStage;
        if (
          last?.stage === stage &&
          last.end === now &&
          last.sourceId === sourceId &&
          last.day === day
        ) {
          last.end = end;
        } else {
          last = { start: now, end, stage, sourceId, day };
          segments.push(last);
        }
        now = end;
      }
      if (outlasts) {
        break;
      }
      strongest = strongest.next;
    }

    if (!arriving) {
      break;
    }
    if (strongest && strongest.weakness < weakness) {
      queueBehind(strongest, arriving, weakness);
    } else {
      now = until;
      strongest = {
        sample: arriving,
        weakness,
        next: strongest,
      };
    }
  }
  return segments;
}

/** Drops the ended claims that it passes, which keeps the list short. */
function queueBehind(first: Claim, sample: Sample, weakness: number): void {
  let before = first;
  let next = first.next;
  while (next && next.weakness < weakness) {
    if (next.sample.end > sample.start) {
      before.next = next;
      before = next;
    }
    next = next.next;
  }
  before.next = { sample, weakness, next };
}

/** Each sample's weakness, by the first three tests. */
function weigh(
  samples: readonly Sample[],
  ranking: readonly string[],
): number[] {
  const weaknesses: number[] = [];
  const unstaged: number[] = [];
  const stagedDays = ranking.map((): number[] => []);
  for (let i = 0; i < samples.length; i++) {
    const { stage, day, sourceId } = samples[i];
    const rank = ranking.indexOf(sourceId);
    weaknesses[i] = rank * 3 + 1;
    if (!isStaged(stage)) {
      unstaged.push(i);
    } else if (!stagedDays[rank].includes(day)) {
      stagedDays[rank].push(day);
    }
  }
  for (const i of unstaged) {
    const { stage, day, sourceId } = samples[i];
    const hasStages = stagedDays[ranking.indexOf(sourceId)].includes(day);
    weaknesses[i] +=
      (hasStages ? 0 : ranking.length * 3) + (stage === 'awake' ? -1 : 1);
  }
  return weaknesses;
}
