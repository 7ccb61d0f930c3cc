import { readDrawing } from './readDrawing';
import { expect } from './test';

export const showing = (app, label) =>
  expect(app.timeline).toHaveAttribute('aria-label', label);

/** What is drawn once nothing moves. */
export async function atRest(app) {
  for (let before; ;) {
    await app.page.evaluate(async () => {
      for (let frame = 0; frame < 8; frame++) {
        await new Promise(requestAnimationFrame);
      }
    });
    const now = await readDrawing(app);
    if (JSON.stringify(now) === before) {
      return now;
    }
    before = JSON.stringify(now);
  }
}

export const labels = (items) => items.map(({ label }) => label);
export const tick = (picture, label) =>
  picture.ticks.find((each) => each.label === label);

export function inFocus({ focus }, bars) {
  return bars.filter(
    ({ midX, midY }) =>
      Math.abs(midX - focus.midX) < focus.width / 2 &&
      Math.abs(midY - focus.midY) < focus.height / 2,
  );
}

export async function flick(app, by) {
  await app.fingers.drag(
    await app.centreOf(app.timeline),
    { x: 0, y: 0, ...by },
    { steps: 3 },
  );
  return atRest(app);
}

export async function pinch(app, axis, spreads, times = 1) {
  for (let i = 0; i < times; i++) {
    await app.fingers.pinch(await app.centreOf(app.timeline), axis, spreads);
    await atRest(app);
  }
  return readDrawing(app);
}

/** Drags slowly, and gives what was drawn just before the finger lifted. */
export async function dragAndHold(app, by) {
  let held;
  await app.fingers.drag(
    await app.centreOf(app.timeline),
    { x: 0, y: 0, ...by },
    {
      steps: 40,
      whileDown: async () => (held = await atRest(app)),
    },
  );
  return held;
}
