import {
  lasting,
  lastNights,
  night,
  TODAY,
} from '../__tests__/support/samples';
import { expect, historyFile, startWith, test, text } from './support/test';

const dates = (app) =>
  app.rows.evaluateAll((rows) =>
    rows.map((row) => Number(row.dataset.testid.slice(-2))),
  );

test('each of the six sorts orders the rows', async ({ app }) => {
  await startWith(app, [
    ...night(TODAY, 'deep 23:00 01:00, awake 01:00 01:10, rem 01:10 01:40'),
    ...night(
      TODAY - 1,
      'core 23:00 03:00, awake 03:00 03:10, rem 03:10 04:00, awake 04:00 04:10, deep 04:10 05:00',
    ),
    ...night(TODAY - 2, 'rem 23:00 02:00'),
  ]);
  await expect(app.rows.nth(1)).toHaveText(
    /^Fri 9 Jan.*6 h 00Longest stretch 4 h 002 wake-ups$/,
  );
  for (const [sort, order] of Object.entries({
    'Visible total': [9, 8, 10],
    Deep: [10, 9, 8],
    REM: [8, 9, 10],
    'Longest stretch': [9, 8, 10],
    'Fewest wake-ups': [8, 10, 9],
    Date: [10, 9, 8],
  })) {
    await app.press(/^Sort/, sort);
    await expect.poll(() => dates(app)).toEqual(order);
  }
});

test('the last weekday and the last stage stay on', async ({ app }) => {
  await startWith(app, lastNights(1));
  await app.press('Deep', 'Core', 'REM', 'Awake');
  await app.press(
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
  );
  await expect(app.control('Awake')).toBeChecked();
  await expect(app.control('Sunday')).toBeChecked();
  await expect(text(app, 'No nights match these days')).toBeVisible();
  await app.press('Show every day');
  await expect(app.rows).toHaveCount(1);
});

test('a standout night has a star, and a night without sleep no bar', async ({
  app,
  page,
}) => {
  await startWith(
    app,
    lastNights(12, (day, age) =>
      lasting(day, age ? 'core' : 'inBed', age === 3 ? 500 : 450),
    ),
  );
  await expect(app.rows.first()).toContainText(
    'In bed 7 h 30, no sleep recorded',
  );
  await expect(app.rows.first().locator('svg')).toHaveCount(0);
  await expect(page.getByLabel('standout night')).toHaveAttribute(
    'data-testid',
    'night-2026-01-07',
  );
});

test('nights can be used while a slow import goes on', async ({
  app,
  page,
}) => {
  await app.setStore('slow');
  await app.press('Allow access');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(app.rows.first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d$/,
  );
  await app.openNight(app.rows.first());
  await expect(page.getByTestId('layer-core')).toHaveAttribute('d', /^M/);
});

for (const [behaviour, message] of [
  ['failing', 'Health could not be read.'],
  ['denied', 'Nightlanes is not allowed to read your sleep.'],
]) {
  test(`a store that is ${behaviour} leaves the cached nights usable`, async ({
    app,
    page,
  }) => {
    await startWith(app, 'month');
    await app.setStore(behaviour);
    await page.reload();
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(app.rows.first()).toBeInViewport();

    await app.changeStore('Add a night', false);
    await app.setStore('normal');
    await app.press('Retry');
    await expect(text(app, '31 nights')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
}

test('a sync error is shown even when no nights match the filter', async ({
  app,
  page,
}) => {
  await startWith(app, lastNights(1));
  await app.press('Saturday');
  await app.setStore('failing');
  await expect(page.getByRole('alert')).toHaveText('Health could not be read.');
});

test('hidden history is named, and arrives once it is shared', async ({
  app,
}) => {
  await app.setStore('limited');
  await app.importAll();
  await expect(text(app, 'Older nights are hidden')).toBeVisible();
  await app.setStore('normal');
  await expect(text(app, /^[67]\d\d nights$/)).toBeVisible();
  await expect(text(app, 'Older nights are hidden')).toHaveCount(0);
});

test('a night with too many samples is refused with a message', async ({
  app,
}) => {
  const flood = Array.from({ length: 10_000 }, () =>
    night(TODAY, 'core 23:00 06:00'),
  ).flat();
  await app.load(historyFile([...lastNights(5), ...flood]));
  await app.importAll();
  await expect(
    text(
      app,
      'The night of 10 January 2026 is left out: a night can hold at most 10,000 samples.',
    ),
  ).toBeVisible();
  await expect(app.rows).toHaveCount(4);
});

test('a returning user never sees Onboarding', async ({ app, page }) => {
  await app.importAll();
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.sawOnboarding ||=
        document.documentElement.textContent.includes('Nothing leaves');
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await expect(app.rows.first()).toBeVisible();
  expect(await page.evaluate(() => window.sawOnboarding)).toBe(false);
});

test('the first frame after Back reflects a toggle made on the Timeline', async ({
  app,
}) => {
  await startWith(app, night(TODAY, 'core 23:00 05:00, deep 05:00 06:00'));
  await app.openNight(app.rows.first());
  const controls = [
    await app.control('Core').elementHandle(),
    await app.control('Back').elementHandle(),
  ];
  // Both clicks happen in one task, so no deferred render can run between them.
  const rowText = await app.rows.first().evaluate(async (row, elements) => {
    for (const element of elements) {
      element.click();
      await Promise.resolve();
    }
    return row.checkVisibility() && row.textContent;
  }, controls);
  expect(rowText).toContain('1 h 00');
});
