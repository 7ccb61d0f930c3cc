import type { Preferences } from '../../services/storage/settingsFormat';
import { MIN_BASELINE_NIGHTS } from '../../sleep/baselines';
import { MINUTE_MS } from '../../sleep/time';
import { type Night, STAGES, WEEKDAYS } from '../../sleep/types';
import { formatDuration } from '../../utils/format';
import { round } from '../../utils/math';
import { joinWords, MEASURE_NAMES, WEEKDAY_NAMES } from '../../utils/words';

/** What a reader needs to know to make sense of the table. */
export function footnotes(
  night: Night,
  { weekdays, visibleStages }: Preferences,
  earlier: { matching: number; all: number },
): string[] {
  const notes: string[] = [];
  if (weekdays.length < WEEKDAYS.length) {
    const days = joinWords(
      weekdays.map((weekday) => `${WEEKDAY_NAMES[weekday]}s`),
    );
    notes.push(`Averages use ${days} only.`);
  }
  if (earlier.matching < MIN_BASELINE_NIGHTS) {
    const cause =
      earlier.all >= MIN_BASELINE_NIGHTS
        ? `The weekday filter leaves ${earlier.matching} of this period’s ${earlier.all}.`
        : `This period has ${earlier.matching}.`;
    notes.push(
      `An average needs ${MIN_BASELINE_NIGHTS} earlier nights. ${cause}`,
    );
  }
  if (visibleStages.length < STAGES.length) {
    const stages = joinWords(
      visibleStages.map((stage) => MEASURE_NAMES[stage]),
    );
    notes.push(`The visible total counts ${stages}.`);
  }
  const span = (night.lastEnd - night.firstStart) / MINUTE_MS;
  if (span > night.timeInBedMin + 1) {
    notes.push(
      `From first sample to last is ${round(span)} min (${formatDuration(span)}). Time in bed leaves out gaps of over 2 h.`,
    );
  }
  return notes;
}
