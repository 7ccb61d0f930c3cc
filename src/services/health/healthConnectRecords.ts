import type { RecordResult } from 'react-native-health-connect';
import type { SourceSample, SourceStage } from '../../sleep/types';

/** The bridge sends the offset, though its type leaves it out. */
export type SleepRecord = RecordResult<'SleepSession'> & {
  startZoneOffset?: { totalSeconds: number } | null;
};

const UNKNOWN_STAGE = 0;

/** By `SleepSessionRecord.STAGE_TYPE_*`. Out of bed counts as awake. */
const STAGES: readonly SourceStage[] = [
  'inBed',
  'awake',
  'asleepUnspecified',
  'awake',
  'core',
  'deep',
  'rem',
  'awake',
];

/** Health Connect names a source only by its package. */
const APP_NAMES = new Map([
  ['android', 'This phone'],
  ['com.fitbit.FitbitMobile', 'Fitbit'],
  ['com.garmin.android.apps.connectmobile', 'Garmin Connect'],
  ['com.google.android.apps.fitness', 'Google Fit'],
  ['com.huami.watch.hmwatchmanager', 'Zepp'],
  ['com.ouraring.oura', 'Oura'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.urbandroid.sleep', 'Sleep as Android'],
  ['com.whoop.android', 'WHOOP'],
  ['com.withings.wiscale2', 'Withings'],
  ['com.xiaomi.wearable', 'Mi Fitness'],
  ['fi.polar.polarflow', 'Polar Flow'],
]);

export function recordIdOf(record: SleepRecord): string {
  return record.metadata?.id ?? record.startTime;
}

/** The whole record as time in bed, and then each of its stages. */
export function recordSamples(record: SleepRecord): SourceSample[] {
  const recordId = recordIdOf(record);
  const sourceId = record.metadata?.dataOrigin ?? '';
  const seconds = record.startZoneOffset?.totalSeconds;
  const stages = record.stages ?? [];
  const whole = { startTime: record.startTime, endTime: record.endTime };
  const parts = stages.some(({ stage }) => stage !== UNKNOWN_STAGE)
    ? stages.map((part) => ({
        ...part,
        stage: STAGES[part.stage] ?? 'unknown',
      }))
    : [{ ...whole, stage: 'asleepUnspecified' }];
  return [{ ...whole, stage: 'inBed' }, ...parts].map((part, index) => ({
    id: `${recordId}:${index}`,
    recordId,
    start: instantOf(part.startTime),
    end: instantOf(part.endTime),
    stage: part.stage,
    sourceId,
    sourceName: APP_NAMES.get(sourceId) ?? sourceId,
    utcOffsetMin: seconds === undefined ? undefined : seconds / 60,
  }));
}

/** Java writes up to nine decimals, and JavaScript promises to read three. */
export function instantOf(text: string): number {
  return Date.parse(text.replace(/(\.\d{3})\d+/, '$1'));
}
