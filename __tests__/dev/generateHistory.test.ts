import { generateHistory } from '../../dev/histories/generate';
import { checkSamples } from '../../src/sleep/samples';
import { nightsOf, TODAY } from '../support/samples';

const ZONE = 'Europe/London';
const RECIPE = { name: 'twoYears', seed: 1, lastDay: TODAY, zone: ZONE };
const samples = generateHistory(RECIPE);
const nights = nightsOf(samples, { zone: ZONE });

test('the same seed generates the same samples', () => {
  expect(generateHistory(RECIPE)).toEqual(samples);
});

test('another seed generates other samples', () => {
  expect(generateHistory({ ...RECIPE, seed: 2 })[0]).not.toEqual(samples[0]);
});

test('every generated sample passes validation', () => {
  expect(checkSamples(samples).skipped).toEqual([]);
});

test('the newest night is lastDay', () => {
  expect(nights[0].day).toBe(TODAY);
});

test.each([
  ['staged', (night) => night.hasStages],
  ['plain', (night) => !night.hasStages && night.minutes.unspecified > 0],
  ['in-bed-only', (night) => night.mainSourceId === null],
  ['foreign-zone', (night) => night.clock.zone !== ZONE],
])('the default history includes %s nights', (_, predicate) => {
  expect(nights.some(predicate)).toBe(true);
});
