import { runsOf, segmentAt } from '../../src/screens/Timeline/laneShape';
import { dayOf, night, nightsOf, TODAY, trimmed } from '../support/samples';

function computeNight(samples, zone = 'UTC') {
  const [summary] = nightsOf(samples, { zone });
  const [{ segments }] = trimmed(samples, { zone });
  return { summary, segments };
}

describe('runsOf', () => {
  test('gives minutes after 18:00', () => {
    const { summary, segments } = computeNight(
      night(TODAY, 'core 23:00 06:00'),
    );
    expect(runsOf(summary, segments)).toEqual([300, 720]);
  });

  test('splits a segment around a skipped hour', () => {
    const { summary, segments } = computeNight(
      night(dayOf('2026-03-08'), 'core 04:00 11:00'),
      'America/New_York',
    );
    expect(runsOf(summary, segments)).toEqual([300, 480, 540, 780]);
  });

  test('gives each pass of a repeated hour half of that hour', () => {
    const { summary, segments } = computeNight(
      night(dayOf('2025-11-02'), 'deep 05:00 06:00, rem 06:00 07:00'),
      'America/New_York',
    );
    expect(runsOf(summary, segments)).toEqual([420, 450, 450, 480]);
  });
});

describe('segmentAt with a tolerance of 8 min', () => {
  const { summary, segments } = computeNight(
    night(TODAY, 'core 23:00 01:00, awake 01:00 01:01, deep 01:01 02:00'),
  );

  test.each([
    ['inside a long segment', 360, 'core'],
    ['near a thin segment', 415, 'awake'],
    ['just past the last segment', 485, 'deep'],
    ['far from every segment', 500, undefined],
  ])('%s, at minute %d, gives %s', (_, minute, expectedStage) => {
    expect(segmentAt(summary, segments, minute, 8)?.stage).toBe(expectedStage);
  });
});
