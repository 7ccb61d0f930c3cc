import { SourceError } from '../../src/services/health/SleepSource';
import { sourcesIn } from '../../src/services/storage/history';
import { Phone } from '../support/Phone';
import { lastNights, night, nightsOf, TODAY } from '../support/samples';

const watch = lastNights(200);
const app = lastNights(201, (day) =>
  night(day, 'asleep 22:30 06:19, inBed 22:00 07:00', 'App'),
);
const ring = lastNights(50, (day) => night(day, 'rem 23:00 06:00', 'Ring'));
const on = (id) => ({ id, enabled: true });
const off = (id) => ({ id, enabled: false });

test('each source is listed with its nights, dates and detail', async () => {
  const { state } = await Phone.imported([...watch, ...app]);
  expect(sourcesIn(state.live, state.sources)).toEqual([
    {
      ...on('App'),
      name: 'App',
      nights: 201,
      firstDay: TODAY - 200,
      lastDay: TODAY,
      reports: 'sleep',
    },
    {
      ...on('Watch'),
      name: 'Watch',
      nights: 200,
      firstDay: TODAY - 199,
      lastDay: TODAY,
      reports: 'stages',
    },
  ]);
});

test('switching an app off gives the watch’s own figures, and deletes nothing', async () => {
  const phone = await Phone.imported([...watch, ...app]);
  const before = phone.nights;
  expect(before[0].minutes.unspecified).toBe(49);

  phone.source.failure = new SourceError('failed', 'The cache alone must do.');
  await phone.engine.chooseSources([off('App'), on('Watch')]);
  expect(phone.nights).toEqual(nightsOf(watch));
  await phone.engine.chooseSources([on('App'), on('Watch')]);
  expect(phone.nights).toEqual(before);
});

test('a choice takes effect while a re-import is stuck', async () => {
  const phone = await Phone.imported([...watch, ...app]);
  phone.source.failure = new SourceError('failed', 'No answer.');
  await phone.engine.reimport();
  await phone.engine.chooseSources([off('App'), on('Watch')]);
  expect(phone.nights).toEqual(nightsOf(watch));
});

test('the order decides among equals only, and survives a restart and a re-import', async () => {
  const phone = await Phone.imported([...watch, ...app, ...ring]);
  await phone.engine.chooseSources([on('App'), on('Ring'), on('Watch')]);
  await phone.reopen();
  await phone.engine.reimport();
  expect(phone.nights[0].minutes).toMatchObject({
    rem: 420,
    core: 0,
    unspecified: 49,
  });
  expect(phone.nights).toEqual(phone.trueNights);
});

test('a renamed source keeps its place', async () => {
  const phone = await Phone.imported([...watch, ...ring]);
  phone.source.save(
    night(TODAY + 1, 'core 23:00 06:00', 'Watch', { sourceName: 'New name' }),
  );
  await phone.engine.sync();
  expect(phone.state.sources.map(({ name }) => name)).toEqual([
    'New name',
    'Ring',
  ]);
});
