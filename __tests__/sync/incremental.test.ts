import { SourceError } from '../../src/services/health/SleepSource';
import { DAY_MS } from '../../src/sleep/time';
import { Phone } from '../support/Phone';
import { lastNights, night, TODAY } from '../support/samples';

const sampleReads = (phone) =>
  phone.keysRead.filter((key) => key.includes('/samples/'));

test('start-up with nothing new reads no samples, and updates the time', async () => {
  const phone = await Phone.imported(lastNights(100));
  phone.now += 20 * DAY_MS;
  await phone.reopen();
  expect(phone.nights).toHaveLength(100);
  expect(sampleReads(phone)).toEqual([]);
  expect(phone.state.lastSyncAt).toBe(phone.now);
});

test('one new night in ten years touches a small part of the cache', async () => {
  const phone = await Phone.imported(lastNights(3650));
  phone.source.save(night(TODAY + 1, 'core 23:00 06:00'));
  phone.source.remove(['never-seen']);
  await phone.reopen();
  expect(phone.nights).toHaveLength(3651);
  expect(sampleReads(phone).length).toBeLessThanOrEqual(3);
  expect(phone.charsWritten / phone.diskSize).toBeLessThan(0.02);
});

test('a known id replaces its sample, in another year or with an unusable one', async () => {
  const samples = lastNights(400);
  const phone = await Phone.imported(samples);
  phone.source.save([
    { ...samples[399], stage: 'deep', id: samples[1].id },
    { ...samples[2], end: NaN },
  ]);
  await phone.reopen();
  expect([phone.nights.length, phone.state.live.skipped.length]).toEqual([
    398, 1,
  ]);
  expect(phone.nights).toEqual(phone.trueNights);
});

test('a source first seen in a later sync goes last, however old its samples', async () => {
  const phone = await Phone.imported(lastNights(5));
  phone.source.save(night(TODAY - 900, 'rem 23:00 06:00', 'Ring'));
  await phone.engine.sync();
  expect(phone.state.live.generation).toBe(1);
  await phone.engine.reimport();
  expect(phone.ranking).toEqual(['Watch', 'Ring']);
});

test('an empty or failed read removes no night, and the message is saved', async () => {
  const phone = await Phone.imported(lastNights(5));
  phone.source.returnsNothing = true;
  await phone.engine.sync();
  phone.source.failure = new SourceError('denied', 'Access is off.');
  await phone.engine.sync();
  phone.source.failure = new SourceError('later', 'Locked.');
  await phone.reopen();
  expect(phone.nights).toHaveLength(5);
  expect(phone.failure).toEqual({
    status: 'denied',
    message: 'Access is off.',
  });
});

test('a deletion that the store forgot to report is found within a week', async () => {
  const samples = lastNights(60);
  const phone = await Phone.imported(samples);
  phone.source.remove([samples[55].id], true);
  phone.now += 8 * DAY_MS;
  phone.source.save(night(TODAY + 8, 'core 23:00 06:00'));
  await phone.engine.sync();
  expect(phone.nights).toEqual(phone.trueNights);
});

describe('triggers', () => {
  let phone;
  let stop;
  beforeEach(async () => {
    phone = await Phone.imported(lastNights(5));
    stop = phone.engine.start();
    await phone.engine.sync();
    phone.source.save(night(TODAY + 1, 'core 23:00 06:00'));
  });
  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  test('a signal from the store syncs with no screen mounted', async () => {
    phone.inFront = false;
    await phone.source.signal();
    expect(phone.nights).toHaveLength(6);
  });

  test('a return to the foreground syncs', async () => {
    await Promise.all([...phone.returns].map((listener) => listener()));
    expect(phone.nights).toHaveLength(6);
  });

  test('many signals during a sync lead to one more, after it', async () => {
    const reads = jest.spyOn(phone.source, 'readPage');
    let signals;
    phone.beforeRead(1, async () => {
      signals = Promise.all([1, 2, 3].map(() => phone.source.signal()));
      await new Promise((resolve) => setTimeout(resolve, 5));
      expect(reads).not.toHaveBeenCalled();
    });
    await phone.engine.sync();
    await signals;
    expect(reads).toHaveBeenCalledTimes(2);
  });

  test('"try later" shows no error, and tries again by itself', async () => {
    jest.useFakeTimers();
    phone.beforeRead(1, () =>
      Promise.reject(new SourceError('later', 'Locked.')),
    );
    await phone.engine.sync();
    expect([phone.nights.length, phone.failure]).toEqual([5, null]);
    await jest.advanceTimersByTimeAsync(2100);
    expect(phone.nights).toHaveLength(6);
  });
});

test('a sample rewritten without its timeZone takes the phone’s zone', async () => {
  const [sample] = night(TODAY, 'core 23:00 06:00');
  const phone = await Phone.imported([{ ...sample, timeZone: 'Asia/Tokyo' }]);
  phone.source.save([sample]);
  await phone.engine.sync();
  expect(phone.nights[0].clock.zone).toBe('UTC');
});
