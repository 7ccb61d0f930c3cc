import fc from 'fast-check';
import {
  laneEdge,
  layOutLanes,
  slotAt,
  timePosition,
} from '../../src/screens/Timeline/geometry';
import { DEFAULT_VIEWPORT, PLOT } from '../support/timelinePlot';

function createLayout(viewport, slotRange = { first: 0, last: 99 }) {
  return layOutLanes(PLOT, { ...DEFAULT_VIEWPORT, ...viewport }, slotRange);
}

function getLaneBounds(layout, slot) {
  return [slot, slot + 1].map((edge) => Math.round(laneEdge(layout, edge)));
}

test('timePosition maps the viewport onto the time axis', () => {
  const positions = [180, 900].map((minute) =>
    timePosition(PLOT, DEFAULT_VIEWPORT, minute),
  );
  expect(positions).toEqual([50, 770]);
});

test.each([
  ['centred', 50, [190, 360]],
  ['at the start for the newest night', 0, [40, 210]],
  ['at the end for the oldest night', 99, [340, 510]],
])('the focused lane is %s', (_, slot, expectedBounds) => {
  expect(getLaneBounds(createLayout({ slot }), slot)).toEqual(expectedBounds);
});

test('a single lane fills the lane axis', () => {
  const layout = createLayout({ slot: 50, lanes: 1 });
  expect(getLaneBounds(layout, 50)).toEqual([40, 510]);
});

test('a history with fewer nights than lanes is centred', () => {
  const layout = createLayout({ slot: 0 }, { first: 0, last: 0 });
  expect(getLaneBounds(layout, 0)).toEqual([190, 360]);
});

test.each([2, 3, 4, 5, 6, 7, 8, 9, 10, 11])(
  'the focused lane does not jump when a pinch crosses %d lanes',
  (laneCount) => {
    const below = createLayout({ slot: 50, lanes: laneCount - 1e-6 });
    const above = createLayout({ slot: 50, lanes: laneCount + 1e-6 });
    expect(laneEdge(above, 50)).toBeCloseTo(laneEdge(below, 50));
  },
);

test('slotAt inverts laneEdge at any fractional focus and lane count', () => {
  const viewports = fc.record({
    slot: fc.double({ min: 0, max: 99, noNaN: true }),
    lanes: fc.double({ min: 1, max: 12, noNaN: true }),
  });
  fc.assert(
    fc.property(viewports, fc.nat(99), (viewport, slot) => {
      const layout = createLayout(viewport);
      expect(slotAt(layout, laneEdge(layout, slot) + 1)).toBe(slot);
    }),
    { seed: 1 },
  );
});
