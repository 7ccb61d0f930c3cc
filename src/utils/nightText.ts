import type { Night, SegmentStage } from '../sleep/types';
import { formatRoundDuration, formatZone, speakDuration } from './format';
import { MEASURE_NAMES } from './words';

export function speakStages(
  night: Night,
  stages: readonly SegmentStage[],
): string {
  return stages
    .filter((stage) => night.minutes[stage] > 0)
    .map(
      (stage) =>
        `${MEASURE_NAMES[stage]} ${speakDuration(night.minutes[stage])}`,
    )
    .join(', ');
}

/** What is unusual about a night's clock: another zone, or a change in it. */
export function clockNotes(night: Night, phoneZone: string): string[] {
  const { zone, offsetMin, change } = night.clock;
  const notes = zone === phoneZone ? [] : [formatZone(zone)];
  if (change) {
    const shift = change.offsetMin - offsetMin;
    const size = formatRoundDuration(Math.abs(shift));
    notes.push(`Clocks went ${shift > 0 ? 'forward' : 'back'} ${size}`);
  }
  return notes;
}
