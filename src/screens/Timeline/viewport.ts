import { MAX_LANES, MIN_ZOOM_MIN } from '../../services/storage/settingsFormat';
import { DAY_MIN } from '../../sleep/time';
import { clamp } from '../../utils/math';

/** What the Timeline shows. Mid-gesture, every field can be fractional. */
export type Viewport = {
  /** The focused slot. */
  slot: number;
  lanes: number;
  /** The minutes in view, and the first of them, counted from 18:00. */
  zoom: number;
  offset: number;
};

/** The slots of the newest and the oldest night. */
export interface SlotRange {
  first: number;
  last: number;
}

const FLICK_MS = 300;
const FLICK_POINTS = 120;
/** How far past either end a pull can reach, in lanes. */
const MAX_STRETCH = 0.8;
const FIT_MARGIN = 0.05;

export function scrolledTo(view: Viewport, offset: number): Viewport {
  'worklet';
  return { ...view, offset: clamp(offset, 0, DAY_MIN - view.zoom) };
}

/** Zooms so that `minute` lies `share` of the way along the axis. */
export function zoomedAround(
  view: Viewport,
  wanted: number,
  minute: number,
  share: number,
): Viewport {
  'worklet';
  const zoom = clamp(wanted, MIN_ZOOM_MIN, DAY_MIN);
  return scrolledTo({ ...view, zoom }, minute - zoom * share);
}

export function withLanes(view: Viewport, lanes: number): Viewport {
  'worklet';
  return { ...view, lanes: clamp(lanes, 1, MAX_LANES) };
}

/** The nearest view that can stay: on a night, with whole lanes. */
export function atRest(view: Viewport, slots: SlotRange): Viewport {
  'worklet';
  return {
    ...view,
    slot: clamp(Math.round(view.slot), slots.first, slots.last),
    lanes: Math.round(view.lanes),
  };
}

/** Past either end, the lanes give less and less. */
export function stretched(slot: number, slots: SlotRange): number {
  'worklet';
  const inside = clamp(slot, slots.first, slots.last);
  const pull = slot - inside;
  return inside + (MAX_STRETCH * pull) / (Math.abs(pull) + 1.5);
}

export function isFlick(elapsedMs: number, distance: number): boolean {
  'worklet';
  return elapsedMs < FLICK_MS && Math.abs(distance) < FLICK_POINTS;
}

export function zoomedBy(view: Viewport, factor: number): Viewport {
  return zoomedAround(
    view,
    view.zoom / factor,
    view.offset + view.zoom / 2,
    0.5,
  );
}

export function fittedTo(view: Viewport, from: number, to: number): Viewport {
  const zoom = Math.round((to - from) * (1 + 2 * FIT_MARGIN));
  return zoomedAround(view, zoom, (from + to) / 2, 0.5);
}

export function shows(view: Viewport, from: number, to: number): boolean {
  return from < view.offset + view.zoom && to > view.offset;
}

/** Scrolls only if it must to show the minute. */
export function revealing(view: Viewport, minute: number): Viewport {
  return shows(view, minute, minute)
    ? view
    : scrolledTo(view, minute - view.zoom / 2);
}
