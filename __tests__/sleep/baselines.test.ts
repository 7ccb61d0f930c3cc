import { comparisonText } from '../../src/screens/NightDetail/comparisonText';
import {
  baselineNights,
  compare,
  COMPARE_MODES,
} from '../../src/sleep/baselines';
import {
  ALL_STAGES,
  lasting,
  lastNights,
  night,
  nightsOf,
  TODAY,
} from '../support/samples';

function today(nights, baseline, name = 'deep') {
  return compare(
    nights[0],
    baselineNights(nights, TODAY, baseline),
    name,
    ALL_STAGES,
  );
}
const texts = (result, name = 'deep') =>
  COMPARE_MODES.map((mode) => comparisonText(name, result, mode));
/** Minutes of Deep, from today back. Null is a missing date. */
const deep = (...minutes) =>
  nightsOf(
    minutes.flatMap((value, age) =>
      value === null ? [] : lasting(TODAY - age, 'deep', value),
    ),
  );

test.each([
  ['d7', 7],
  ['d30', 30],
  ['y1', 365],
  ['all', 397],
])(
  '%s is the %i dates before the night, and none after it',
  (baseline, count) => {
    const earlier = baselineNights(
      nightsOf(lastNights(400)),
      TODAY - 2,
      baseline,
    );
    expect(earlier).toHaveLength(count);
    expect([earlier[0].day, earlier.at(-1).day]).toEqual([
      TODAY - 3,
      TODAY - 2 - count,
    ]);
  },
);

test('missing dates neither count as zero nor stretch the period', () => {
  const result = today(deep(90, 60, null, null, 50, null, null, 70, 500), 'd7');
  expect(result).toEqual({
    value: 90,
    count: 3,
    average: 60,
    difference: 30,
    percent: 50,
  });
  expect(texts(result)).toEqual(['+30 min', '+50%', '60 min']);
});

test('the weekday filter leaves one Saturday in 7 d and four in 30 d', () => {
  const saturdays = deep(...Array(40).fill(60)).filter(
    ({ weekday }) => weekday === 6,
  );
  expect(today(saturdays, 'd7')).toMatchObject({ count: 1, average: null });
  expect(today(saturdays, 'd30')).toMatchObject({ count: 4, average: 60 });
});

test('two nights are not enough, in any mode', () => {
  expect(texts(today(deep(90, 60, 60), 'all'))).toEqual(
    Array(3).fill('Not enough nights'),
  );
});

test('a zero average has no percentage', () => {
  const nights = nightsOf(
    lastNights(4, (day, age) => lasting(day, age ? 'core' : 'deep', 45)),
  );
  expect(texts(today(nights, 'd7'))).toEqual(['+45 min', '—', '0 min']);
});

test('fifteen nights of 60 min Deep among fifteen without stages average 60', () => {
  const stages = ['deep', 'asleep', 'deep', 'inBed'];
  const nights = nightsOf(
    lastNights(31, (day, age) =>
      lasting(day, stages[age % 4], age % 2 ? 400 : 60),
    ),
  );
  expect(today(nights, 'd30')).toMatchObject({ count: 15, average: 60 });
  expect(today(nights, 'd30', 'longest')).toMatchObject({
    count: 15,
    average: 60,
  });
  expect(today(nights, 'd30', 'total')).toMatchObject({
    count: 23,
    average: (900 + 3200) / 23,
  });
  expect(today(nights, 'd30', 'inBed')).toMatchObject({
    count: 30,
    average: 230,
  });
});

test('a night without the metric can still show the average', () => {
  const nights = nightsOf(
    lastNights(4, (day, age) => lasting(day, age ? 'deep' : 'asleep', 60)),
  );
  expect(texts(today(nights, 'd7'))).toEqual(['—', '—', '60 min']);
});

test('halves round away from zero, and there is no minus zero', () => {
  expect(texts(today(deep(97.5, 100, 100, 100), 'd7'))).toEqual([
    '−3 min',
    '−3%',
    '100 min',
  ]);
  expect(texts(today(deep(99.8, 100, 100, 100), 'd7'))).toEqual([
    '0 min',
    '0%',
    '100 min',
  ]);
});

test('wake-ups show one decimal at most', () => {
  const woken = 'core 23:00 01:00, awake 01:00 01:10, core 01:10 06:00';
  const nights = nightsOf(
    lastNights(4, (day, age) =>
      night(day, age < 2 ? woken : 'core 23:00 06:00'),
    ),
  );
  expect(texts(today(nights, 'd7', 'wakeUps'), 'wakeUps')).toEqual([
    '+0.7',
    '+200%',
    '0.3',
  ]);
});
