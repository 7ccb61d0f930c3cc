import { lastNights, night, TODAY } from '../__tests__/support/samples';
import { expect, openDetail, startWith, test, text } from './support/test';
import { atRest, labels, showing } from './support/timeline';

test('a night explains its nap, its star and its sources', async ({ app }) => {
  await startWith(app, [
    ...lastNights(12),
    ...night(TODAY, 'asleep 15:00 15:30'),
    ...night(TODAY, 'asleep 22:40 06:00', 'App'),
  ]);
  await openDetail(app);
  for (const words of [
    'Fri evening to Sat morning',
    '7 h 50 asleep',
    '22:40 – 06:00',
    'Nap or other sleep, 30 min',
    'In your top 10% for visible total and longest stretch',
    'From first sample to last is 1010 min',
    'Stages · 450 min used · 0 min trimmed',
    'No stages · 20 min used · 420 min trimmed',
  ]) {
    await expect(text(app, words)).toBeVisible();
  }
});

test('a night from a trip is shown on its own clock', async ({ app }) => {
  await startWith(
    app,
    night(TODAY, 'core 14:00 17:00', 'Watch', { timeZone: 'Asia/Tokyo' }),
  );
  await openDetail(app);
  await expect(text(app, 'Tokyo time')).toBeVisible();
  await expect(text(app, '23:00 – 02:00')).toBeVisible();
});

test('a weekday filter that leaves too few nights is named as the cause', async ({
  app,
}) => {
  await startWith(app, lastNights(30));
  await app.press('Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday');
  await openDetail(app);
  await app.press('7 d');
  await expect(
    text(app, 'Averages use Saturdays and Sundays only.'),
  ).toBeVisible();
  await expect(
    text(app, 'The weekday filter leaves 2 of this period’s 7.'),
  ).toBeVisible();
});

test('swipes and buttons move between matching nights, and the Timeline follows', async ({
  app,
  page,
}) => {
  await startWith(app, lastNights(30));
  await app.press('Friday');
  await openDetail(app);
  const cell = page.getByTestId('compare-core');
  await app.fingers.drag(await app.centreOf(cell), { x: -100, y: 0 });
  await expect(page.getByRole('heading', { level: 1 })).toContainText(
    'Thursday 8 Jan',
  );
  await expect(cell).toHaveText('0 min');
  await app.press(/^Previous night/, /^Previous night/, /^Next night/, 'Back');
  await showing(app, /^Wednesday 7 January/);
  const { dates, focus } = await atRest(app);
  expect(dates[2]).toMatchObject({
    label: 'Wed 7 Jan',
    midX: expect.closeTo(focus.midX, 0),
  });
});

test('a sync that deletes the open night says so', async ({ app }) => {
  await startWith(app, lastNights(5));
  await openDetail(app);
  await app.changeStore('Delete the newest night');
  await expect(text(app, 'This night was deleted')).toBeVisible();
  await app.press(/^Previous night/);
  await expect(text(app, '7 h 00 asleep')).toBeVisible();
});

test('times follow a 12-hour clock', async ({ app, page }) => {
  await startWith(app, lastNights(5));
  await page.locator('summary').click();
  await Promise.all([
    page.waitForEvent('load'),
    page.getByLabel('24-hour clock').click(),
  ]);
  await app.openNight(app.rows.first());
  await showing(app, /12 h from 9:00 PM/);
  expect(labels((await atRest(app)).ticks).slice(2, 5)).toEqual([
    '11 PM',
    '12 AM',
    '1 AM',
  ]);
  await app.press('Night detail');
  await expect(text(app, '11:00 PM – 6:00 AM')).toBeVisible();
});
