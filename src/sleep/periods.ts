import { HOUR_MS, MINUTE_MS } from './time';
import type { Sample, Segment, SleepPeriod, Span } from './types';

/** A longer hole between samples is not time in bed. */
const LONGEST_HOLE_MS = 2 * HOUR_MS;

/** Joins spans, sorted by start, that overlap or lie `gap` or less apart. */
export function joinSpans(spans: readonly Span[], gap: number): Span[] {
  const joined: Span[] = [];
  let open: Span | undefined;
  for (let i = 0; i < spans.length; i++) {
    const { start, end } = spans[i];
    if (!open || (start > open.end && start - open.end > gap)) {
      open = { start, end };
      joined.push(open);
    } else if (end > open.end) {
      open.end = end;
    }
  }
  return joined;
}

/** Divides one night at its long holes. Both lists are in time order. */
export function sleepPeriods(
  samples: readonly Sample[],
  segments: readonly Segment[],
): SleepPeriod[] {
  let next = 0;
  return joinSpans(samples, LONGEST_HOLE_MS).map((bed) => {
    const bySource = new Map<string, number>();
    let { start, end } = bed;
    let asleep = 0;
    let most = 0;
    let sourceId: string | null = null;
    for (; next < segments.length && segments[next].end <= bed.end; next++) {
      const segment = segments[next];
      if (segment.stage !== 'awake') {
        const length = segment.end - segment.start;
        const given = (bySource.get(segment.sourceId) ?? 0) + length;
        bySource.set(segment.sourceId, given);
        if (given > most) {
          most = given;
          sourceId = segment.sourceId;
        }
        start = asleep === 0 ? segment.start : start;
        end = segment.end;
        asleep += length;
      }
    }
    return { start, end, asleepMin: asleep / MINUTE_MS, sourceId, bed };
  });
}

export function lengthOf(span: Span): number {
  return span.end - span.start;
}

/** The period with the most sleep; among equals the longest, then the first. */
export function mainPeriod(periods: readonly SleepPeriod[]): SleepPeriod {
  return periods.reduce((main, period) => {
    const lead =
      period.asleepMin - main.asleepMin ||
      lengthOf(period.bed) - lengthOf(main.bed);
    return lead > 0 ? period : main;
  });
}
