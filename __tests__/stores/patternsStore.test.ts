import { autorun } from 'mobx';
import { AppStores } from '../../src/stores/AppStores';
import { Phone } from '../support/Phone';
import { lastNights, night } from '../support/samples';

let stores;
let disposers;

beforeEach(async () => {
  const phone = await Phone.imported(
    lastNights(7, (day) => night(day, 'core 23:00 05:00, deep 05:00 06:00')),
  );
  stores = new AppStores(phone.services);
  disposers = [stores.start(), autorun(() => stores.patterns.statistics)];
  await phone.engine.sync();
});

afterEach(() => disposers.forEach((dispose) => dispose()));

test('a new measure reuses the range statistics', () => {
  const { range } = stores.patterns.statistics;
  stores.patterns.chooseMeasure('deep');
  expect(stores.patterns.statistics.range).toBe(range);
});

test('a stage toggle replaces the statistics instead of mutating them', () => {
  const previous = stores.patterns.statistics;
  stores.preferences.toggleStage('core');
  expect(previous.usualRange).toEqual([420, 420]);
  expect(stores.patterns.statistics.usualRange).toEqual([60, 60]);
});

test('a weekday toggle replaces the statistics instead of mutating them', () => {
  const previous = stores.patterns.statistics;
  stores.preferences.toggleWeekday(1);
  expect(previous.points).toHaveLength(7);
  expect(stores.patterns.statistics.points).toHaveLength(6);
});
