import { lastNights, night, TODAY } from '../__tests__/support/samples';
import { layoutFaults } from './support/layout';
import { expect, openDetail, startWith, test, text } from './support/test';

test('a source that is switched off stays off through a restart and a re-import', async ({
  app,
  page,
}) => {
  await startWith(app, [
    ...lastNights(40),
    ...lastNights(30, (day) => night(day, 'asleep 22:30 06:19', 'App')),
  ]);
  await expect(app.rows.first()).toContainText('7 h 49');
  await app.press('Settings');
  await expect(text(app, 'No stages · 30 nights')).toBeVisible();
  await app.press('App');
  await expect(app.control('Watch')).toBeDisabled();
  await app.press('Back');
  await expect(app.rows.first()).not.toContainText('7 h 49');

  await page.reload();
  await app.press('Settings', 'Re-import history', 'Re-import');
  await app.idle();
  await expect(app.control('App')).not.toBeChecked();
  await app.press('Back');
  await expect(app.rows.first()).toContainText('7 h 00');
});

test('a source that is moved up wins the nights it shares', async ({
  app,
  page,
}) => {
  await startWith(app, [
    ...lastNights(40),
    ...lastNights(30, (day) => night(day, 'rem 23:00 06:00', 'Ring')),
  ]);
  await openDetail(app);
  await expect(page.getByTestId('metric-core')).toContainText('Core420 min');
  await app.press('Back', 'Back', 'Settings', 'Move Ring up', 'Back');
  await openDetail(app);
  await expect(page.getByTestId('metric-rem')).toContainText('REM420 min');
  await expect(text(app, 'RingStages · 420 min used')).toBeVisible();
});

test('a re-import shows progress, and one that fails loses nothing', async ({
  app,
  page,
}) => {
  await startWith(app, [
    ...lastNights(200),
    ...night(TODAY, 'dozing 12:00 13:00'),
  ]);
  await app.changeStore('Add a night', false);
  await app.setStore('slow');
  await app.press('Settings', 'Re-import history', 'Re-import');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.setStore('failing');
  await expect(page.getByRole('alert')).toHaveText('Health could not be read.');
  await expect(text(app, 'History200 nights')).toBeVisible();
  await expect(text(app, 'Skipped samples1')).toBeVisible();

  await app.setStore('normal');
  await app.press('Retry');
  await expect(text(app, 'Dates25 Jun 2025 – 11 Jan 2026')).toBeVisible();
});

test('a source name stays plain text and breaks no layout', async ({
  app,
  page,
}) => {
  const names = ['<b>Bold</b> & <img src=x>', '😴'.repeat(80), 'W'.repeat(500)];
  await page.setViewportSize({ width: 320, height: 568 });
  await startWith(
    app,
    names.flatMap((name, i) =>
      lastNights(4, (day) => night(day - 4 * i, 'core 23:00 06:00', name)),
    ),
  );
  for (const screen of ['Settings', 'Patterns']) {
    await app.press(screen);
    await expect(text(app, names[0])).toBeVisible();
    expect(await layoutFaults(page)).toEqual([]);
    await app.press('Back');
  }
  await app.openNight(app.rows.nth(8));
  for (const button of ['Step through segments', 'Night detail']) {
    await app.press(button);
    await expect(text(app, /^W{60}…$/)).toBeVisible();
    expect(await layoutFaults(page)).toEqual([]);
  }
});
