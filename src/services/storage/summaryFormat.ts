import { z } from 'zod';
import { DAY_MS, MINUTE_MS, weekdayOf } from '../../sleep/time';
import { type Night, REPORTS } from '../../sleep/types';
import { placeOf } from '../../utils/collections';

/** Bounded, so that every stored time can be shown as a date. */
const dayNumber = z.int().min(0).max(3_000_000);
const offset = z.number().min(-1440).max(1440);
/** Milliseconds from 00:00 UTC on the night's date. */
const time = z
  .number()
  .min(-7 * DAY_MS)
  .max(7 * DAY_MS);
/** Milliseconds, or a count. */
const size = z.number().min(0);

// prettier-ignore
const storedNight = z.tuple([
  dayNumber,
  time, time, time, time, // first start, last end, bedtime, wake time
  size, size, size, size, size, // deep, core, REM, awake, plain
  size, size, size, size, // wake-ups, longest stretch, in bed, samples
  size.nullable(), // mismatch with the night before
  size.nullable(), size, // main source and zone, as places in `names`
  offset,
  z.tuple([time, offset]).nullable(), // a clock change
]);

const sourceUse = z.object({
  id: z.string(),
  nights: size,
  firstDay: dayNumber,
  lastDay: dayNumber,
  reports: z.enum(REPORTS),
});
export type SourceUse = z.infer<typeof sourceUse>;

export const storedSummary = z.compile(
  z
    .object({
      names: z.array(z.string()),
      nights: z.array(storedNight),
      refusedDays: z.array(dayNumber),
      /** Every source in the block, whether switched on or off. */
      sources: z.array(sourceUse),
      /** What the nights were computed with: rival sources, best first. */
      ranking: z.array(z.string()),
      switchedOff: z.array(z.string()),
    })
    .refine(({ names, nights }) =>
      nights.every((row) => (row[15] ?? 0) in names && row[16] in names),
    ),
);
type StoredSummary = z.infer<typeof storedSummary>;

export interface BlockSummary extends Omit<StoredSummary, 'names' | 'nights'> {
  /** Oldest first. */
  nights: Night[];
}

export function packSummary(summary: BlockSummary): StoredSummary {
  const names: string[] = [];

  const ms = (minutes: number): number => Math.round(minutes * MINUTE_MS);
  const nights = summary.nights.map((night): z.infer<typeof storedNight> => {
    const { minutes, clock } = night;
    const zero = night.day * DAY_MS;
    return [
      night.day,
      night.firstStart - zero,
      night.lastEnd - zero,
      night.bedtime - zero,
      night.wakeTime - zero,
      ms(minutes.deep),
      ms(minutes.core),
      ms(minutes.rem),
      ms(minutes.awake),
      ms(minutes.unspecified),
      night.wakeUps,
      ms(night.longestStretchMin),
      ms(night.timeInBedMin),
      night.sampleCount,
      night.mismatchMin === null ? null : ms(night.mismatchMin),
      night.mainSourceId === null ? null : placeOf(names, night.mainSourceId),
      placeOf(names, clock.zone),
      clock.offsetMin,
      clock.change && [clock.change.at - zero, clock.change.offsetMin],
    ];
  });
  return { ...summary, names, nights };
}

export function unpackSummary(stored: StoredSummary): BlockSummary {
  const { names, nights, ...rest } = stored;
  return {
    ...rest,
    nights: nights.map((row) => {
      const zero = row[0] * DAY_MS;
      const change = row[18];
      return {
        day: row[0],
        weekday: weekdayOf(row[0]),
        firstStart: zero + row[1],
        lastEnd: zero + row[2],
        minutes: {
          deep: row[5] / MINUTE_MS,
          core: row[6] / MINUTE_MS,
          rem: row[7] / MINUTE_MS,
          awake: row[8] / MINUTE_MS,
          unspecified: row[9] / MINUTE_MS,
        },
        wakeUps: row[10],
        longestStretchMin: row[11] / MINUTE_MS,
        timeInBedMin: row[12] / MINUTE_MS,
        hasStages: row[5] + row[6] + row[7] > 0,
        sampleCount: row[13],
        bedtime: zero + row[3],
        wakeTime: zero + row[4],
        mainSourceId: row[15] === null ? null : names[row[15]],
        clock: {
          zone: names[row[16]],
          offsetMin: row[17],
          change: change && { at: zero + change[0], offsetMin: change[1] },
        },
        mismatchMin: row[14] === null ? null : row[14] / MINUTE_MS,
      };
    }),
  };
}
