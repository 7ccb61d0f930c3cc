import {
  lasting,
  lastNights,
  night,
  TODAY,
} from '../__tests__/support/samples';
import { expect, startWith, test, text } from './support/test';
import { showing } from './support/timeline';

test('regularity and weekend shift give their reference values', async ({
  app,
  page,
}) => {
  const week = [0, 1, 2, 3, 4, 5, 6].flatMap((i) =>
    night(
      TODAY - 4 + i,
      i === 4 || i === 5 ? 'core 01:00 09:00' : 'core 23:00 07:00',
    ),
  );
  await startWith(app, week);
  await app.press('Patterns');
  await expect(page.getByTestId('regularity')).toContainText('89 of 100');
  await expect(page.getByTestId('weekend-shift')).toContainText('+120 min');
  await expect(
    page.getByLabel('Saturdays: 01:00 to 09:00, Visible total 8 h 00'),
  ).toBeVisible();

  await app.press('Saturday', 'Core');
  await expect(page.getByTestId('regularity')).toContainText('89 of 100');
  await expect(page.getByTestId('weekend-shift')).toContainText(
    'Not enough nights',
  );
  await expect(
    page.getByLabel('Fridays: 23:00 to 07:00, Visible total 0 min'),
  ).toBeVisible();
});

test('a night of ten years ago is four taps from the list', async ({
  app,
  page,
}) => {
  await startWith(app, lastNights(3650));
  await app.press('Patterns', 'All', /^Nights of .* Apr 2016 – /);
  await page.getByTestId('day-2016-05-17').tap();
  await showing(app, /^Tuesday 17 May/);
});

test('the trend keeps gaps, marks a new tracker and reads out a touched night', async ({
  app,
  page,
}) => {
  await startWith(
    app,
    lastNights(41, (day, age) =>
      age > 24 && age < 30
        ? []
        : lasting(day, 'deep', 30 + age, age < 10 ? 'Ring' : 'Watch'),
    ),
  );
  await app.press('Patterns', 'Longest stretch');
  await expect(page.getByTestId('rolling-mean')).toHaveAttribute(
    'd',
    /^M[^M]+M[^M]+$/,
  );
  await expect(text(app, 'to Ring on 1 Jan 2026')).toBeVisible();
  await page.getByTestId('trend').tap();
  await app.press(/^Sun 21 Dec 2025: 50 min/);
  await showing(app, /^Sunday 21 December/);
});

test('with one night, each figure says what it lacks', async ({ app }) => {
  await startWith(app, 'oneNight');
  await app.press('Patterns');
  await expect(text(app, 'Not enough nights')).toHaveCount(4);
});

test('the trend of a short range labels its Mondays', async ({ app, page }) => {
  await startWith(app, lastNights(30));
  await app.press('Patterns');
  await expect(page.getByRole('main')).toContainText(
    ['15 Dec', '22 Dec', '29 Dec', '5 Jan'].join(''),
  );
});
