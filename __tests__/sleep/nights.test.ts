import { contentsOf } from '../../src/sleep/contents';
import { findZone, fixedZone } from '../../src/sleep/zones';
import { at, dayOf, night, nightsOf, TODAY, trimmed } from '../support/samples';

test('a night with a nap, worked out whole', () => {
  const samples = [
    ...night(
      TODAY,
      'core 23:00 01:00, awake 01:00 01:10, deep 01:10 06:00, asleep 15:00 15:30',
    ),
    ...night(TODAY, 'asleep 22:45 06:00', 'App'),
    ...night(TODAY, 'inBed 22:30 06:15', 'Phone'),
  ];
  expect(nightsOf(samples)).toEqual([
    {
      day: TODAY,
      weekday: 6,
      firstStart: at(TODAY, '22:30'),
      lastEnd: at(TODAY, '15:30'),
      minutes: { deep: 290, core: 120, rem: 0, awake: 10, unspecified: 45 },
      wakeUps: 1,
      longestStretchMin: 290,
      timeInBedMin: 495,
      hasStages: true,
      sampleCount: 6,
      bedtime: at(TODAY, '22:45'),
      wakeTime: at(TODAY, '06:00'),
      mainSourceId: 'Watch',
      clock: { zone: 'UTC', offsetMin: 0, change: null },
      mismatchMin: null,
    },
  ]);
  expect(contentsOf(trimmed(samples)[0])).toMatchObject({
    inBed: [{ start: at(TODAY, '22:30'), end: at(TODAY, '06:15') }],
    otherPeriods: [{ start: at(TODAY, '15:00'), asleepMin: 30 }],
    sources: [
      { sourceId: 'Watch', reports: 'stages', usedMin: 450, trimmedMin: 0 },
      { sourceId: 'App', reports: 'sleep', usedMin: 15, trimmedMin: 420 },
      { sourceId: 'Phone', reports: 'inBed', usedMin: 0, trimmedMin: 0 },
    ],
  });
});

test('a night in two zones takes the clock of its main sleep', () => {
  const [found] = nightsOf([
    ...night(TODAY, 'core 19:00 19:30', 'Watch', { timeZone: 'Europe/London' }),
    ...night(TODAY, 'core 04:00 11:00', 'Watch', {
      timeZone: 'America/New_York',
    }),
  ]);
  expect(found.clock).toEqual({
    zone: 'America/New_York',
    offsetMin: -300,
    change: null,
  });
});

test('an offset that agrees with the phone keeps the phone’s clock change', () => {
  const day = dayOf('2026-03-08');
  const samples = night(day, 'core 04:00 11:00', 'Watch', {
    utcOffsetMin: -300,
  });
  expect(
    nightsOf(samples, { zone: 'America/New_York' })[0].clock.change,
  ).toEqual({
    at: at(day, '07:00'),
    offsetMin: -240,
  });
});

test.each([
  ['America/New_York', '2025-11-02T05:59:59.999Z', -240],
  ['America/New_York', '2025-11-02T06:00:00Z', -300],
  ['Australia/Lord_Howe', '2025-10-04T15:29:00Z', 630],
  ['Australia/Lord_Howe', '2025-10-04T15:30:00Z', 660],
  ['Asia/Kathmandu', '2026-01-01T18:15:00Z', 345],
  ['Pacific/Apia', '2011-12-30T10:00:00Z', 840],
  ['GMT+0900', '2026-01-01T00:00:00Z', 540],
])('%s at %s is %i min from UTC', (name, instant, offset) => {
  expect(findZone(name).offsetAt(Date.parse(instant))).toBe(offset);
});

test('impossible zones and offsets are not used', () => {
  expect([findZone('Nowhere/Land'), fixedZone(NaN), fixedZone(5000)]).toEqual([
    null,
    null,
    null,
  ]);
  expect(fixedZone(-210).name).toBe('UTC-03:30');
});
