import { expect } from './test';

export const showing = (app, label) =>
  expect(app.timeline).toHaveAttribute('aria-label', label);

/** What is drawn now, in page coordinates. */
export function drawn(app) {
  return app.timeline.evaluate((surface) => {
    const frame = surface.getBoundingClientRect();
    const layer = (name) =>
      surface.querySelector(`[data-testid=layer-${name}]`);
    const box = ({ x, y, width, height }) => ({
      x,
      y,
      width,
      height,
      midX: x + width / 2,
      midY: y + height / 2,
    });
    const bars = (name) =>
      [
        ...(layer(name)?.getAttribute('d') ?? '').matchAll(
          /M(\S+) (\S+?)H(\S+?)V(\S+?)H/g,
        ),
      ].map(([, x, y, right, bottom]) =>
        box({
          x: frame.x + Number(x),
          y: frame.y + Number(y),
          width: right - x,
          height: bottom - y,
        }),
      );
    const placed = (element, label) => ({
      label,
      ...box(element.getBoundingClientRect()),
    });
    const inOrder = (a, b) => a.midX + a.midY - b.midX - b.midY;
    const names = [
      'deep',
      'core',
      'rem',
      'awake',
      'unspecified',
      'inBed',
      'clockChange',
      'selected',
    ];
    return {
      ...Object.fromEntries(names.map((name) => [name, bars(name)])),
      overflow: layer('overflow').getAttribute('d'),
      focus: placed(layer('focus')),
      ticks: [...surface.querySelectorAll('input')]
        .filter((input) => input.value)
        .map((input) => placed(input, input.value))
        .sort(inOrder),
      dates: [...surface.querySelectorAll('svg ~ div')]
        .filter((label) => label.style.opacity > 0.5)
        .map((label) => placed(label, label.innerText.replace('\n', ' ')))
        .sort(inOrder),
    };
  });
}

/** What is drawn once nothing moves. */
export async function atRest(app) {
  for (let before; ;) {
    await app.page.evaluate(async () => {
      for (let frame = 0; frame < 8; frame++) {
        await new Promise(requestAnimationFrame);
      }
    });
    const now = await drawn(app);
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
  return drawn(app);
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
