import axe from 'axe-core';
import { doubleText, layoutFaults } from './support/layout';
import { expect, test } from './support/test';
import { tour } from './support/tour';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(axe.source);
    await tour(app, async (screen) => {
      const { violations } = await page.evaluate(() => window.axe.run());
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect.soft(found, screen).toEqual([]);
    });
  });
}

for (const [name, width, height, doubled] of [
  ['a small phone', 320, 568],
  ['a phone on its side', 844, 390],
  ['a phone with text at 200%', 390, 844, true],
]) {
  test(`text fits and targets are 44 pt on ${name}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    if (doubled) {
      await app.control('Allow access').waitFor();
      await doubleText(page);
    }
    await tour(app, async (screen) => {
      expect.soft(await layoutFaults(page), screen).toEqual([]);
    });
  });
}
