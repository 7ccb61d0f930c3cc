import { displayValue } from '../../sleep/measures';
import { hasSleep } from '../../sleep/nights';
import type { Night, SegmentStage } from '../../sleep/types';
import {
  formatCount,
  formatDuration,
  NO_VALUE,
  speakDuration,
} from '../../utils/format';

export interface RowText {
  total: string;
  /** Stands in place of the bar, where there is none to draw. */
  note: string | null;
  longest: string;
  wakeUps: string;
  spoken: string;
}

export function rowText(night: Night, shown: readonly SegmentStage[]): RowText {
  const total = displayValue(night, 'total', shown);
  const longest = displayValue(night, 'longest', shown);
  const count = displayValue(night, 'wakeUps', shown);
  const wakeUps = count === null ? null : formatCount(count, 'wake-up');
  const inBed = (duration: typeof formatDuration): string =>
    `In bed ${duration(night.timeInBedMin)}, no sleep recorded`;
  const noStages = total === null ? 'No stage data' : null;
  return {
    total: formatDuration(total),
    note: hasSleep(night) ? noStages : inBed(formatDuration),
    longest: `Longest stretch ${formatDuration(longest)}`,
    wakeUps: wakeUps ?? `Wake-ups ${NO_VALUE}`,
    spoken: hasSleep(night)
      ? [
          noStages ?? `Total ${speakDuration(total)}`,
          `Longest stretch ${speakDuration(longest)}`,
          wakeUps ?? 'Wake-ups not recorded',
        ].join('. ')
      : inBed(speakDuration),
  };
}
