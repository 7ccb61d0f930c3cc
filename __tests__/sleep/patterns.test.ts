import { regularityIndex } from '../../src/sleep/regularity';
import { HOUR_MS } from '../../src/sleep/time';
import { trackerChanges, trendPoints } from '../../src/sleep/trend';
import { meanClockTime, usualHours, weekendShift } from '../../src/sleep/week';
import {
  ALL_STAGES,
  at,
  dayOf,
  lasting,
  night,
  nightsOf,
} from '../support/samples';

const TUESDAY = dayOf('2026-01-06');
const USUAL = 'core 23:00 07:00';
const LATE = 'core 01:00 09:00';
/** One text for each night from Monday evening on. Null is a missing night. */
const week = (...texts) =>
  nightsOf(texts.flatMap((text, i) => (text ? night(TUESDAY + i, text) : [])));

describe('the Sleep Regularity Index', () => {
  test.each([
    [
      'identical nights',
      100,
      [USUAL, USUAL, USUAL, USUAL, USUAL, USUAL, USUAL],
    ],
    [
      'every second night 2 h later',
      66.67,
      [USUAL, LATE, USUAL, LATE, USUAL, LATE, USUAL],
    ],
    [
      'Friday and Saturday 2 h later',
      88.89,
      [USUAL, USUAL, USUAL, USUAL, LATE, LATE, USUAL],
    ],
    [
      'a nap on day three',
      97.22,
      [
        USUAL,
        USUAL,
        `${USUAL}, asleep 14:00 15:00`,
        USUAL,
        USUAL,
        USUAL,
        USUAL,
      ],
    ],
  ])('of %s is %d', (_, expected, texts) => {
    expect(regularityIndex(week(...texts))).toBeCloseTo(expected, 2);
  });

  test('needs five pairs of consecutive nights with sleep', () => {
    const three = [USUAL, USUAL, USUAL];
    expect(regularityIndex(week(...three, null, ...three))).toBeNull();
    expect(
      regularityIndex(week(...three, 'inBed 23:00 07:00', ...three)),
    ).toBeNull();
    expect(regularityIndex(week(...three, null, ...three, USUAL))).toBe(100);
  });

  test('counts sleep that runs past 18:00 where it falls', () => {
    const samples = [0, 1, 2, 3, 4, 5].flatMap((i) =>
      night(TUESDAY + i, 'core 12:00 12:00', 'Watch', {
        end: at(TUESDAY + i, '12:00') + 8 * HOUR_MS,
      }),
    );
    // Only the first evening lacks the two hours that spill into every other.
    expect(regularityIndex(nightsOf(samples))).toBeCloseTo(
      100 - (200 * 2) / 120,
      6,
    );
  });
});

test('clock times average on a circle', () => {
  expect(meanClockTime([23 * 60, 60])).toBe(0);
  const tuesdays = week(USUAL, null, null, null, null, null, null, LATE);
  expect([...usualHours(tuesdays)]).toEqual([
    [2, { bedtime: 0, wakeTime: 480 }],
  ]);
});

test('midpoints of 23:00 and 02:00 are a weekend shift of 3 h, by the shorter arc', () => {
  const [early, late] = ['core 20:00 02:00', 'core 23:00 05:00'];
  expect(
    weekendShift(week(early, early, early, early, late, late, early)),
  ).toBe(180);
  expect(weekendShift(week(late, late, late, late, early, early, late))).toBe(
    -180,
  );
  expect(weekendShift(week(early, early, early, early, late))).toBeNull();
});

test('the rolling mean leaves out missing nights and those without the measure', () => {
  const nights = week(
    'deep 23:00 00:00',
    'asleep 23:00 07:00',
    'deep 23:00 01:00',
    null,
    'deep 23:00 23:30',
  );
  expect(trendPoints(nights, 'deep', ALL_STAGES, 3)).toEqual([
    { day: TUESDAY, value: 60, rollingMean: 60 },
    { day: TUESDAY + 2, value: 120, rollingMean: 90 },
    { day: TUESDAY + 4, value: 30, rollingMean: 75 },
  ]);
});

test('a tracker that stands in for two nights is no change of tracker', () => {
  const samples = [...'WWWRRWRRRR'].flatMap((source, i) =>
    lasting(TUESDAY + i, 'core', 400, source),
  );
  expect(trackerChanges(nightsOf(samples))).toEqual([
    { day: TUESDAY + 6, sourceId: 'R' },
  ]);
});
