import { DAY_MIN } from '../../sleep/time';
import { SEGMENT_STAGES, type SegmentStage } from '../../sleep/types';
import { clamp } from '../../utils/math';
import {
  laneEdge,
  layOutLanes,
  type Plot,
  slotAt,
  timePosition,
  turned,
} from './geometry';
import type { LaneShape, Runs } from './laneShape';
import { ticksIn } from './ticks';
import type { SlotRange, Viewport } from './viewport';

/** The lanes near the view. */
export interface Scene {
  slots: SlotRange;
  /** The slot of the first shape. */
  from: number;
  shapes: LaneShape[];
  selected: { slot: number; runs: Runs } | null;
}

export type Layer =
  | SegmentStage
  | 'grid'
  | 'focus'
  | 'inBed'
  | 'clockChange'
  | 'overflow'
  | 'selected';

/** How much of the focused lane a stage takes, so colour is not the only cue. */
const STAGE_WIDTH: Record<SegmentStage, number> = {
  deep: 0.36,
  unspecified: 0.48,
  core: 0.6,
  rem: 0.8,
  awake: 1,
};
/** Keeps a 30-second wake-up in sight at 24 h. */
const THINNEST = 1.2;
/** Paths are in whole units, which are far quicker to write and read than decimals. */
export const UNITS_PER_POINT = 6;
const CORNER = 7;
const ARROW = 6;

function units(value: number): number {
  'worklet';
  return Math.round(value * UNITS_PER_POINT);
}

function point(plot: Plot, time: number, lane: number): string {
  'worklet';
  return turned(plot, units(time), units(lane)).join(' ');
}

/** A rectangle for each run, between two lane positions and cut to the plot. */
function bars(
  plot: Plot,
  view: Viewport,
  runs: Runs,
  near: number,
  far: number,
): string {
  'worklet';
  const a = units(Math.max(near, plot.laneStart));
  const b = units(Math.min(far, plot.laneStart + plot.laneLength));
  const { offset } = view;
  const end = offset + view.zoom;
  const scale = plot.timeLength / view.zoom;
  let path = '';
  for (let i = 0; b > a && i < runs.length && runs[i] < end; i += 2) {
    if (runs[i + 1] > offset) {
      const start = (Math.max(runs[i], offset) - offset) * scale;
      const stop = (Math.min(runs[i + 1], end) - offset) * scale;
      const from = units(plot.timeStart + start);
      const to = units(plot.timeStart + Math.max(stop, start + THINNEST));
      path += plot.rows
        ? `M${from} ${a}H${to}V${b}H${from}z`
        : `M${a} ${from}H${b}V${to}H${a}z`;
    }
  }
  return path;
}

function gridLines(plot: Plot, view: Viewport): string {
  'worklet';
  const across = `l${point(plot, 0, plot.laneLength)}`;
  const { step, first, last } = ticksIn(plot, view);
  let path = '';
  for (let tick = first; tick <= last; tick++) {
    const at = timePosition(plot, view, tick * step);
    path += `M${point(plot, at, plot.laneStart)}${across}`;
  }
  return path;
}

/** A rounded frame around a lane and its date. */
function frame(plot: Plot, near: number, breadth: number): string {
  'worklet';
  const [x, y] = turned(plot, 4, near + 1);
  const [w, h] = turned(
    plot,
    plot.timeStart + plot.timeLength + 2,
    breadth - 2,
  ).map((side) => units(side - 2 * CORNER));
  const r = units(CORNER);
  const arc = `a${r} ${r} 0 0 1`;
  return `M${units(x) + r} ${units(y)}h${w}${arc} ${r} ${r}v${h}${arc} ${-r} ${r}h${-w}${arc} ${-r} ${-r}v${-h}${arc} ${r} ${-r}z`;
}

/** An arrowhead past an end of the axis, where sleep goes on beyond 18:00. */
function arrow(
  plot: Plot,
  view: Viewport,
  minute: number,
  lane: number,
): string {
  'worklet';
  const at = timePosition(plot, view, minute);
  const inView =
    Math.abs(at - clamp(at, plot.timeStart, plot.timeStart + plot.timeLength)) <
      1 && lane > plot.laneStart;
  const tip = at + (minute === 0 ? -ARROW : ARROW);
  return inView
    ? `M${point(plot, at, lane - ARROW)}L${point(plot, tip, lane)}L${point(plot, at, lane + ARROW)}z`
    : '';
}

/** One SVG path for each layer, in screen space. */
export function draw(
  plot: Plot,
  view: Viewport,
  scene: Scene,
): Record<Layer, string> {
  'worklet';
  const layout = layOutLanes(plot, view, scene.slots);
  const { origin, unit, extra, focus } = layout;
  const paths: Record<Layer, string> = {
    grid: gridLines(plot, view),
    focus: frame(plot, origin + focus * unit, unit + extra),
    inBed: '',
    deep: '',
    core: '',
    rem: '',
    unspecified: '',
    awake: '',
    clockChange: '',
    overflow: '',
    selected: '',
  };
  const last = slotAt(layout, plot.laneStart + plot.laneLength);
  for (let slot = slotAt(layout, plot.laneStart); slot <= last; slot++) {
    const shape = scene.shapes[slot - scene.from];
    if (!shape) {
      continue;
    }
    const focused = Math.max(1 - Math.abs(slot - focus), 0);
    const gap = Math.min(unit * 0.14, 6) * (1 - focused) + 7 * focused;
    const near = laneEdge(layout, slot) + gap;
    const far = laneEdge(layout, slot + 1) - gap;
    for (let i = 0; i < SEGMENT_STAGES.length; i++) {
      const stage = SEGMENT_STAGES[i];
      const cut = (far - near) * focused * (1 - STAGE_WIDTH[stage]);
      // Columns grow from the left and rows from below, as a hypnogram does.
      paths[stage] += plot.rows
        ? bars(plot, view, shape.stages[i], near + cut, far)
        : bars(plot, view, shape.stages[i], near, far - cut);
    }
    const rim = gap / 2;
    paths.inBed += bars(plot, view, shape.inBed, near - rim, far + rim);
    paths.clockChange += bars(
      plot,
      view,
      shape.clockChange,
      near - rim,
      far + rim,
    );
    if (slot === scene.selected?.slot) {
      paths.selected = bars(
        plot,
        view,
        scene.selected.runs,
        near - rim,
        far + rim,
      );
    }
    if (shape.runsEarly) {
      paths.overflow += arrow(plot, view, 0, (near + far) / 2);
    }
    if (shape.runsLate) {
      paths.overflow += arrow(plot, view, DAY_MIN, (near + far) / 2);
    }
  }
  return paths;
}
