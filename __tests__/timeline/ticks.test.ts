import {
  computeRulerLayout,
  rulerFor,
  servesView,
  ticksIn,
} from '../../src/screens/Timeline/ticks';
import { DEFAULT_VIEWPORT, PLOT } from '../support/timelinePlot';

test.each([
  [1440, 120],
  [720, 60],
  [60, 5],
  [5, 1],
])('a span of %d min has a tick every %d min', (zoom, expectedStep) => {
  expect(ticksIn(PLOT, { zoom, offset: 0 }).step).toBe(expectedStep);
});

test('ticksIn excludes ticks outside the viewport', () => {
  expect(ticksIn(PLOT, { zoom: 5, offset: 300.5 })).toEqual({
    step: 1,
    first: 301,
    last: 305,
  });
});

test('rulerFor adds overscan ticks, but none before 18:00', () => {
  expect(rulerFor(PLOT, DEFAULT_VIEWPORT)).toEqual({
    step: 60,
    first: 0,
    last: 21,
  });
});

test.each([
  ['a short scroll', { zoom: 60, offset: 310 }, true],
  ['a scroll to its last tick', { zoom: 60, offset: 330 }, false],
  ['a scroll to its first tick', { zoom: 60, offset: 270 }, false],
  ['a zoom to another step', { zoom: 20, offset: 300 }, false],
])('servesView after %s (%j) is %s', (_, viewport, expected) => {
  const ruler = rulerFor(PLOT, { zoom: 60, offset: 300 });
  expect(servesView(ruler, PLOT, viewport)).toBe(expected);
});

test('computeRulerLayout clips halfway between ticks, never through a label', () => {
  // Ticks 4 to 15 are visible, at 100 pt to 760 pt. Tick 3 is hidden at 40 pt.
  const viewport = { zoom: 720, offset: 190 };
  expect(computeRulerLayout(PLOT, viewport)).toEqual({
    clipStart: 70,
    clipLength: 720,
    contentOffset: -210,
    contentLength: 1440,
  });
});
