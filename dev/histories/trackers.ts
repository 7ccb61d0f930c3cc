import { MINUTE_MS } from '../../src/sleep/time';
import type { SourceSample, SourceStage, Span } from '../../src/sleep/types';
import type { Dice } from './Dice';

export interface Tracker {
  sourceId: string;
  sourceName: string;
  /** How likely it is to see a short waking within a stage. */
  restlessness: number;
}

export const PHONE: Tracker = {
  sourceId: 'com.example.phone',
  sourceName: 'Phone',
  restlessness: 0,
};
export const WATCH: Tracker = {
  sourceId: 'com.example.watch',
  sourceName: 'Watch',
  restlessness: 0.27,
};
export const RING: Tracker = {
  sourceId: 'com.example.ring',
  sourceName: 'Ring',
  restlessness: 0.66,
};

const EPOCH_MS = 30_000;
const SLEEP_STAGES = ['core', 'deep', 'rem'] as const;

export interface Piece extends Span {
  stage: SourceStage;
}

export function recorded(
  dice: Dice,
  tracker: Tracker,
  pieces: readonly Piece[],
  timeZone?: string,
): SourceSample[] {
  const { sourceId, sourceName } = tracker;
  return pieces.map(({ start, end, stage }) => ({
    id: dice.uuid(),
    start,
    end,
    stage,
    sourceId,
    sourceName,
    timeZone,
  }));
}

/** Cycles of about 90 minutes, with Deep early in the night and REM late. */
export function sleepCycles(
  dice: Dice,
  tracker: Tracker,
  sleep: Span,
): Piece[] {
  const pieces: Piece[] = [];
  let now = sleep.start;
  const add = (stage: SourceStage, minutes: number): void => {
    const epochs = Math.ceil(
      Math.min(minutes * MINUTE_MS, sleep.end - now) / EPOCH_MS,
    );
    if (epochs > 0) {
      pieces.push({ start: now, end: now + epochs * EPOCH_MS, stage });
      now += epochs * EPOCH_MS;
    }
  };
  const sleepFor = (stage: SourceStage, minutes: number): void => {
    const share = dice.chance(tracker.restlessness)
      ? dice.between(0.2, 0.9)
      : 1;
    add(stage, minutes * share);
    if (share < 1) {
      add(
        'awake',
        dice.chance(0.12) ? dice.between(4, 16) : dice.between(0.2, 2.5),
      );
      add('core', minutes * (1 - share));
    }
  };
  for (let cycle = 0; now < sleep.end; cycle++) {
    sleepFor('core', dice.around(22 + cycle * 4, 14));
    sleepFor('deep', dice.around(38 - cycle * 11, 16));
    sleepFor('core', dice.around(24, 14));
    sleepFor('rem', dice.around(11 + cycle * 6, 10));
  }
  return pieces;
}

/** Cuts each piece into `count`, half of which get a stage of their own. */
export function shredded(
  dice: Dice,
  pieces: readonly Piece[],
  count: number,
): Piece[] {
  return pieces.flatMap(({ start, end, stage }) => {
    const at = (index: number): number =>
      Math.round(start + ((end - start) * index) / count);
    return Array.from({ length: count }, (_, index) => ({
      start: at(index),
      end: at(index + 1),
      stage:
        index % 2 === 0 || stage === 'inBed'
          ? stage
          : SLEEP_STAGES[Math.floor(dice.between(0, 3))],
    }));
  });
}
