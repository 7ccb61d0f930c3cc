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

/** The ticks in view, at the finest step that leaves room for their labels. */
export function ticksIn(plot: Plot, view: Viewport): Ruler {
  'worklet';
  const least = (plot.tickRoom / plot.timeLength) * view.zoom;
  const step = STEPS.find((minutes) => minutes >= least) ?? DAY_MIN;
  return {
    step,
    first: Math.ceil(view.offset / step),
    last: Math.floor((view.offset + view.zoom) / step),
  };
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
  /** The visible ticks, plus half of the tick spacing at each end. */
  clipStart: number;
  clipLength: number;
  /** The whole 24 hours. `contentOffset` is relative to `clipStart`. */
  contentOffset: number;
  contentLength: number;
}

export function computeRulerLayout(plot: Plot, view: Viewport): RulerLayout {
  'worklet';
  const { step, first, last } = ticksIn(plot, view);
  const pointsPerMinute = plot.timeLength / view.zoom;
  const clipStart = timePosition(plot, view, (first - 0.5) * step);
  return {
    clipStart,
    clipLength: (last - first + 1) * step * pointsPerMinute,
    contentOffset: timePosition(plot, view, 0) - clipStart,
    contentLength: DAY_MIN * pointsPerMinute,
  };
}
