import { expect, test } from './support/test';
import { atRest, flick } from './support/timeline';
import { tour } from './support/tour';

// React and the other libraries warn only in a development build.
test('the dev server runs every screen and a gesture without a warning', async ({
  app,
}) => {
  await tour(app, () => {});
  await app.openNight(app.rows.first());
  const before = await atRest(app);
  expect((await flick(app, { y: -60 })).focus.y).toBeGreaterThan(
    before.focus.y,
  );
});
