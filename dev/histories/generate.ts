import { DAY_MS, HOUR_MS, MINUTE_MS, weekdayOf } from '../../src/sleep/time';
import type { SourceSample, Span } from '../../src/sleep/types';
import { zoneOrLocal } from '../../src/sleep/zones';
import { range } from '../../src/utils/collections';
import { Dice } from './Dice';
import {
  PHONE,
  type Piece,
  recorded,
  RING,
  shredded,
  sleepCycles,
  WATCH,
} from './trackers';

/** Makes the samples of the night `age` nights before the newest. */
type NightMaker = (
  dice: Dice,
  day: number,
  zone: string,
  age: number,
) => SourceSample[];

export const HISTORIES = {
  twoYears: { title: 'Two mixed years', nights: 730, make: lifelikeNight },
  month: { title: 'One month', nights: 30, make: watchNight },
  oneNight: { title: 'One night', nights: 1, make: watchNight },
  inBedOnly: { title: 'A phone and no tracker', nights: 30, make: phoneNight },
  twoTrackers: {
    title: 'One month, two trackers',
    nights: 30,
    make: rivalNight(1),
  },
  tenYears: {
    title: 'Ten years, two trackers',
    nights: 3653,
    make: rivalNight(1),
  },
  tenfold: {
    title: 'Ten years, ten times the samples',
    nights: 3653,
    make: rivalNight(10),
  },
} satisfies Record<string, { title: string; nights: number; make: NightMaker }>;

export type HistoryName = keyof typeof HISTORIES;

export interface Recipe {
  name: HistoryName;
  seed: number;
  lastDay: number;
  zone: string;
}

/** The same recipe always gives the same samples, oldest first. */
export function generateHistory({
  name,
  seed,
  lastDay,
  zone,
}: Recipe): SourceSample[] {
  const { nights, make } = HISTORIES[name];
  const dice = new Dice(seed);
  return range(lastDay - nights + 1, lastDay).flatMap((day) =>
    make(dice, day, zone, lastDay - day),
  );
}

/** The newest night that is surely over. */
export function lastNight(now: number, zone: string): number {
  const wall = now + zoneOrLocal(zone).offsetAt(now) * MINUTE_MS;
  return Math.floor((wall - 10 * HOUR_MS) / DAY_MS);
}

/** Later at weekends, and longer in winter. */
function sleepOn(dice: Dice, day: number, zone: string): Span {
  const weekend = weekdayOf(day) >= 6;
  const season = 18 * Math.cos((2 * Math.PI * day) / 365.25);
  const bedtime =
    dice.around(weekend ? 5 : -52, 55) -
    zoneOrLocal(zone).offsetAt(day * DAY_MS);
  const length =
    dice.around((weekend ? 475 : 440) + season, 65) -
    (dice.chance(0.05) ? 100 : 0);
  const start = day * DAY_MS + Math.round(bedtime) * MINUTE_MS;
  return { start, end: start + Math.round(length) * MINUTE_MS };
}

function bedAround(dice: Dice, { start, end }: Span): Piece {
  const margin = (): number => Math.round(dice.between(4, 24)) * MINUTE_MS;
  return { start: start - margin(), end: end + margin(), stage: 'inBed' };
}

function phoneNight(dice: Dice, day: number, zone: string): SourceSample[] {
  return recorded(dice, PHONE, [bedAround(dice, sleepOn(dice, day, zone))]);
}

function watchNight(dice: Dice, day: number, zone: string): SourceSample[] {
  return recorded(
    dice,
    WATCH,
    sleepCycles(dice, WATCH, sleepOn(dice, day, zone)),
    zone,
  );
}

/** The ring disagrees with the watch, and names no zone. */
function rivalNight(density: number): NightMaker {
  return (dice, day, zone) => {
    const { start, end } = sleepOn(dice, day, zone);
    return [WATCH, RING].flatMap((tracker) => {
      const sleep = {
        start: Math.round(dice.around(start, 8 * MINUTE_MS)),
        end,
      };
      const pieces = [
        bedAround(dice, sleep),
        ...sleepCycles(dice, tracker, sleep),
      ];
      return recorded(
        dice,
        tracker,
        shredded(dice, pieces, density),
        tracker === WATCH ? zone : undefined,
      );
    });
  };
}

/** A phone alone, then a watch without stages, then with, and lately a ring too. */
function lifelikeNight(
  dice: Dice,
  day: number,
  home: string,
  age: number,
): SourceSample[] {
  const within = (newest: number, oldest: number): boolean =>
    age >= newest && age <= oldest;
  if (within(130, 138) || (age > 14 && dice.chance(0.04))) {
    return [];
  }
  if (age > 640) {
    return phoneNight(dice, day, home);
  }
  const zone = within(40, 49) ? 'Asia/Tokyo' : home;
  if (age === 39 || age === 50) {
    return [];
  }
  const sleep = sleepOn(dice, day, zone);
  const napStart = sleep.end + 7 * HOUR_MS;
  const nap: Piece = {
    start: napStart,
    end: napStart + 35 * MINUTE_MS,
    stage: 'asleepUnspecified',
  };
  const watched: Piece[] =
    age > 520
      ? [{ ...sleep, stage: 'asleepUnspecified' }]
      : sleepCycles(dice, WATCH, sleep);
  return [
    ...recorded(dice, PHONE, [bedAround(dice, sleep)], zone),
    ...recorded(dice, WATCH, within(70, 90) ? [] : watched, zone),
    ...recorded(dice, WATCH, age > 0 && dice.chance(0.05) ? [nap] : [], zone),
    ...recorded(
      dice,
      RING,
      age < 120 ? sleepCycles(dice, RING, sleep) : [],
      zone,
    ),
  ];
}
