import {
  lasting,
  lastNights,
  night,
  TODAY,
} from '../__tests__/support/samples';
import { keyOf } from '../src/sleep/time';
import { LIGHT } from '../src/theme/palette';
import {
  expect,
  historyFile,
  openDetail,
  startWith,
  test,
  text,
} from './support/test';
import { atRest, flick, labels, pinch, showing } from './support/timeline';

const STAGED =
  'core 23:00 01:00, awake 01:00 01:10, deep 01:10 02:00, core 02:00 03:00, rem 03:00 06:00';
const staged = (count) => lastNights(count, (day) => night(day, STAGED));
const fills = (row) =>
  row
    .locator('rect')
    .evaluateAll((rects) => rects.map((rect) => rect.getAttribute('fill')));

test('1. Fresh install, import', async ({ app }) => {
  await startWith(app, staged(30));
  await expect(text(app, '30 nights')).toBeVisible();
  await expect
    .poll(() =>
      app.rows.evaluateAll((rows) => rows.map((row) => row.dataset.testid)),
    )
    .toEqual(
      Array.from({ length: 30 }, (_, age) => `night-${keyOf(TODAY - age)}`),
    );
});

test('2. Fresh install, no data', async ({ app }) => {
  await app.load(historyFile([]));
  await app.press('Allow access', 'Retry');
  await expect(
    text(
      app,
      'No sleep found. Access may be off, or no tracker has saved sleep yet.',
    ),
  ).toBeVisible();
  await expect(app.control('Retry')).toBeVisible();
  await expect(app.control('Open health settings')).toBeVisible();
});

test('3. Wake-ups and longest stretch', async ({ app, page }) => {
  await startWith(
    app,
    night(
      TODAY,
      'core 23:00 01:00, awake 01:00 01:10, deep 01:10 02:00, core 02:00 06:00',
    ),
  );
  await openDetail(app);
  await expect(page.getByTestId('metric-wakeUps')).toHaveText(/^Wake-ups1\D/);
  await expect(page.getByTestId('metric-longest')).toContainText('290 min');
});

test('4. Bars stretch when stages are hidden', async ({ app }) => {
  await startWith(app, [
    ...night(TODAY, STAGED),
    ...night(TODAY - 1, 'core 21:00 07:00, deep 07:00 08:00, rem 08:00 08:55'),
  ]);
  const shares = () =>
    app.rows.evaluateAll((rows) =>
      rows.map((row) =>
        Math.round(
          (100 * row.querySelector('svg').clientWidth) /
            row.firstChild.clientWidth,
        ),
      ),
    );
  await expect.poll(shares).toEqual([59, 100]);
  await app.press('Core', 'Awake');
  await expect.poll(shares).toEqual([100, 50]);
  await expect
    .poll(() => fills(app.rows.first()))
    .toEqual([LIGHT.stage.deep, LIGHT.stage.rem]);
});

test('5. Weekday filter in Timeline', async ({ app }) => {
  await startWith(app, staged(60));
  await app.openNight(app.rows.first());
  await app.press(
    'Zoom in',
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Sunday',
  );
  await showing(app, 'Saturday 10 January, 6 h from 00:00, 7 nights');
  const before = await atRest(app);

  const after = await flick(app, { x: -80 });
  await showing(app, 'Saturday 3 January, 6 h from 00:00, 7 nights');
  expect(after.ticks).toEqual(before.ticks);
  expect(labels(after.dates).slice(0, 3)).toEqual([
    'Sat 10',
    'Sat 3 Jan',
    'Sat 27',
  ]);
  expect(after.focus.midX).toBeCloseTo(after.dates[1].midX, 0);
});

test('6. Zoom to a short span', async ({ app }) => {
  await startWith(app, staged(30));
  await app.openNight(app.rows.nth(5));
  // Holding 03:00 between the fingers keeps the change from Core to REM in view.
  const { focus, rem } = await atRest(app);
  for (let i = 0; i < 3; i++) {
    await app.fingers.pinch({ x: focus.midX, y: rem[0].y }, 'y', [40, 360]);
    await atRest(app);
  }
  const picture = await pinch(app, 'y', [100, 200]);
  await showing(app, /^Monday 5 January, 5 min from 02:5\d, 7 nights$/);
  expect(labels(picture.ticks)).toEqual([
    '02:58',
    '02:59',
    '03:00',
    '03:01',
    '03:02',
  ]);
  expect(picture.rem.map(({ y }) => y)).toEqual(
    Array(7).fill(expect.closeTo(picture.ticks[2].midY, 0)),
  );
});

test('7. Comparison modes', async ({ app, page }) => {
  await startWith(
    app,
    lastNights(12, (day, age) =>
      lasting(day, 'deep', age > 0 && age <= 7 ? 60 : 90),
    ),
  );
  await openDetail(app);
  await app.press('7 d');
  const cell = page.getByTestId('compare-deep');
  for (const expected of ['+30 min', '+50%', '60 min', '+30 min']) {
    await expect(cell).toHaveText(expected);
    await cell.tap();
  }
});

test('8. Too few baseline nights', async ({ app, page }) => {
  await startWith(app, staged(3));
  await openDetail(app);
  await expect(page.getByTestId(/^compare-/)).toHaveText(
    Array(8).fill('Not enough nights'),
  );
});

test('9. Incremental sync', async ({ app, page }) => {
  await page.clock.setFixedTime('2026-01-10T12:00Z');
  await startWith(app, staged(200));
  await app.press('Settings');
  await expect(text(app, 'Today, 12:00')).toBeVisible();

  await app.changeStore('Add a night', false);
  await page.clock.setFixedTime('2026-01-11T09:30Z');
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    window.anchors = [];
    Worker.prototype.postMessage = function (message) {
      if (message.path[0] === 'readPage') {
        window.anchors.push(message.argumentList.at(-1).value);
      }
      postMessage.call(this, message);
    };
  });
  await page.reload();
  await expect(app.rows.first()).toHaveAttribute(
    'data-testid',
    'night-2026-01-11',
  );
  await app.press('Settings');
  await expect(text(app, 'Today, 09:30')).toBeVisible();
  expect(await page.evaluate(() => window.anchors)).toEqual([
    expect.any(String),
  ]);
});

test('10. Deleted samples', async ({ app, page }) => {
  await startWith(app, staged(30));
  await app.changeStore('Delete the newest night', false);
  await expect(page.getByTestId('night-2026-01-10')).toBeVisible();
  await page.reload();
  await expect(text(app, '29 nights')).toBeVisible();
  await expect(page.getByTestId('night-2026-01-10')).toHaveCount(0);
});

test('11. Plain asleep records only', async ({ app, page }) => {
  await startWith(app, night(TODAY, 'asleep 23:00 02:00, asleep 02:00 06:00'));
  expect(await fills(app.rows.first())).toEqual([LIGHT.stage.unspecified]);
  await openDetail(app);
  await expect(text(app, 'No stage data')).toBeVisible();
  await expect(page.getByTestId('metric-deep')).toHaveText('Deep——');
  await expect(page.getByTestId('metric-unspecified')).toContainText('420 min');
});

test('12. Settings persist', async ({ app, page }) => {
  const chosen = async (...states) => {
    for (const [name, checked] of states) {
      await expect(app.control(name)).toBeChecked({ checked });
    }
  };
  await startWith(app, staged(30));
  await app.press(
    'Monday',
    'Awake',
    /^Sort/,
    'Longest stretch',
    'Settings',
    '1 y',
    'Percent',
    'Dark',
    'Back',
  );
  await page.reload();
  await chosen(['Monday', false], ['Awake', false]);
  await expect(app.control('Sort: Longest stretch')).toBeVisible();
  await app.press('Settings');
  await chosen(['1 y', true], ['Percent', true]);

  await app.press('Reset filters');
  await chosen(['30 d', true], ['Difference', true], ['Dark', true]);
  await app.press('Back');
  await chosen(['Monday', true], ['Awake', true]);
  await expect(app.control('Sort: Date')).toBeVisible();
});
