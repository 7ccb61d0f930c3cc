import {
  at,
  dayOf,
  lastNights,
  night,
  TODAY,
} from '../__tests__/support/samples';
import { expect, startWith, test, text } from './support/test';
import {
  atRest,
  dragAndHold,
  flick,
  labels,
  showing,
  tick,
} from './support/timeline';

async function openAt(app, index, history = lastNights(60), zone?) {
  await startWith(app, history, zone);
  await app.openNight(app.rows.nth(index));
  await app.press('Got it');
  return atRest(app);
}

test('a mouse reaches every view, and the view survives a restart', async ({
  app,
  page,
}) => {
  const { focus } = await openAt(app, 6);
  await app.press(
    'Fit night',
    'More lanes',
    'More lanes',
    'Fewer lanes',
    /^Previous night/,
  );
  await showing(app, /^Saturday 3 January, 7 h 4\d from 22:39, 8 nights$/);
  await app.press('Zoom out', 'Zoom out', 'Zoom in');
  await atRest(app);
  await page.mouse.move(focus.midX, focus.y + 100);
  await page.mouse.down();
  await page.mouse.move(focus.midX, focus.y + 450, { steps: 10 });
  await page.mouse.up();
  await app.press('Switch layout to rows', 'Back');

  await page.reload();
  await app.openNight(app.rows.first());
  await showing(app, 'Saturday 10 January, 12 h from 18:00, 8 nights');
  await expect(app.control('Switch layout to columns')).toBeVisible();
  await expect(app.control('Got it')).toHaveCount(0);
});

test('the oldest end bounces', async ({ app }) => {
  const end = await openAt(app, 7, lastNights(8));
  expect((await dragAndHold(app, { x: -150 })).focus.x).toBeLessThan(
    end.focus.x - 10,
  );
  expect(await flick(app, { x: -80 })).toEqual(end);
});

test('a night with no sleep in the saved view is fitted', async ({ app }) => {
  await startWith(app, night(TODAY, 'core 10:00 15:00'));
  await app.openNight(app.rows.first());
  await showing(app, /5 h 30 from 09:45/);
});

test('the automatic fit does not dismiss the gesture hint', async ({ app }) => {
  await startWith(app, night(TODAY, 'core 10:00 15:00'));
  await app.openNight(app.rows.first());
  await showing(app, /from 09:45/);
  await expect(app.control('Got it')).toBeVisible();
});

test('a gesture dismisses the gesture hint', async ({ app }) => {
  await startWith(app, lastNights(3));
  await app.openNight(app.rows.first());
  await flick(app, { x: -80 });
  await expect(app.control('Got it')).toHaveCount(0);
});

test('a sync that adds or deletes nights does not move the view', async ({
  app,
}) => {
  const before = await openAt(app, 6);
  for (const change of [
    'Add a night',
    'Delete the newest night',
    'Delete the newest night',
  ]) {
    await app.changeStore(change);
    expect(await atRest(app)).toEqual(before);
  }
  await app.press('Back');
  await expect(text(app, '59 nights')).toBeVisible();
});

test('filters are the list’s own, and the focus moves to the nearest match', async ({
  app,
}) => {
  await openAt(app, 6);
  await app.press('Monday', 'Sunday', 'Core');
  await showing(app, /^Saturday 3 January/);
  const picture = await atRest(app);
  expect(labels(picture.dates)).toEqual([
    'Thu 8',
    'Wed 7',
    'Tue 6',
    'Sat 3 Jan',
    'Fri 2',
    'Thu 1',
    'Wed 31',
  ]);
  expect(picture.core).toEqual([]);
  await app.press('Back');
  await expect(app.control('Sunday')).not.toBeChecked();
});

test('segments can be stepped through without gestures', async ({
  app,
  page,
}) => {
  await openAt(
    app,
    0,
    night(TODAY, 'core 23:00 01:00, rem 01:00 01:26, asleep 15:00 15:30'),
  );
  const card = page.getByTestId('segment');
  await app.press('Step through segments', 'Later segment');
  await expect(card).toHaveText('REM · 26 min01:00 – 01:26Watch');
  await app.press('Later segment');
  await expect(card).toContainText('Plain asleep · 30 min');
  expect((await atRest(app)).selected).toHaveLength(1);
  await expect(app.control('Later segment')).toBeDisabled();
});

test('the new lane widens over several frames, or at once with reduced motion', async ({
  app,
  page,
}) => {
  const shapesOnTheWay = async () => {
    await page.getByTestId('layer-core').evaluate((path) => {
      window.shapes = new Set();
      new MutationObserver(() =>
        window.shapes.add(path.getAttribute('d')),
      ).observe(path, { attributes: true });
    });
    await app.press(/^Previous night/);
    await atRest(app);
    return page.evaluate(() => window.shapes.size);
  };
  await openAt(app, 0);
  expect(await shapesOnTheWay()).toBeGreaterThan(2);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await app.openNight(app.rows.first());
  await atRest(app);
  expect(await shapesOnTheWay()).toBe(1);
});

test('a skipped hour is blank', async ({ app }) => {
  const picture = await openAt(
    app,
    0,
    night(dayOf('2026-03-08'), 'core 04:00 11:00'),
    'America/New_York',
  );
  expect(picture.core.flatMap(({ y, height }) => [y, y + height])).toEqual(
    ['23:00', '02:00', '03:00', '07:00'].map((label) =>
      expect.closeTo(tick(picture, label).midY, 0),
    ),
  );
  await expect(text(app, 'Clocks went forward 1 h')).toBeVisible();
});

test('both passes of a repeated hour share its slot, and a tap gives true times', async ({
  app,
  page,
}) => {
  const history = night(
    dayOf('2025-11-02'),
    'core 03:00 05:00, deep 05:00 06:00, rem 06:00 07:00',
  );
  const picture = await openAt(app, 0, history, 'America/New_York');
  const half = expect.closeTo(
    (tick(picture, '02:00').y - tick(picture, '01:00').y) / 2,
    0,
  );
  expect([picture.deep[0].height, picture.rem[0].height]).toEqual([half, half]);
  await page.touchscreen.tap(picture.deep[0].midX, picture.deep[0].midY);
  await expect(page.getByTestId('segment')).toContainText(
    'Deep · 1 h 0001:00 (first time) – 01:00 (second time)',
  );
});

test('sleep that runs past 18:00 is clipped and marked', async ({ app }) => {
  await openAt(
    app,
    0,
    night(TODAY, 'core 08:00 08:00', 'Watch', { end: at(TODAY + 1, '20:00') }),
  );
  await app.press('Zoom out');
  const { core, ticks, overflow } = await atRest(app);
  expect(core[0].y + core[0].height).toBeCloseTo(ticks.at(-1).midY, 0);
  expect(overflow).not.toBe('');
});
