import { placeOf } from '../utils/collections';
import { sum } from '../utils/math';
import { HOUR_MS, MINUTE_MS } from './time';
import type { Sample, Segment, SleepPeriod, Span } from './types';

/** A longer hole between samples is not time in bed. */
const LONGEST_HOLE_MS = 2 * HOUR_MS;

/** Joins spans, sorted by start, that overlap or lie `gap` or less apart. */
export function joinSpans(spans: readonly Span[], gap: number): Span[] {
  const joined: Span[] = [];
  for (let i = 0; i < spans.length;) {
    const { start } = spans[i];
    let end = start;
    for (; i < spans.length && spans[i].start - end <= gap; i++) {
      const next = spans[i].end;
      end = next > end ? next : end;
    }
    joined.push({ start, end });
  }
  return joined;
}

/** Divides one night at its long holes. Both lists are in time order. */
export function sleepPeriods(
  samples: readonly Sample[],
  segments: readonly Segment[],
): SleepPeriod[] {
  const beds = joinSpans(samples, LONGEST_HOLE_MS);
  return beds.map((bed) =>
    periodOf(
      bed,
      beds.length === 1
        ? segments
        : segments.filter((each) => isWithin(each, bed)),
    ),
  );
}

function periodOf(bed: Span, segments: readonly Segment[]): SleepPeriod {
  const sources: string[] = [];
  const given: number[] = [];
  let first: Span | undefined;
  let last: Segment | undefined;
  let source = 0;
  for (let i = 0; i < segments.length; i++) {
    const segment = segments[i];
    if (segment.stage !== 'awake') {
      if (segment.sourceId !== last?.sourceId) {
        source = placeOf(sources, segment.sourceId);
        given[source] ??= 0;
      }
      given[source] += segment.end - segment.start;
      first ??= segment;
      last = segment;
    }
  }
  return {
    start: (first ?? bed).start,
    end: (last ?? bed).end,
    asleepMin: sum(given) / MINUTE_MS,
    sourceId: sources[given.indexOf(Math.max(...given))] ?? null,
    bed,
  };
}

export function isWithin(inner: Span, outer: Span): boolean {
  return inner.start >= outer.start && inner.end <= outer.end;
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
