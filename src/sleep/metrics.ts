import { MINUTE_MS } from './time';
import type { Night, Segment } from './types';

/** A longer gap ends a stretch of sleep, or parts two wake-ups. */
const JOIN_MS = MINUTE_MS;

type SegmentMetrics = Pick<
  Night,
  'minutes' | 'wakeUps' | 'longestStretchMin' | 'hasStages'
>;

/** Measures one night's trimmed segments, which are in time order. */
export function measureSegments(segments: readonly Segment[]): SegmentMetrics {
  const ms = { deep: 0, core: 0, rem: 0, awake: 0, unspecified: 0 };
  let wakeUps = 0;
  // These become wake-ups only if more sleep follows.
  let wakings = 0;
  let awakeUntil = -Infinity;
  let asleepUntil = -Infinity;
  let stretch = 0;
  let longest = 0;

  for (let i = 0; i < segments.length; i++) {
    const { start, end, stage } = segments[i];
    const length = end - start;
    ms[stage] += length;
    if (stage !== 'awake') {
      stretch = start - asleepUntil > JOIN_MS ? length : stretch + length;
      if (stretch > longest) {
        longest = stretch;
      }
      asleepUntil = end;
      wakeUps = wakings;
    } else if (longest > 0) {
      wakings += start - awakeUntil > JOIN_MS ? 1 : 0;
      awakeUntil = end;
      stretch = 0;
    }
  }

  return {
    minutes: {
      deep: ms.deep / MINUTE_MS,
      core: ms.core / MINUTE_MS,
      rem: ms.rem / MINUTE_MS,
      awake: ms.awake / MINUTE_MS,
      unspecified: ms.unspecified / MINUTE_MS,
    },
    wakeUps,
    longestStretchMin: longest / MINUTE_MS,
    hasStages: ms.deep + ms.core + ms.rem > 0,
  };
}
