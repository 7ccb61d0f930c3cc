import fc from 'fast-check';
import { SourceError } from '../../src/services/health/SleepSource';
import { contentsOf } from '../../src/sleep/contents';
import { checkSamples } from '../../src/sleep/samples';
import { DAY_MS } from '../../src/sleep/time';
import { anySample, SOURCES } from '../support/arbitraries';
import { Phone } from '../support/Phone';
import { night, TODAY, trimmed } from '../support/samples';

const RUNS = Number(process.env.MODEL_RUNS ?? 200);
const SEED = Number(process.env.MODEL_SEED ?? 1);

// Few ids make rewrites common. Ages gather at the edges of blocks and pages.
const anyId = fc.nat(40).map((n) => `id-${n}`);
const ages = fc
  .tuple(fc.constantFrom(0, 12, 87, 177, 400), fc.nat(7))
  .map(([a, b]) => a + b);
const samples = fc.array(
  fc.tuple(anySample(ages), anyId).map(([sample, id]) => ({ ...sample, id })),
  { maxLength: 12, size: 'max' },
);
const nth = fc.integer({ min: 1, max: 8 });
const step = (name, ...parts) => fc.tuple(fc.constant(name), ...parts);

const storeChange = fc.oneof(
  step('save', samples),
  step('remove', fc.array(anyId)),
  step('expire'),
);
const anyStep = fc.oneof(
  { arbitrary: storeChange, weight: 4 },
  {
    arbitrary: step(
      'run',
      fc.array(fc.constantFrom('sync', 'sync', 'reimport'), {
        minLength: 1,
        maxLength: 3,
      }),
    ),
    weight: 5,
  },
  { arbitrary: step('duringRead', nth, storeChange), weight: 2 },
  step('failRead', nth, fc.constantFrom('failed', 'later', 'denied')),
  step('slowRead', nth),
  step('failWrite', nth),
  step('kill', nth),
  step('restart'),
  step('wait', fc.nat(10)),
  step('choose', fc.shuffledSubarray(SOURCES), fc.nat(3)),
);

const STEPS = {
  save: (phone, saved) => phone.source.save(saved),
  remove: (phone, ids) => phone.source.remove(ids),
  expire: (phone) => phone.source.expireAnchors(),
  duringRead: (phone, n, change) =>
    phone.beforeRead(n, () => take(phone, change)),
  failRead: (phone, n, kind) =>
    phone.beforeRead(n, () => Promise.reject(new SourceError(kind, kind))),
  slowRead: (phone, n) =>
    phone.beforeRead(n, () => new Promise((resolve) => setTimeout(resolve, 0))),
  failWrite(phone, n) {
    let writes = 0;
    phone.beforeWrite = () =>
      ++writes === n ? Promise.reject(new Error('Disk full')) : undefined;
  },
  kill(phone, n) {
    phone.killed = phone.killAtWrite(n);
  },
  restart: (phone) => phone.restart(),
  wait: (phone, days) => (phone.now += days * DAY_MS),
  run: (phone, triggers) =>
    untilDoneOrKilled(
      phone,
      Promise.all(triggers.map((name) => phone.engine[name]())),
    ),
  choose: (phone, order, off) =>
    untilDoneOrKilled(
      phone,
      phone.engine.chooseSources(
        order.map((id, i) => ({ id, enabled: i !== off })),
      ),
    ),
};

const take = (phone, [name, ...details]) => STEPS[name](phone, ...details);

async function untilDoneOrKilled(phone, work) {
  if ((await Promise.race([work, phone.killed ?? work])) === 'killed') {
    phone.killed = undefined;
    phone.restart();
  }
}

test(
  'after any faults, one clean sync gives the nights computed from scratch',
  async () => {
    const sequences = fc.array(anyStep, { maxLength: 24, size: 'max' });
    const property = fc.asyncProperty(
      samples,
      sequences,
      async (first, steps) => {
        const phone = new Phone(first);
        phone.beforeRead(1, () =>
          Promise.reject(new SourceError('later', 'The steps run the import.')),
        );
        await phone.engine.requestAccess();
        for (const each of steps) {
          await take(phone, each);
        }

        delete phone.source.readPage;
        phone.beforeWrite = () => {};
        // A wholly empty store looks like refused access, and may remove nothing.
        if (phone.source.samples.length === 0) {
          phone.source.save(night(TODAY - 50, 'core 23:00 06:00'));
        }
        await phone.engine.sync();
        const { usable, skipped } = checkSamples(phone.source.samples);
        expect(phone.failure).toBeNull();
        expect([...phone.state.live.skipped].sort()).toEqual(skipped.sort());
        expect(phone.nights).toEqual(phone.trueNights);

        phone.source.failure = new SourceError(
          'later',
          'Only the disk may answer now.',
        );
        await phone.reopen();
        const { live, sources } = phone.state;

        const contents = await Promise.all(
          live.blocks.map((block) => phone.engine.readContents(block)),
        );
        expect(phone.nights).toEqual(phone.trueNights);
        expect(contents.flatMap((block) => [...block.values()])).toEqual(
          trimmed(usable, { ranking: phone.ranking }).map(contentsOf),
        );

        expect(sources.map(({ id }) => id)).toEqual(
          expect.arrayContaining(usable.map((s) => s.sourceId)),
        );
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUNS });
  },
  60_000 + RUNS * 1000,
);
