import { DAY_MIN } from '../../sleep/time';
import { type Plot, timePosition } from './geometry';
import type { Viewport } from './viewport';

const STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720];
/** Ticks that are kept ready beyond each end of the view. */
const SPARE = 6;

/** The ticks numbered `first` to `last`, at every `step` minutes from 18:00. */
export interface Ruler {
  step: number;
  first: number;
  last: number;
}

function getVisibleTicks({ zoom, offset }: Viewport, step: number): Ruler {
  'worklet';
  return {
    step,
    first: Math.ceil(offset / step),
    last: Math.floor((offset + zoom) / step),
  };
}

/** The ticks in view, at the finest step that leaves room for their labels. */
export function ticksIn(plot: Plot, view: Viewport): Ruler {
  'worklet';
  const least = (plot.tickRoom / plot.timeLength) * view.zoom;
  const step = STEPS.find((minutes) => minutes >= least) ?? DAY_MIN;
  return getVisibleTicks(view, step);
}

export function rulerFor(plot: Plot, view: Viewport): Ruler {
  'worklet';
  const { step, first, last } = ticksIn(plot, view);
  return {
    step,
    first: Math.max(first - SPARE, 0),
    last: Math.min(last + SPARE, DAY_MIN / step),
  };
}

/** False a little before the view reaches the ruler's end, so none is ever missing. */
export function servesView(ruler: Ruler, plot: Plot, view: Viewport): boolean {
  'worklet';
  const wanted = rulerFor(plot, view);
  return (
    wanted.step === ruler.step &&
    ruler.first - wanted.first < (wanted.first === 0 ? 1 : SPARE) &&
    wanted.last - ruler.last <
      (wanted.last * wanted.step === DAY_MIN ? 1 : SPARE)
  );
}

/** In points along the time axis. */
interface RulerLayout {
  tickSpacing: number;
  /** The visible ticks, plus half of `tickSpacing` at each end. */
  clipStart: number;
  clipLength: number;
  /** The position of tick `ruler.first`, relative to `clipStart`. */
  contentOffset: number;
}

export function computeRulerLayout(
  plot: Plot,
  view: Viewport,
  ruler: Ruler,
): RulerLayout {
  'worklet';
  const { step } = ruler;
  const { first, last } = getVisibleTicks(view, step);
  const tickSpacing = (step / view.zoom) * plot.timeLength;
  return {
    tickSpacing,
    clipStart: timePosition(plot, view, first * step) - tickSpacing / 2,
    clipLength: (last - first + 1) * tickSpacing,
    contentOffset: (ruler.first - first + 0.5) * tickSpacing,
  };
}
