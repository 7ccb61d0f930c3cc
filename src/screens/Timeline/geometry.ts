import { clamp } from '../../utils/math';
import type { SlotRange, Viewport } from './viewport';

// One geometry serves both layouts. It speaks of a time axis and a lane axis,
// and only `turned` knows which of them runs across the screen.

export interface Plot {
  /** True when time runs across the screen. */
  rows: boolean;
  /** The dates stand before `timeStart`, and the times before `laneStart`. */
  timeStart: number;
  timeLength: number;
  laneStart: number;
  laneLength: number;
  /** The least room that a time label needs. */
  tickRoom: number;
}

export interface LaneLayout {
  /** The width of a lane without focus, and what the focus adds. */
  unit: number;
  extra: number;
  focus: number;
  /** Where slot 0 would begin, were no lane wide. */
  origin: number;
}

const FOCUS_WEIGHT = 3.4;

export function plotFor(
  size: { width: number; height: number },
  rows: boolean,
  uses24Hours: boolean,
): Plot {
  const timeLabel = uses24Hours ? 44 : 62;
  const [timeEnd, laneEnd] = rows
    ? [size.width - timeLabel / 2, size.height - 6]
    : [size.height - 12, size.width - 6];
  const [timeStart, laneStart] = rows ? [58, 26] : [50, timeLabel];
  return {
    rows,
    timeStart,
    timeLength: Math.max(timeEnd - timeStart, 1),
    laneStart,
    laneLength: Math.max(laneEnd - laneStart, 1),
    tickRoom: rows ? timeLabel - 4 : 32,
  };
}

/** Turns [time, lane] into [x, y], and back. */
export function turned(plot: Plot, a: number, b: number): [number, number] {
  'worklet';
  return plot.rows ? [a, b] : [b, a];
}

export function timePosition(
  plot: Plot,
  view: Viewport,
  minute: number,
): number {
  'worklet';
  return (
    plot.timeStart + ((minute - view.offset) / view.zoom) * plot.timeLength
  );
}

/** How far along the time axis a position lies, from 0 to 1. */
export function timeShare(plot: Plot, position: number): number {
  'worklet';
  return (position - plot.timeStart) / plot.timeLength;
}

/** The focus stays mid-screen, except near either end of the history. */
export function layOutLanes(
  plot: Plot,
  view: Pick<Viewport, 'slot' | 'lanes'>,
  slots: SlotRange,
): LaneLayout {
  'worklet';
  const { lanes } = view;
  const weight = Math.min(lanes, FOCUS_WEIGHT);
  const unit = plot.laneLength / (lanes - 1 + weight);
  const focus = clamp(view.slot, slots.first, slots.last);
  // Whole lanes before the focus at rest, and no jump between two counts.
  const before =
    Math.floor((lanes - 1) / 2) + Math.max(((lanes - 1) % 2) - 1, 0);
  const spare = lanes - (slots.last - slots.first + 1);
  const firstShown =
    spare > 0
      ? slots.first - spare / 2
      : clamp(focus - before, slots.first, slots.first - spare);
  const overshoot = (view.slot - focus) * clamp(unit, 60, 160);
  return {
    unit,
    extra: unit * (weight - 1),
    focus,
    origin: plot.laneStart - firstShown * unit - overshoot,
  };
}

/** Where a lane begins. It ends where the next begins. */
export function laneEdge(layout: LaneLayout, slot: number): number {
  'worklet';
  const { origin, unit, extra, focus } = layout;
  return origin + slot * unit + extra * clamp(slot - focus, 0, 1);
}

export function slotAt(layout: LaneLayout, position: number): number {
  'worklet';
  let slot = Math.floor((position - layout.origin) / layout.unit);
  while (laneEdge(layout, slot) > position) {
    slot--;
  }
  return slot;
}
