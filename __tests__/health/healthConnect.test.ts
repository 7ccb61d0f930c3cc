import { syncWhenHeadless } from '../../src/services/health/backgroundFetch';
import { instantOf } from '../../src/services/health/healthConnectRecords';
import { lastNights, night, TODAY } from '../support/samples';
import { healthConnect } from '../support/stores';

let store;
let phone;
beforeEach(() => {
  ({ store, phone } = healthConnect(lastNights(100)));
});
const tonight = (text, source) => night(TODAY + 1, text, source);

test('only reading is requested: sleep, its history and in the background', async () => {
  await phone.engine.requestAccess();
  expect(store.requested).toEqual(
    store.willGrant.map((recordType) => ({ accessType: 'read', recordType })),
  );
});

test.each([
  ['no stages', { stages: [] }],
  ['only unknown stages', {}],
])('a record with %s is plain sleep', async (_, fields) => {
  store.saveRecord('r', tonight('0 23:00 06:00'), fields);
  await phone.engine.requestAccess();
  expect(phone.nights[0]).toMatchObject({
    hasStages: false,
    minutes: { unspecified: 420 },
  });
});

test('a record keeps its offset, and its app gets a readable name', async () => {
  store.saveRecord(
    'r',
    tonight('core 19:00 01:00', 'com.sec.android.app.shealth'),
    {
      startZoneOffset: { id: '+05:30', totalSeconds: 19800 },
    },
  );
  await phone.engine.requestAccess();
  expect(phone.nights[0].clock).toMatchObject({
    zone: 'UTC+05:30',
    offsetMin: 330,
  });
  expect(phone.state.sources[1]).toMatchObject({
    id: 'com.sec.android.app.shealth',
    name: 'Samsung Health',
  });
});

test('times with nanoseconds are read', () => {
  expect(instantOf('2026-01-10T06:00:00.123456789Z')).toBe(
    Date.UTC(2026, 0, 10, 6, 0, 0, 123),
  );
});

test('an upsert replaces all the stages of its record', async () => {
  store.saveRecord(
    'r',
    tonight('core 23:00 01:00, deep 01:00 02:00, rem 02:00 06:00'),
  );
  await phone.engine.requestAccess();
  store.saveRecord('r', tonight('core 23:30 03:00'));
  await phone.reopen();
  expect(phone.nights[0]).toMatchObject({
    timeInBedMin: 210,
    minutes: { core: 210, deep: 0, rem: 0 },
  });
});

test('a record that is deleted and written again ends up as the store has it', async () => {
  await phone.engine.requestAccess();
  store.saveRecord('gone', tonight('deep 01:00 02:00'));
  store.remove(['gone', 'back']);
  store.saveRecord('back', tonight('rem 03:00 04:00'));
  await phone.reopen();
  expect(phone.nights[0].minutes).toMatchObject({ deep: 0, rem: 60 });
});

test('an empty page token ends the paging', async () => {
  store.quota = 25;
  await phone.engine.requestAccess();
  expect([phone.nights.length, phone.state.job]).toEqual([100, null]);
});

test('a rate limit is no error, and the import resumes', async () => {
  store.quota = 16;
  await phone.engine.requestAccess();
  expect([phone.nights.length, phone.failure]).toEqual([90, null]);
  store.quota = 10;
  await phone.reopen();
  expect(phone.nights).toHaveLength(100);
});

test('an expired token leads to a new import, which finds what it missed', async () => {
  await phone.engine.requestAccess();
  store.remove([...store.stored.keys()].slice(40, 50));
  store.oldestToken = store.log.length;
  await phone.reopen();
  expect([phone.nights.length, phone.failure]).toEqual([90, null]);
});

test('one invalid record is skipped, and the nights around it import', async () => {
  store.saveRecord('bad', night(TODAY - 20, 'core 14:00 14:00'));
  await phone.engine.requestAccess();
  expect([phone.nights.length, phone.state.live.skipped.length]).toEqual([
    100, 1,
  ]);
});

test('a refusal is shown as denied, until access is granted', async () => {
  const all = store.willGrant;
  store.willGrant = [];
  await phone.engine.requestAccess();
  expect(phone.failure.status).toBe('denied');
  store.granted = all;
  await phone.reopen();
  expect([phone.nights.length, phone.failure]).toEqual([100, null]);
});

test.each([
  [1, /not available on this phone/],
  [2, /missing or out of date/],
])(
  'status %i says what is wrong with Health Connect',
  async (status, message) => {
    store.status = status;
    await phone.engine.requestAccess();
    expect(phone.failure.message).toMatch(message);
  },
);

test('without background access, a page read while the user was away is not trusted', async () => {
  store.willGrant = ['SleepSession', 'ReadHealthDataHistory'];
  const { readRecords } = store;
  store.readRecords = (...request) => {
    store.readRecords = readRecords;
    store.moveTo('background');
    return readRecords(...request).finally(() => store.moveTo('active'));
  };
  await phone.engine.requestAccess();
  expect([phone.state.job.pagesRead, phone.failure]).toEqual([0, null]);
  await phone.engine.sync();
  expect(phone.nights).toHaveLength(100);
});

test('a headless wake-up syncs before it finishes, and leaves its own job alone', async () => {
  await phone.engine.requestAccess();
  store.save(tonight('core 23:00 06:00'));
  store.moveTo('background');
  phone.inFront = false;
  phone.restart();
  const stop = phone.engine.start();
  syncWhenHeadless(store, () => phone.engine.sync());

  const waking = store.headlessTask({ taskId: 'job', timeout: false });
  expect(store.finished).toEqual([]);
  await waking;
  expect([phone.nights.length, store.finished, store.schedule]).toEqual([
    101,
    ['job'],
    undefined,
  ]);

  store.moveTo('active');
  expect(store.schedule).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
  stop();
});
