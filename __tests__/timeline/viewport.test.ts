import {
  atRest,
  fittedTo,
  isFlick,
  revealing,
  scrolledTo,
  stretched,
  withLanes,
  zoomedAround,
  zoomedBy,
} from '../../src/screens/Timeline/viewport';

const VIEWPORT = { slot: 3, lanes: 7, zoom: 720, offset: 180 };
const SLOT_RANGE = { first: 0, last: 9 };

test.each([
  [-50, 0],
  [300, 300],
  [900, 720],
])('scrolledTo clamps offset %d to %d', (offset, expected) => {
  expect(scrolledTo(VIEWPORT, offset).offset).toBe(expected);
});

test('zoomedAround keeps the focal minute at its position on the axis', () => {
  // Minute 360 is a quarter of the way along both 180..900 and 330..450.
  expect(zoomedAround(VIEWPORT, 120, 360, 0.25)).toEqual({
    ...VIEWPORT,
    zoom: 120,
    offset: 330,
  });
});

test.each([
  [2, { zoom: 360, offset: 360 }],
  [1000, { zoom: 5, offset: 537.5 }],
  [0.1, { zoom: 1440, offset: 0 }],
])('zoomedBy factor %d gives %j', (factor, expected) => {
  expect(zoomedBy(VIEWPORT, factor)).toMatchObject(expected);
});

test.each([
  [0.2, 1],
  [4.5, 4.5],
  [40, 12],
])('withLanes clamps %d lanes to %d', (laneCount, expected) => {
  expect(withLanes(VIEWPORT, laneCount).lanes).toBe(expected);
});

test.each([
  [-0.7, 0],
  [4.6, 5],
  [30, 9],
])('atRest snaps slot %d to %d', (slot, expected) => {
  expect(atRest({ ...VIEWPORT, slot }, SLOT_RANGE).slot).toBe(expected);
});

test('atRest rounds the lane count', () => {
  expect(atRest({ ...VIEWPORT, lanes: 4.4 }, SLOT_RANGE).lanes).toBe(4);
});

test.each([
  [4.5, 4.5],
  [-1.5, -0.4],
  [10.5, 9.4],
  [1e6, 9.8],
])('stretched damps overscroll: slot %d gives %d', (slot, expected) => {
  expect(stretched(slot, SLOT_RANGE)).toBeCloseTo(expected);
});

test.each([
  [299, -119, true],
  [300, 50, false],
  [100, -120, false],
])('isFlick(%d ms, %d pt) is %s', (elapsedMs, distance, expected) => {
  expect(isFlick(elapsedMs, distance)).toBe(expected);
});

test('fittedTo adds a 5% margin at each end', () => {
  expect(fittedTo(VIEWPORT, 300, 800)).toMatchObject({
    zoom: 550,
    offset: 275,
  });
});

test('revealing does not scroll to a visible minute', () => {
  expect(revealing(VIEWPORT, 200)).toBe(VIEWPORT);
});

test('revealing centres a minute outside the viewport', () => {
  expect(revealing(VIEWPORT, 1000).offset).toBe(640);
});
