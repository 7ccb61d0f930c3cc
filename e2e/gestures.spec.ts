import { lastNights, night } from '../__tests__/support/samples';
import { readDrawing } from './support/readDrawing';
import { expect, startWith, test } from './support/test';
import {
  atRest,
  dragAndHold,
  flick,
  inFocus,
  labels,
  pinch,
  showing,
  tick,
} from './support/timeline';

const STAGED =
  'inBed 22:40 06:20, core 23:00 01:00, awake 01:00 01:00:30, deep 01:00:30 02:00, rem 02:00 06:00';

for (const layout of ['columns', 'rows']) {
  const [time, lane] = layout === 'rows' ? ['x', 'y'] : ['y', 'x'];
  const mid = (box, axis) => box[axis === 'x' ? 'midX' : 'midY'];
  const size = (box, axis) => box[axis === 'x' ? 'width' : 'height'];

  test.describe(`in ${layout}`, () => {
    let start;
    test.beforeEach(async ({ app }) => {
      await startWith(
        app,
        lastNights(120, (day) => night(day, STAGED)),
      );
      await app.openNight(app.rows.nth(6));
      await app.press(layout === 'rows' ? 'Switch layout to rows' : 'Got it');
      start = await atRest(app);
    });

    test('a pinch along time holds the moment between the fingers', async ({
      app,
    }) => {
      const [deep] = inFocus(start, start.deep);
      const centre = {
        [lane]: mid(deep, lane),
        [time]: mid(tick(start, '02:00'), time),
      };
      let held;
      await app.fingers.pinch(centre, time, [60, 180], {
        whileDown: async () => (held = await readDrawing(app)),
      });
      expect(mid(tick(held, '02:00'), time)).toBeCloseTo(centre[time], 0);
      expect(size(held.deep[0], time) / size(deep, time)).toBeCloseTo(3, 1);
      await showing(app, 'Sunday 4 January, 4 h from 00:20, 7 nights');
    });

    test('zooming out stops at 24 h, where a 30 s wake-up can be seen and tapped', async ({
      app,
      page,
    }) => {
      const picture = await pinch(app, time, [260, 40]);
      await showing(app, /24 h from 18:00/);
      const [awake] = inFocus(picture, picture.awake);
      expect(size(awake, time)).toBeGreaterThan(1);
      await page.touchscreen.tap(awake.midX - 4, awake.midY - 4);
      await expect(page.getByTestId('segment')).toHaveText(
        'Awake · 30 s01:00:00 – 01:00:30Watch',
      );
      expect((await atRest(app)).selected).toHaveLength(1);
    });

    test('a pinch along nights goes from 12 lanes to 1', async ({
      app,
      page,
    }) => {
      expect((await pinch(app, lane, [260, 40])).deep).toHaveLength(12);
      await showing(app, 'Sunday 4 January, 12 h from 21:00, 12 nights');
      const one = await pinch(app, lane, [40, 260], 2);
      expect([one.deep.length, labels(one.dates)]).toEqual([1, ['Sun 4 Jan']]);
      await showing(app, 'Sunday 4 January, 12 h from 21:00, 1 night');
      await expect(page.getByTestId('segment')).toHaveCount(0);
    });

    test('every lane has its date before a pinch from 1 lane to 12 ends', async ({
      app,
    }) => {
      await pinch(app, lane, [40, 260], 2);
      let held;
      await app.fingers.pinch(
        await app.centreOf(app.timeline),
        lane,
        [300, 20],
        {
          whileDown: async () => (held = await readDrawing(app)),
        },
      );
      expect(held.dates).toHaveLength(12);
      expect(labels(held.dates)).toEqual(labels((await atRest(app)).dates));
    });

    test('a drag along time carries lanes and labels, and stops at 18:00', async ({
      app,
    }) => {
      const held = await dragAndHold(app, { [time]: -50 });
      expect(held.deep[0][time]).toBeCloseTo(start.deep[0][time] - 50, 0);
      expect(tick(held, '02:00')[time]).toBeCloseTo(
        tick(start, '02:00')[time] - 50,
        0,
      );
      await dragAndHold(app, { [time]: 190 });
      await showing(app, 'Sunday 4 January, 12 h from 18:00, 7 nights');
    });

    test('a drag along nights follows the finger, and settles on a night', async ({
      app,
    }) => {
      const step = mid(start.dates[1], lane) - mid(start.dates[0], lane);
      const held = await dragAndHold(app, { [lane]: -2.3 * step });
      expect(held.dates[1].label).toBe('Sun 4');
      expect(mid(held.dates[1], lane)).toBeCloseTo(
        mid(start.dates[1], lane) - 0.3 * step,
        0,
      );
      await showing(app, /^Friday 2 January/);
      expect((await atRest(app)).deep).toEqual(start.deep);
    });

    test('a flick moves one night, and the newest end bounces', async ({
      app,
    }) => {
      await flick(app, { [lane]: -110 });
      await showing(app, /^Saturday 3 January/);
      await app.press(...Array(6).fill(/^Next night/));
      await atRest(app);
      const end = await flick(app, { [lane]: 40 });
      await showing(app, /^Saturday 10 January/);

      const pulled = await dragAndHold(app, { [lane]: 150 });
      const give = pulled.focus[lane] - end.focus[lane];
      expect(give).toBeGreaterThan(10);
      expect(give).toBeLessThan(60);
      expect(await atRest(app)).toEqual(end);
    });

    test('a tap on a date focuses its night, whose stages each have a width', async ({
      app,
      page,
    }) => {
      await page.touchscreen.tap(start.dates[5].midX, start.dates[5].midY);
      await showing(app, /^Friday 2 January/);
      const picture = await atRest(app);
      const widths = ['deep', 'core', 'rem', 'awake', 'inBed'].map((name) =>
        size(inFocus(picture, picture[name])[0], lane),
      );
      expect([...new Set(widths)].sort((a, b) => a - b)).toEqual(widths);
    });
  });
}
