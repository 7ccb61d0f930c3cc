import { DAY_MS } from '../../src/sleep/time';
import { lastNights, night, TODAY } from '../support/samples';
import { healthKit } from '../support/stores';

let store;
let phone;
beforeEach(() => {
  ({ store, phone } = healthKit(lastNights(100)));
});

test('only read access to sleep is requested', async () => {
  await phone.engine.requestAccess();
  expect(store.requested).toEqual({
    toRead: ['HKCategoryTypeIdentifierSleepAnalysis'],
  });
});

test('access that is refused and later granted brings the whole history', async () => {
  store.allowed = false;
  await phone.engine.requestAccess();
  expect([phone.nights, phone.failure, phone.state.anchor]).toEqual([
    [],
    null,
    null,
  ]);
  store.allowed = true;
  await phone.reopen();
  expect(phone.nights).toHaveLength(100);
});

test('sleep saved while access was off arrives once it is back', async () => {
  await phone.engine.requestAccess();
  store.allowed = false;
  store.save(night(TODAY + 1, 'core 23:00 06:00'));
  await phone.reopen();
  expect(phone.nights).toHaveLength(100);
  store.allowed = true;
  await phone.reopen();
  expect(phone.nights).toHaveLength(101);
});

test('limited history is reported, and imported as it widens', async () => {
  store.sharedFrom = phone.now - 30 * DAY_MS;
  await phone.engine.requestAccess();
  expect([phone.nights.length, phone.state.access.hiddenBefore]).toEqual([
    30,
    store.sharedFrom,
  ]);
  store.sharedFrom -= 30 * DAY_MS;
  await phone.reopen();
  expect(phone.nights).toHaveLength(60);
  store.sharedFrom = null;
  await phone.reopen();
  expect([phone.nights.length, phone.state.access.hiddenBefore]).toEqual([
    100,
    null,
  ]);
});

test('a locked phone is no error, and the import resumes where it stood', async () => {
  phone.beforeRead(2, () => (store.locked = true));
  await phone.engine.requestAccess();
  expect([phone.nights.length, phone.failure]).toEqual([90, null]);
  store.locked = false;
  await phone.reopen();
  expect([phone.nights.length, phone.state.live.generation]).toEqual([100, 1]);
});

test('a damaged anchor leads to a new import', async () => {
  await phone.engine.requestAccess();
  phone.disk.set(
    'v1/manifest',
    phone.disk.get('v1/manifest').replace('"anchor":"100"', '"anchor":"?"'),
  );
  await phone.reopen();
  expect([
    phone.nights.length,
    phone.state.live.generation,
    phone.state.anchor,
  ]).toEqual([100, 2, '100']);
});

test('after the phone’s privacy settings are reset, Retry asks again', async () => {
  await phone.engine.requestAccess();
  store.requested = null;
  await phone.reopen();
  expect(phone.failure.status).toBe('denied');
  await phone.engine.requestAccess();
  expect(phone.failure).toBeNull();
});

test('a device without Health says so', async () => {
  store.available = false;
  await phone.engine.requestAccess();
  expect(phone.failure.message).toBe(
    'Apple Health is not available on this device.',
  );
});
