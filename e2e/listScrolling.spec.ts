import { lastNights } from '../__tests__/support/samples';
import { expect, startWith, test } from './support/test';

const NEWEST_ROW_ID = 'night-2026-01-10';
const OLDEST_ROW_ID = 'night-2024-08-29';

/** The last of the 500 rows takes several pages to reach. */
async function scrollToOldestRow(page) {
  await expect(async () => {
    await page
      .getByTestId('nights')
      .evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByTestId(OLDEST_ROW_ID)).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
}

test.beforeEach(async ({ app, page }) => {
  await startWith(app, lastNights(500));
  await scrollToOldestRow(page);
});

test('the number of mounted rows is bounded', async ({ app }) => {
  expect(await app.rows.count()).toBeLessThanOrEqual(30);
});

test('the headings name the months in the viewport', async ({ page }) => {
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'September 2024',
    'August 2024',
  ]);
});

test('a new sort scrolls to its first row', async ({ app, page }) => {
  await app.press(/^Sort/, 'Visible total');
  await expect(page.getByTestId(NEWEST_ROW_ID)).toBeInViewport();
});

test('a sort reset from Settings shows its first row', async ({
  app,
  page,
}) => {
  await app.press(/^Sort/, 'Visible total');
  await scrollToOldestRow(page);
  await app.press('Settings', 'Reset filters', 'Back');
  await expect(page.getByTestId(NEWEST_ROW_ID)).toBeInViewport();
});

test('a filter that shortens the list leaves rows in the viewport', async ({
  app,
  page,
}) => {
  await app.press('Monday', 'Tuesday', 'Wednesday');
  await expect(page.getByTestId(OLDEST_ROW_ID)).toBeInViewport();
});

test('the scroll position survives a visit to the Timeline', async ({
  app,
  page,
}) => {
  await app.openNight(page.getByTestId(OLDEST_ROW_ID));
  await app.press('Back');
  await expect(page.getByTestId(OLDEST_ROW_ID)).toBeInViewport();
});

test('the scroll position survives opening a night during a scroll', async ({
  app,
  page,
}) => {
  const oldestRow = page.getByTestId(OLDEST_ROW_ID);
  await oldestRow.evaluate((row) => {
    const list = row.closest('[data-testid=nights]');
    list.addEventListener('scroll', () => row.click(), { once: true });
    list.scrollTop -= 10;
  });
  // react-native-web emits a final scroll event 100 ms after the last real one.
  await page.waitForTimeout(300);
  await app.press('Back');
  await expect(oldestRow).toBeInViewport();
});
