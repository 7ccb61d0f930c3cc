import { expect, text } from './test';

/** Goes through every screen and dialog, and calls `visit` with the name of each. */
export async function tour(app, visit) {
  const stop = async (name, ...presses) => {
    await app.press(...presses);
    await app.page.evaluate(() =>
      Promise.all(document.getAnimations().map(({ finished }) => finished)),
    );
    // react-native-web sets a modal's role in the render after its animation ends.
    await expect(
      app.page.locator('[aria-modal]:not([role=dialog])'),
    ).toHaveCount(0);
    await visit(name);
  };
  await expect(app.control('Allow access')).toBeVisible();
  await stop('onboarding');
  await app.setStore('empty');
  await app.press('Allow access');
  await expect(app.control('Retry')).toBeVisible();
  await stop('empty');
  await app.setStore('normal');
  await expect(text(app, /^[67]\d\d nights$/)).toBeVisible();
  await app.idle();
  await stop('list');
  await stop('sort', /^Sort/);
  await app.press('Close');
  await app.openNight(app.rows.nth(2));
  await stop('timeline');
  await stop('segment', 'Switch layout to rows', 'Step through segments');
  await stop('detail', 'Night detail');
  await stop('patterns', 'Back', 'Back', 'Patterns');
  await stop('weeks', 'All', /^Nights of/);
  await stop('month', 'Close', '30 d');
  await stop('settings', 'Back', 'Settings');
  await stop('re-import', 'Re-import history');
  await app.press('Cancel', 'Back');
  await app.setStore('denied');
  await expect(app.control('Retry')).toBeVisible();
  await stop('denied');
}
