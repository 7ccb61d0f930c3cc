import { displayValue } from '../../sleep/measures';
import { hasSleep } from '../../sleep/nights';
import type { Night, SegmentStage } from '../../sleep/types';
import { formatCount, formatDuration, NO_VALUE } from '../../utils/format';

export interface RowText {
  total: string;
  /** Stands in place of the bar, where there is none to draw. */
  note: string | null;
  longest: string;
  wakeUps: string;
}

export function rowText(night: Night, shown: readonly SegmentStage[]): RowText {
  const total = displayValue(night, 'total', shown);
  const wakeUps = displayValue(night, 'wakeUps', shown);
  const noStages = total === null ? 'No stage data' : null;
  return {
    total: formatDuration(total),
    note: hasSleep(night)
      ? noStages
      : `In bed ${formatDuration(night.timeInBedMin)}, no sleep recorded`,
    longest: `Longest stretch ${formatDuration(displayValue(night, 'longest', shown))}`,
    wakeUps:
      wakeUps === null
        ? `Wake-ups ${NO_VALUE}`
        : formatCount(wakeUps, 'wake-up'),
  };
}
