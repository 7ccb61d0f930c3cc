import { DAY_MIN, MINUTE_MS, wallTime, windowStart } from '../../sleep/time';
import {
  type Night,
  type NightContents,
  type Segment,
  SEGMENT_STAGES,
  type Span,
} from '../../sleep/types';

/** Pairs of axis minutes, from and to, in time order. */
export type Runs = number[];

/** A night on the clock-time axis, in the plain numbers that a worklet draws. */
export interface LaneShape {
  /** For each of `SEGMENT_STAGES`. */
  stages: Runs[];
  inBed: Runs;
  /** The hour that was skipped or repeated. */
  clockChange: Runs;
  runsEarly: boolean;
  runsLate: boolean;
}

/** Minutes after 18:00. Both passes of a repeated hour share its slot. */
export function axisMinute(night: Night, instant: number): number {
  const { clock, day } = night;
  const { change } = clock;
  const repeated = change
    ? (clock.offsetMin - change.offsetMin) * MINUTE_MS
    : 0;
  const wall =
    change && Math.abs(instant - change.at) < repeated
      ? wallTime(clock, change.at) + (instant - change.at + repeated) / 2
      : wallTime(clock, instant);
  return (wall - windowStart(day)) / MINUTE_MS;
}

/** A span that crosses a skipped hour becomes two runs, one on each side. */
export function runsOf(night: Night, spans: readonly Span[]): Runs {
  const { change, offsetMin } = night.clock;
  const runs: Runs = [];
  for (const { start, end } of spans) {
    const from = axisMinute(night, start);
    const to = axisMinute(night, end);
    if (
      change &&
      change.offsetMin > offsetMin &&
      start < change.at &&
      end >= change.at
    ) {
      const resumes = axisMinute(night, change.at);
      runs.push(from, resumes - (change.offsetMin - offsetMin));
      if (to > resumes) {
        runs.push(resumes, to);
      }
    } else {
      runs.push(from, to);
    }
  }
  return runs;
}

const shapes = new WeakMap<object, { night: Night; shape: LaneShape }>();

/**
 * Until its contents have loaded, a night shows as the band of its main sleep.
 * The same input gives the same object, which crosses to the UI thread once.
 */
export function laneShape(night: Night, contents?: NightContents): LaneShape {
  const known = shapes.get(contents ?? night);
  if (known?.night === night) {
    return known.shape;
  }
  const segments = contents?.segments ?? [];
  const stages = SEGMENT_STAGES.map((stage) =>
    runsOf(
      night,
      segments.filter((segment) => segment.stage === stage),
    ),
  );
  const shape = {
    stages,
    inBed: runsOf(
      night,
      contents?.inBed ?? [{ start: night.bedtime, end: night.wakeTime }],
    ),
    clockChange: clockChangeOf(night),
    runsEarly: stages.some((runs) => runs[0] < 0),
    runsLate: stages.some((runs) => runs[runs.length - 1] > DAY_MIN),
  };
  shapes.set(contents ?? night, { night, shape });
  return shape;
}

function clockChangeOf({ clock, day }: Night): Runs {
  const { change } = clock;
  return change
    ? [clock.offsetMin, change.offsetMin]
        .map((offset) => (change.at - windowStart(day)) / MINUTE_MS + offset)
        .sort((a, b) => a - b)
    : [];
}

/**
 * The segment that a tap at `minute` means. One that is shorter than twice
 * `reach` answers over that length, ahead of the longer ones around it.
 */
export function segmentAt(
  night: Night,
  segments: readonly Segment[],
  minute: number,
  reach: number,
): Segment | undefined {
  let best: Segment | undefined;
  let nearest = 2 * reach;
  for (const segment of segments) {
    const runs = runsOf(night, [segment]);
    for (let i = 0; i < runs.length; i += 2) {
      const half = (runs[i + 1] - runs[i]) / 2;
      const fromMiddle = Math.abs(minute - runs[i] - half);
      const miss = Math.max(fromMiddle - half, 0);
      const distance = half < reach && fromMiddle < reach ? miss : reach + miss;
      if (distance < nearest) {
        best = segment;
        nearest = distance;
      }
    }
  }
  return best;
}
