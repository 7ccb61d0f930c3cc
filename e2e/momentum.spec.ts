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

for (const [layout, translation] of [
  ['columns', { x: -170, y: 0 }],
  ['rows', { x: 0, y: -170 }],
]) {
  test(`a fling in ${layout} continues to lanes whose segments are loaded`, async ({
    app,
  }) => {
    if (layout === 'rows') {
      await app.press('Switch layout to rows');
    }
    // Without momentum, `translation` moves the focus by at most 5 nights.
    await expect
      .poll(() => countNightsFlung(app, translation))
      .toBeGreaterThan(5);
    expect((await atRest(app)).core).toHaveLength(7);
  });
}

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
