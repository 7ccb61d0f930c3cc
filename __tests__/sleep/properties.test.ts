import fc from 'fast-check';
import { asleepMinutes } from '../../src/sleep/measures';
import { anySample, GRID_MS, SOURCES } from '../support/arbitraries';
import { nightsOf, trimmed } from '../support/samples';

const ranked = { ranking: SOURCES };
const withIds = (samples) =>
  samples.map((sample, index) => ({ ...sample, id: String(index) }));
const histories = fc
  .array(anySample(fc.nat(2)), { maxLength: 30, size: 'max' })
  .map(withIds);
const holds = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), { seed: 20270107, numRuns: 500 });

/** The five tests of the overlap rule, applied to each instant on its own. */
function winnerAt(samples, instant) {
  const stages = ['core', 'deep', 'rem'];
  const merits = (sample) => [
    samples.some(
      (s) =>
        s.sourceId === sample.sourceId &&
        s.day === sample.day &&
        stages.includes(s.stage),
    ),
    -SOURCES.indexOf(sample.sourceId),
    { awake: 2, unspecified: 0 }[sample.stage] ?? 1,
    sample.start,
    stages.indexOf(sample.stage),
    sample.day,
  ];
  return samples
    .filter((s) => s.stage !== 'inBed' && s.start <= instant && instant < s.end)
    .sort(
      (a, b) =>
        merits(b)
          .map((merit, i) => merit - merits(a)[i])
          .find(Boolean) ?? 0,
    )[0];
}

test('no instant counts twice, and each goes to the sample that the rules name', () => {
  holds(histories, (history) => {
    const nights = trimmed(history, ranked);
    const segments = nights.flatMap((night) => night.segments);
    const samples = nights.flatMap((night) => night.samples);
    const name = ({ stage, sourceId, day }) => `${stage} ${sourceId} ${day}`;
    for (const instant of new Set(
      samples.flatMap((s) => [s.start, s.end, s.end - GRID_MS]),
    )) {
      const winner = winnerAt(samples, instant);
      const covering = segments.filter(
        (s) => s.start <= instant && instant < s.end,
      );
      expect(covering.map(name)).toEqual(winner ? [name(winner)] : []);
    }
  });
});

test('shuffling the samples changes nothing', () => {
  const pairs = histories.chain((history) =>
    fc.tuple(
      fc.constant(history),
      fc.shuffledSubarray(history, { minLength: history.length }),
    ),
  );
  holds(pairs, ([history, shuffled]) => {
    expect(nightsOf(shuffled, ranked)).toEqual(nightsOf(history, ranked));
  });
});

test('duplicating the samples changes only their count', () => {
  holds(histories, (history) => {
    expect(nightsOf(withIds([...history, ...history]), ranked)).toEqual(
      nightsOf(history, ranked).map((night) => ({
        ...night,
        sampleCount: night.sampleCount * 2,
      })),
    );
  });
});

test('the longest stretch fits in the sleep, and the sleep in the time in bed', () => {
  holds(histories, (history) => {
    for (const night of nightsOf(history, ranked)) {
      expect(night.longestStretchMin).toBeLessThanOrEqual(asleepMinutes(night));
      expect(asleepMinutes(night) + night.minutes.awake).toBeLessThanOrEqual(
        night.timeInBedMin,
      );
    }
  });
});
