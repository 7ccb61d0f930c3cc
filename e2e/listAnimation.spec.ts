import { night, TODAY } from '../__tests__/support/samples';
import { expect, startWith, test } from './support/test';

/** Hides Core, and returns how many times the Deep segment's width changed. */
async function countBarUpdates(app) {
  const segments = app.rows.first().locator('rect');
  const mutations = await segments.first().evaluateHandle((element) => {
    const records = [];
    new MutationObserver((batch) => records.push(...batch)).observe(element, {
      attributeFilter: ['width'],
    });
    return records;
  });
  await app.press('Core');
  await expect(segments).toHaveCount(1);
  return mutations.evaluate((records) => records.length);
}

test.beforeEach(({ app }) =>
  startWith(app, night(TODAY, 'core 23:00 05:00, deep 05:00 06:00')),
);

test('a stage toggle animates a visible bar', async ({ app }) => {
  expect(await countBarUpdates(app)).toBeGreaterThan(1);
});

test('a stage toggle does not animate a bar under the Timeline', async ({
  app,
}) => {
  await app.openNight(app.rows.first());
  expect(await countBarUpdates(app)).toBe(1);
});
