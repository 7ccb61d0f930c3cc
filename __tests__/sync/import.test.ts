import { SourceError } from '../../src/services/health/SleepSource';
import { DAY_MS } from '../../src/sleep/time';
import { Phone } from '../support/Phone';
import { lastNights, night, TODAY } from '../support/samples';

const rivals = (day) => [
  ...night(day, 'core 23:00 06:00'),
  ...night(day, 'rem 22:00 06:00', 'Ring'),
];
/** The watch is the older tracker, which only the last page shows. */
const contested = () => [
  ...night(TODAY - 400, 'inBed 23:00 06:00', 'Phone'),
  ...night(TODAY - 390, 'core 23:00 06:00'),
  ...lastNights(200, rivals),
];

test('nothing is read before access has been requested', async () => {
  const phone = new Phone(lastNights(3));
  const reads = jest.spyOn(phone.source, 'readPage');
  await phone.engine.sync();
  expect(reads).not.toHaveBeenCalled();
  expect(phone.disk.size).toBe(0);
});

test('pages are 90 days, newest first, and nights show after the first', async () => {
  const phone = new Phone(lastNights(200));
  const reads = jest.spyOn(phone.source, 'readPage');
  const shown = [];
  phone.engine.watch(
    ({ progress }) =>
      progress?.done && shown.push([phone.nights.length, progress.done]),
  );
  await phone.engine.requestAccess();

  const daysAgo = (date) => date && (phone.now - date) / DAY_MS;
  expect(
    reads.mock.calls.map(([from, to, anchor]) => [
      daysAgo(from),
      daysAgo(to),
      anchor,
    ]),
  ).toEqual([
    [90, null, null],
    [180, 90, null],
    [null, 180, null],
    [null, null, '0:200'],
  ]);
  expect(shown).toEqual([
    [90, expect.closeTo(0.45)],
    [180, expect.closeTo(2 / 3)],
  ]);
});

test('a sample on a page edge counts once', async () => {
  const phone = await Phone.imported([
    ...lastNights(100),
    ...night(TODAY - 90, 'core 11:00 13:00, nap 11:30 12:30'),
  ]);
  expect(phone.nights[90].sampleCount).toBe(2);
  expect(phone.state.live.skipped).toHaveLength(1);
});

test('contested nights are computed again when the ranks settle', async () => {
  const phone = await Phone.imported(contested());
  expect(phone.ranking).toEqual(['Phone', 'Watch', 'Ring']);
  expect(phone.nights[0].minutes).toMatchObject({ core: 420, rem: 60 });
  expect(phone.nights).toEqual(phone.trueNights);
});

test('a skipped sample gives its source no rank', async () => {
  const phone = await Phone.imported([
    ...contested(),
    ...night(TODAY - 500, 'core 23:00 23:00', 'Ring'),
  ]);
  expect(phone.ranking).toEqual(['Phone', 'Watch', 'Ring']);
});

test('changes made during the import are not lost', async () => {
  const samples = lastNights(200);
  const phone = new Phone(samples);
  phone.beforeRead(2, () => {
    phone.source.remove([samples[199].id]);
    phone.source.save([
      ...night(TODAY - 5, 'deep 01:00 02:00'),
      { ...samples[0], id: samples[198].id },
    ]);
  });
  await phone.engine.requestAccess();
  expect(phone.nights).toHaveLength(198);
  expect(phone.nights).toEqual(phone.trueNights);
});

test('after a kill at any write, the next sync ends as an undisturbed one', async () => {
  const samples = contested();
  const { nights, ranking } = await Phone.imported(samples);
  let write = 1;
  for (; ; write++) {
    const phone = new Phone(samples);
    if (
      !(await Promise.race([
        phone.killAtWrite(write),
        phone.engine.requestAccess(),
      ]))
    ) {
      break;
    }
    phone.restart();
    await (write === 1 ? phone.engine.requestAccess() : phone.engine.sync());
    expect([phone.ranking, phone.nights]).toEqual([ranking, nights]);
  }
  expect(write).toBeGreaterThan(8);
});

test('access that goes off and on again during the import leaves no hole', async () => {
  const phone = new Phone(lastNights(300));
  phone.beforeRead(2, () => (phone.source.returnsNothing = true));
  phone.beforeRead(3, () => (phone.source.returnsNothing = false));
  await phone.engine.requestAccess();
  expect(phone.nights).toHaveLength(300);
});

describe('Re-import', () => {
  test('keeps the old nights until it has finished, and then only one copy', async () => {
    const samples = lastNights(200);
    const phone = await Phone.imported(samples);
    const { size } = phone.disk;
    phone.source.remove([samples[7].id], true);
    const counts = new Set();
    phone.engine.watch(() => counts.add(phone.nights.length));
    await phone.engine.reimport();
    expect([...counts]).toEqual([200, 199]);
    expect(phone.disk.size).toBe(size);
  });

  test('that fails leaves the old nights, and Retry finishes it', async () => {
    const samples = lastNights(200);
    const phone = await Phone.imported(samples);
    phone.source.remove([samples[199].id], true);
    phone.beforeRead(2, () =>
      Promise.reject(new SourceError('failed', 'No answer.')),
    );
    await phone.engine.reimport();
    expect([phone.nights.length, phone.failure.message]).toEqual([
      200,
      'No answer.',
    ]);
    await phone.engine.requestAccess();
    expect([phone.nights.length, phone.failure]).toEqual([199, null]);
  });

  test('that finds nothing clears the cache', async () => {
    const phone = await Phone.imported(lastNights(20));
    phone.source.returnsNothing = true;
    await phone.engine.reimport();
    expect(phone.nights).toEqual([]);
    expect(
      [...phone.disk.keys()].filter((key) => key.includes('samples')),
    ).toEqual([]);
  });

  test('that is automatic keeps the nights that the store has since hidden', async () => {
    const phone = await Phone.imported(lastNights(200));
    phone.source.hiddenBefore = phone.now - 30 * DAY_MS;
    phone.source.expireAnchors();
    await phone.engine.sync();
    expect(phone.state.anchor).toBe('1:200');
    expect(phone.nights).toEqual(phone.trueNights);
  });
});
