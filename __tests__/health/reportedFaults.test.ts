import { asleepMinutes } from '../../src/sleep/measures';
import { DAY_MS, wallTime } from '../../src/sleep/time';
import { at, lastNights, night, TODAY } from '../support/samples';
import { healthConnect, healthKit } from '../support/stores';

// Each is a way in which another sleep reader has shown a wrong number.

const STAGED = 'core 00:00 03:00, deep 03:00 04:00, rem 04:00 06:00';
const tonight = (...args) => night(TODAY, ...args);

async function newestNight({ phone }) {
  await phone.engine.requestAccess();
  return phone.nights[0];
}

describe('from HealthKit', () => {
  test('a staged and a plain source over one night are not added together', async () => {
    const found = await newestNight(
      healthKit([...tonight('asleep 00:00 06:00', 'App'), ...tonight(STAGED)]),
    );
    expect([asleepMinutes(found), found.minutes.unspecified]).toEqual([360, 0]);
  });

  test('of two staged sources that disagree, one decides each minute', async () => {
    const found = await newestNight(
      healthKit([...tonight(STAGED), ...tonight('deep 00:30 06:00', 'Ring')]),
    );
    expect(found.minutes).toMatchObject({ core: 180, deep: 60, rem: 120 });
  });

  test.each(['Watch', 'App'])(
    'an envelope from the %s is not added to the stages in it',
    async (source) => {
      const found = await newestNight(
        healthKit([
          ...tonight('asleep 00:00 06:49', source),
          ...tonight(STAGED),
        ]),
      );
      expect([asleepMinutes(found), found.minutes.unspecified]).toEqual([
        409, 49,
      ]);
    },
  );

  test('sleep never exceeds time in bed', async () => {
    const found = await newestNight(
      healthKit(
        ['Watch', 'Ring', 'Mat'].flatMap((source) => tonight(STAGED, source)),
      ),
    );
    expect([asleepMinutes(found), found.timeInBedMin]).toEqual([360, 360]);
  });

  test('time in bed from both phone and watch is not doubled', async () => {
    const found = await newestNight(
      healthKit([
        ...tonight('inBed 23:00 07:00', 'Phone'),
        ...tonight('inBed 23:15 07:10'),
      ]),
    );
    expect(found.timeInBedMin).toBe(490);
  });

  test('every stage number is read, and an unknown one is skipped', async () => {
    const kit = healthKit(
      tonight(
        '0 23:00 06:00, 1 23:00 23:10, 2 23:10 23:30, 3 23:30 00:00, 4 00:00 00:40, 5 00:40 01:30, 9 01:30 02:00',
      ),
    );
    expect((await newestNight(kit)).minutes).toEqual({
      unspecified: 10,
      awake: 20,
      core: 30,
      deep: 40,
      rem: 50,
    });
    expect(kit.phone.state.live.skipped).toHaveLength(1);
  });

  test('a night that arrives in two syncs is whole', async () => {
    const kit = healthKit(tonight('core 23:00 02:30'));
    await newestNight(kit);
    kit.store.save(tonight('core 02:30 05:42'));
    expect(asleepMinutes(await newestNight(kit))).toBe(402);
  });

  test('a nap adds its own minutes, and moves neither bedtime nor wake time', async () => {
    expect(
      await newestNight(healthKit(tonight(`${STAGED}, asleep 15:00 15:30`))),
    ).toMatchObject({
      timeInBedMin: 390,
      bedtime: at(TODAY, '00:00'),
      wakeTime: at(TODAY, '06:00'),
    });
  });

  test('after travel, a 07:00 waking still shows as 07:00', async () => {
    const { phone } = healthKit([
      ...night(TODAY - 1, 'core 14:00 15:00', 'Watch', {
        timeZone: 'America/Los_Angeles',
      }),
      ...tonight('core 04:00 12:00'),
    ]);
    phone.zone = 'America/New_York';
    await phone.engine.requestAccess();
    phone.zone = 'Europe/London';
    await phone.engine.reimport();
    expect(
      phone.nights.map(({ clock, wakeTime }) => wallTime(clock, wakeTime)),
    ).toEqual([at(TODAY, '07:00'), at(TODAY - 1, '07:00')]);
  });
});

describe('from Health Connect', () => {
  const BROKEN = 'core 21:00 02:07, core 03:00 07:31';

  test('two records either side of a gap both count', async () => {
    expect(
      asleepMinutes(await newestNight(healthConnect(tonight(BROKEN)))),
    ).toBe(578);
  });

  test('a background sync gives the same broken night as a foreground one', async () => {
    const [first, second] = tonight(BROKEN);
    const { phone, store } = healthConnect([first]);
    const stop = phone.engine.start();
    await phone.engine.requestAccess();
    phone.inFront = false;
    store.moveTo('background');
    store.save([second]);
    await store.signal();
    stop();
    expect(store.finished).toEqual(['task']);
    expect(phone.nights).toEqual([
      await newestNight(healthConnect([first, second])),
    ]);
  });

  test('awake, out of bed and awake in bed are not sleep', async () => {
    const connect = healthConnect();
    connect.store.saveRecord(
      'r',
      tonight(
        '4 23:00 01:00, 1 01:00 01:10, 3 01:10 01:30, 7 01:30 02:00, 5 02:00 03:00, 6 03:00 03:30, 2 03:30 03:45, 0 03:45 04:00',
      ),
    );
    expect((await newestNight(connect)).minutes).toEqual({
      core: 120,
      awake: 60,
      deep: 60,
      rem: 30,
      unspecified: 15,
    });
  });

  test('ever longer copies of a night count once', async () => {
    const copies = [1, 2, 3, 4, 5, 6].flatMap((hour) =>
      tonight(`asleep 23:00 0${hour}:00`),
    );
    expect(asleepMinutes(await newestNight(healthConnect(copies)))).toBe(420);
  });

  test('a record for each stage makes one night', async () => {
    expect(await newestNight(healthConnect(tonight(STAGED)))).toMatchObject({
      longestStretchMin: 360,
      timeInBedMin: 360,
    });
  });

  test('nights older than 30 days import once history is granted', async () => {
    const { phone, store } = healthConnect(lastNights(100));
    store.willGrant = ['SleepSession'];
    store.sharedFrom = phone.now - 30 * DAY_MS;
    await phone.engine.requestAccess();
    expect([phone.nights.length, phone.state.access.hiddenBefore]).toEqual([
      30,
      at(TODAY - 29, '23:00'),
    ]);
    store.granted.push('ReadHealthDataHistory');
    await phone.reopen();
    expect([phone.nights.length, phone.state.access.hiddenBefore]).toEqual([
      100,
      null,
    ]);
  });
});
