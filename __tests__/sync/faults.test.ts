import { Buffer } from 'node:buffer';
import { Dice } from '../../dev/histories/Dice';
import { blockOf } from '../../src/services/storage/blocks';
import { refusedDaysIn } from '../../src/services/storage/history';
import { PreferencesStore } from '../../src/stores/PreferencesStore';
import { Phone } from '../support/Phone';
import { at, lastNights, night, TODAY } from '../support/samples';

const dice = new Dice(1);
const everyFew = (seconds, count) => (day) =>
  Array.from({ length: count }, (_, i) => ({
    id: dice.uuid(),
    start: at(day, '18:00') + i * seconds * 1000,
    end: at(day, '18:00') + (i + 1) * seconds * 1000,
    stage: i % 2 ? 'core' : 'rem',
    sourceId: 'Band',
    sourceName: 'Band',
  }));

test.each([
  ['truncated', (disk, key) => disk.set(key, disk.get(key).slice(0, -3))],
  ['missing', (disk, key) => disk.delete(key)],
  ['an empty object', (disk, key) => disk.set(key, '{}')],
  ['a list', (disk, key) => disk.set(key, '[1,2]')],
  ['null', (disk, key) => disk.set(key, 'null')],
])(
  'with any one value %s, the app repairs itself and keeps its settings',
  async (_, damage) => {
    const samples = [
      ...lastNights(70, (day) =>
        night(day, 'core 23:00 06:00, nap 12:00 13:00'),
      ),
      ...lastNights(20, (day) => night(day, 'rem 23:00 06:00', 'Ring')),
    ];
    const sound = await Phone.imported(samples);
    new PreferencesStore(sound.storage).update({ theme: 'dark' });
    await sound.engine.chooseSources([{ id: 'Ring', enabled: true }]);
    expect(sound.disk.size).toBeGreaterThan(15);

    for (const key of sound.disk.keys()) {
      const phone = new Phone(samples, new Map(sound.disk));
      damage(phone.disk, key);
      phone.source.remove([samples[4].id]);
      await phone.reopen();
      const readAll = () =>
        Promise.all(
          phone.state.live.blocks.map((block) =>
            phone.engine.readContents(block),
          ),
        );
      await readAll();
      await phone.engine.sync();
      await phone.reopen();

      const preferences = new PreferencesStore(phone.storage);
      await preferences.load();
      expect([
        key,
        phone.failure,
        phone.ranking,
        phone.state.live.skipped.length,
      ]).toEqual([key, null, ['Ring', 'Watch'], 70]);
      expect(phone.nights).toEqual(phone.trueNights);
      expect(await readAll()).not.toContain(null);
      expect(preferences.values.theme).toBe(
        key.endsWith('settings') ? 'system' : 'dark',
      );
    }
  },
);

test('one damaged setting costs no other', async () => {
  const phone = new Phone(
    [],
    new Map([
      ['v1/settings', '{"weekdays":[],"laneCount":99,"baseline":"d7"}'],
    ]),
  );
  const preferences = new PreferencesStore(phone.storage);
  await preferences.load();
  expect({ ...preferences.values }).toMatchObject({
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    laneCount: 7,
    baseline: 'd7',
  });
});

test('damage while the store shows nothing keeps the nights that can be read', async () => {
  const phone = await Phone.imported(lastNights(70));
  phone.disk.delete('v1/manifest');
  phone.source.returnsNothing = true;
  await phone.reopen();
  expect(phone.nights).toHaveLength(70);
});

test('storage that cannot be read in the background is left alone', async () => {
  const phone = await Phone.imported(lastNights(20));
  phone.restart();
  phone.inFront = false;
  const locked = jest
    .spyOn(phone.storage, 'getMany')
    .mockRejectedValue(new Error('Locked'));
  await phone.engine.sync();
  expect([phone.charsWritten, phone.failure]).toEqual([0, null]);

  locked.mockRestore();
  await phone.engine.sync();
  expect([phone.nights.length, phone.state.live.generation]).toEqual([20, 1]);
});

test('a full disk gives a clear message, keeps the old nights and loses no new one', async () => {
  const phone = await Phone.imported(lastNights(20));
  phone.source.save(night(TODAY + 1, 'core 23:00 06:00'));
  phone.beforeWrite = () => Promise.reject(new Error('SQLITE_FULL'));
  await phone.reopen();
  expect(phone.failure.message).toMatch(/storage may be full/);
  expect(phone.nights).toHaveLength(20);

  phone.beforeWrite = () => {};
  await phone.reopen();
  expect([phone.nights.length, phone.failure]).toEqual([21, null]);
});

test('a re-import that does not fit gives its space back to new nights', async () => {
  const phone = await Phone.imported(lastNights(400));
  const room = phone.diskSize * 1.5;
  phone.beforeWrite = (entries) => {
    if (phone.diskSize + Object.values(entries).join('').length > room) {
      throw new Error('SQLITE_FULL');
    }
  };
  await phone.engine.reimport();
  expect(phone.failure.message).toMatch(/storage may be full/);
  phone.source.save(night(TODAY + 1, 'core 23:00 06:00'));
  await phone.reopen();
  expect([phone.nights.length, phone.failure]).toEqual([401, null]);
});

test('a change of the phone’s zone moves no imported night', async () => {
  const samples = lastNights(200, (day) =>
    night(day, 'core 23:00 06:00, asleep 14:00 15:00'),
  );
  const phone = await Phone.imported(samples);
  const before = phone.nights;
  phone.zone = 'Asia/Tokyo';

  phone.source.save(samples.slice(-9));
  await phone.reopen();
  await phone.engine.reimport();
  phone.source.expireAnchors();
  await phone.reopen();
  phone.disk.delete('v1/manifest');
  await phone.reopen();
  expect(phone.state.live.generation).toBe(4);
  expect(phone.nights).toEqual(before);
});

test('a night past 10,000 samples is refused, and returns once it is within the limit', async () => {
  const flood = everyFew(1, 10_000)(TODAY - 3);
  const phone = await Phone.imported([...lastNights(10), ...flood]);
  expect([phone.nights.length, refusedDaysIn(phone.state.live)]).toEqual([
    9,
    [TODAY - 3],
  ]);
  phone.source.remove([flood[0].id]);
  await phone.reopen();
  expect([
    phone.nights[3].sampleCount,
    refusedDaysIn(phone.state.live),
  ]).toEqual([10_000, []]);
});

test('a tracker that writes every 30 s fills no value past 1 MB', async () => {
  const samples = lastNights(20, everyFew(30, 2880));
  const phone = await Phone.imported(samples);
  expect(
    Math.max(
      ...[...phone.disk.values()].map((value) => Buffer.byteLength(value)),
    ),
  ).toBeLessThan(1e6);
  expect(phone.diskSize / samples.length).toBeLessThan(70);

  await phone.reopen();
  expect(
    (await phone.engine.readContents(blockOf(TODAY))).get(TODAY).segments,
  ).toHaveLength(2880);

  phone.source.remove(samples.slice(1).map(({ id }) => id));
  await phone.reopen();
  expect(phone.diskSize).toBeLessThan(5000);
});
