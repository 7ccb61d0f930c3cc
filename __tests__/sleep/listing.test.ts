import { barScale, sortNights, standoutTest } from '../../src/sleep/listing';
import { displayValue, measure, shownStages } from '../../src/sleep/measures';
import {
  ALL_STAGES,
  lasting,
  lastNights,
  night,
  nightsOf,
  TODAY,
} from '../support/samples';

const kinds = nightsOf([
  ...night(TODAY, 'inBed 23:00 06:30'),
  ...night(TODAY - 1, 'asleep 23:00 08:00'),
  ...night(
    TODAY - 2,
    'asleep 23:00 01:00, awake 01:00 01:30, asleep 01:30 06:00',
  ),
  ...night(TODAY - 3, 'deep 23:00 00:00, core 00:00 04:00, rem 04:00 04:30'),
  ...night(TODAY - 4, 'deep 23:00 00:00, awake 00:00 00:10, rem 00:10 02:10'),
]);
const values = (name, shown = ALL_STAGES) =>
  kinds.map((each) => measure(each, name, shown));
const ages = (nights) => nights.map(({ day }) => TODAY - day);

test('unknown is not zero', () => {
  expect(values('total')).toEqual([null, 540, 420, 330, 190]);
  expect(values('deep')).toEqual([null, null, null, 60, 60]);
  expect(values('awake')).toEqual([null, null, 30, 0, 10]);
  expect(values('wakeUps')).toEqual([null, null, 1, 0, 1]);
  expect(values('longest')).toEqual([null, null, 270, 330, 120]);
  expect(values('inBed')).toEqual([450, 540, 420, 330, 190]);
  expect(displayValue(kinds[1], 'longest', ALL_STAGES)).toBe(540);
});

test('plain sleep counts only while Deep, Core and REM are all visible', () => {
  expect(values('total', shownStages(['deep', 'core', 'rem']))).toEqual([
    null,
    540,
    390,
    330,
    180,
  ]);
  expect(values('total', shownStages(['deep', 'rem']))).toEqual([
    null,
    null,
    null,
    90,
    180,
  ]);
});

test('the scale is the largest visible total', () => {
  expect(barScale(kinds, ALL_STAGES)).toBe(540);
  expect(barScale(kinds, ['deep', 'rem'])).toBe(180);
});

test.each([
  ['date', [0, 1, 2, 3, 4]],
  ['visibleTotal', [1, 2, 3, 4, 0]],
  ['deep', [3, 4, 0, 1, 2]],
  ['rem', [4, 3, 0, 1, 2]],
  ['longest', [3, 2, 4, 0, 1]],
  ['fewestWakeUps', [3, 2, 4, 0, 1]],
])('by %s, unknowns sort last and equals newest first', (sortBy, expected) => {
  expect(ages(sortNights(kinds, sortBy, ALL_STAGES))).toEqual(expected);
});

describe('standouts', () => {
  const starred = (count, minutes, stage = 'core') => {
    const nights = nightsOf(
      lastNights(count, (day, age) => lasting(day, stage, minutes(age))),
    );
    const test = standoutTest(nights, ALL_STAGES);
    return nights.flatMap((each, age) =>
      test(each).map((name) => `${age} ${name}`),
    );
  };

  test('are the top tenth, rounded down', () => {
    expect(starred(19, (age) => 400 + age)).toEqual(['18 total', '18 longest']);
    expect(starred(20, (age) => 400 + age)).toHaveLength(4);
  });

  test('need ten nights', () => {
    expect(starred(9, (age) => 400 + age)).toEqual([]);
  });

  test('must beat the median', () => {
    expect(starred(30, () => 400)).toEqual([]);
  });

  test('are not earned by the stretch of a night that records no waking', () => {
    expect(starred(10, (age) => 400 + age, 'asleep')).toEqual(['9 total']);
  });
});
