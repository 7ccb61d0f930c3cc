import { lastNights } from '../__tests__/support/samples';
import { DAY_MS } from '../src/sleep/time';
import { expect, startWith, test } from './support/test';
import { atRest, tick } from './support/timeline';

// In a browser, Gesture Handler reports a velocity of 0 after a frame longer than
// 40 ms. These tests therefore retry a fling, and measure each attempt separately.

test.beforeEach(async ({ app }) => {
  await startWith(app, lastNights(300));
  await app.openNight(app.rows.nth(6));
  await app.press('Got it');
});

/** Returns the drawing once the momentum has ended. */
async function flingTimeline(app, translation) {
  const origin = await app.centreOf(app.timeline);
  await app.fingers.drag(origin, translation, { steps: 8 });
  return atRest(app);
}

async function readFocusedDay(app) {
  const [date] = (await app.timeline.getAttribute('aria-label')).split(',');
  const year = date.endsWith('January') ? 2026 : 2025;
  return Date.parse(`${date} ${year} UTC`) / DAY_MS;
}

async function countNightsFlung(app, translation) {
  const startDay = await readFocusedDay(app);
  await flingTimeline(app, translation);
  return startDay - (await readFocusedDay(app));
}

test('a fling along columns passes the 5 nights of its translation', async ({
  app,
}) => {
  await expect
    .poll(() => countNightsFlung(app, { x: -170, y: 0 }))
    .toBeGreaterThan(5);
});

test('a fling along rows passes the 3 nights of its translation', async ({
  app,
}) => {
  await app.press('Switch layout to rows');
  await expect
    .poll(() => countNightsFlung(app, { x: 0, y: -170 }))
    .toBeGreaterThan(5);
});

test('a fling along time passes the 80 pt of its translation', async ({
  app,
}) => {
  await expect(async () => {
    await app.press('Fit night');
    const before = await atRest(app);
    const after = await flingTimeline(app, { x: 0, y: -80 });
    const distance = tick(before, '06:00').y - tick(after, '06:00').y;
    expect(distance).toBeGreaterThan(100);
  }).toPass();
});

test('a fling ends on lanes whose segments are loaded', async ({ app }) => {
  const drawing = await flingTimeline(app, { x: -170, y: 0 });
  expect(drawing.core).toHaveLength(7);
});
