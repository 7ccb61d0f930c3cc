import { DAY_MS } from '../../src/sleep/time';
import { at, lastNights, night, TODAY } from '../support/samples';
import { fakeStore, healthConnect, healthKit } from '../support/stores';

const recordsIn = (page) => [
  ...new Set(page.samples.map((sample) => sample.recordId ?? sample.id)),
];
const idsOf = (samples) => samples.map(({ id }) => id);
const settled = () => new Promise((resolve) => setTimeout(resolve, 0));

describe.each([
  ['the fake store', fakeStore],
  ['HealthKit', healthKit],
  ['Health Connect', healthConnect],
])('%s', (_, create) => {
  const samples = lastNights(200);
  let store;
  let source;
  let phone;
  beforeEach(async () => {
    ({ store, source, phone } = create(samples));
    await source.requestRead();
  });

  test('reads a range whole, and names the oldest sample of all', async () => {
    const page = await source.readPage(
      new Date(at(TODAY - 30, '12:00')),
      new Date(at(TODAY - 5, '12:00')),
      null,
    );
    expect(recordsIn(page)).toEqual(idsOf(samples.slice(170, 195)));
    expect(page).toMatchObject({
      oldest: { start: samples[0].start, sourceId: 'Watch' },
      hiddenBefore: null,
    });
  });

  test('keeps every stage, and times to the millisecond', async () => {
    const { anchor } = await source.readPage(new Date(phone.now), null, null);
    const saved = night(
      TODAY + 1,
      'deep 23:00 00:00:00.123, rem 01:00 02:00, awake 02:00 03:00, asleep 03:00 04:00',
    );
    store.save(saved);
    const page = await source.readPage(null, null, anchor);
    expect(page.samples.filter(({ stage }) => stage !== 'inBed')).toMatchObject(
      saved.map(({ start, end, stage, sourceId }) => ({
        start,
        end,
        stage,
        sourceId,
      })),
    );
  });

  test('an anchor gives each later change once, backdated or deleted', async () => {
    const from = new Date(phone.now - DAY_MS);
    const { anchor } = await source.readPage(from, null, null);
    const backdated = lastNights(20, (day) =>
      night(day - 700, 'rem 23:00 06:00'),
    );
    store.save(backdated);
    store.remove([samples[3].id, backdated[19].id]);

    const changes = await source.readPage(from, null, anchor);
    expect(recordsIn(changes)).toEqual(idsOf(backdated.slice(0, 19)));
    expect(changes.deletedIds.sort()).toEqual(
      [samples[3].id, backdated[19].id].sort(),
    );
    expect(await source.readPage(null, null, changes.anchor)).toMatchObject({
      samples: [],
      deletedIds: [],
    });
  });

  test('says when an anchor is of no use', async () => {
    await expect(
      source.readPage(null, null, 'not an anchor'),
    ).rejects.toMatchObject({ kind: 'staleAnchor' });
  });

  test('signals until it is told to stop', async () => {
    const onChange = jest.fn(async () => {});
    const stop = source.subscribe(onChange);
    await settled();
    await store.signal();
    stop();
    await settled();
    await store.signal();
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('loses nothing that changes during the first import', async () => {
    phone.beforeRead(2, () => {
      store.save(night(TODAY - 1, 'deep 01:00 02:00'));
      store.remove([samples[199].id]);
    });
    await phone.engine.requestAccess();
    expect(phone.nights).toHaveLength(199);
    expect(phone.nights[0]).toMatchObject({
      day: TODAY - 1,
      minutes: { deep: 60, core: 360 },
    });
  });
});
