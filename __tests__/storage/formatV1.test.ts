import { SourceError } from '../../src/services/health/SleepSource';
import { blockOf } from '../../src/services/storage/blocks';
import { PreferencesStore } from '../../src/stores/PreferencesStore';
import expected from '../fixtures/cache-v1/expected.json';
import storedValues from '../fixtures/cache-v1/storage.json';
import { Phone } from '../support/Phone';
import { dayOf } from '../support/samples';

// The fixture is what version 1.0.0 wrote for a generated history. Never
// regenerate it: every later version must open these exact values.

let phone;

beforeEach(async () => {
  phone = new Phone([], new Map(Object.entries(storedValues)));
  // With the health store locked, a re-import cannot mask an unreadable value.
  phone.source.failure = new SourceError('later', 'The phone is locked.');
  await phone.engine.sync();
});

test('restores every night', () => {
  expect(phone.nights).toMatchObject(expected.nights);
});

test('restores every segment', async () => {
  const segments = [];
  for (const { day } of [...expected.nights].reverse()) {
    const contentsByDay = await phone.engine.readContents(blockOf(day));
    segments.push(...contentsByDay.get(day).segments);
  }
  expect(segments).toEqual(expected.segments);
});

test('restores the order and enabled state of the sources', () => {
  expect(phone.state.sources).toEqual(expected.sources);
});

test('restores the sync anchor', () => {
  expect(phone.state.anchor).toBe(expected.anchor);
});

test('restores the ids of skipped samples', () => {
  expect(phone.state.live.skipped).toEqual(expected.skipped);
});

test('restores every setting', async () => {
  const preferences = new PreferencesStore(phone.storage);
  await preferences.load();
  expect({ ...preferences.values }).toMatchObject(expected.settings);
});

test('restores the sample of a disabled source', async () => {
  await phone.engine.chooseSources([{ id: 'Disabled app', enabled: true }]);
  expect(phone.nights[0].sampleCount).toBe(expected.nights[0].sampleCount + 1);
});

test('finds a deleted record through the stored Bloom filters', async () => {
  phone.source.readPage = async () => ({
    samples: [],
    deletedIds: ['record-1'],
    anchor: 'next-anchor',
    oldest: null,
    hiddenBefore: null,
  });
  await phone.engine.sync();
  expect(phone.nights).toMatchObject(
    expected.nights.filter(({ day }) => day !== dayOf('2025-09-14')),
  );
});
