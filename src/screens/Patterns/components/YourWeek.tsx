import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { DAY_MIN } from '../../../sleep/time';
import { WEEKDAYS } from '../../../sleep/types';
import { meanClockTime, shorterArc } from '../../../sleep/week';
import { useClock } from '../../../stores';
import type { PatternStatistics } from '../../../stores/PatternStatistics';
import { CHART_TEXT_SCALE, SPACE, themed } from '../../../theme';
import { formatClock, formatMeasure } from '../../../utils/format';
import { modulo } from '../../../utils/math';
import {
  MEASURE_NAMES,
  shortWeekday,
  WEEKDAY_NAMES,
} from '../../../utils/words';
import { Figure } from './Figure';

const MIN_NIGHTS = 3;

interface Props {
  statistics: PatternStatistics;
}

export const YourWeek = observer(({ statistics }: Props) => {
  const styles = useStyles();
  const { uses24Hours } = useClock();
  const { measure, weekdayMeans } = statistics;
  const { nights, usualHours } = statistics.range;

  // Bars are placed around the usual bedtime, so a day sleeper's fit as well.
  const usual = meanClockTime(
    [...usualHours.values()].map(({ bedtime }) => bedtime),
  );
  const rows = WEEKDAYS.flatMap((weekday) => {
    const hours = usualHours.get(weekday);
    return hours
      ? {
          weekday,
          start: shorterArc(usual, hours.bedtime),
          length: modulo(hours.wakeTime - hours.bedtime, DAY_MIN),
          times: [hours.bedtime, hours.wakeTime].map((time) =>
            formatClock(Math.round(time), uses24Hours),
          ),
          mean: formatMeasure(measure, weekdayMeans.get(weekday) ?? null),
        }
      : [];
  });
  const from = Math.min(...rows.map(({ start }) => start));
  const span =
    Math.max(...rows.map(({ start, length }) => start + length)) - from || 1;
  const timeWidth = { minWidth: uses24Hours ? 34 : 54 };

  return (
    <Figure
      title="Your week"
      aside={MEASURE_NAMES[measure]}
      meaning="Your mean bedtime and wake time, by the morning on which the night ends."
      lacking={
        nights.length < MIN_NIGHTS &&
        `This needs ${MIN_NIGHTS} in the chosen range.`
      }
    >
      {rows.map(({ weekday, start, length, times, mean }) => (
        <View
          key={weekday}
          accessible
          role="img"
          aria-label={`${WEEKDAY_NAMES[weekday]}s: ${times.join(' to ')}, ${MEASURE_NAMES[measure]} ${mean}`}
          style={styles.row}
        >
          <Typography
            variant="label"
            maxFontSizeMultiplier={CHART_TEXT_SCALE}
            style={styles.day}
          >
            {shortWeekday(weekday)}
          </Typography>
          <Typography
            variant="tick"
            centred
            maxFontSizeMultiplier={CHART_TEXT_SCALE}
            style={timeWidth}
          >
            {times[0]}
          </Typography>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  left: `${(100 * (start - from)) / span}%`,
                  width: `${(100 * length) / span}%`,
                },
              ]}
            />
          </View>
          <Typography
            variant="tick"
            centred
            maxFontSizeMultiplier={CHART_TEXT_SCALE}
            style={timeWidth}
          >
            {times[1]}
          </Typography>
          <Typography
            variant="label"
            maxFontSizeMultiplier={CHART_TEXT_SCALE}
            style={styles.mean}
          >
            {mean}
          </Typography>
        </View>
      ))}
    </Figure>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    day: { width: 36 },
    track: { flex: 1 },
    bar: { height: 12, borderRadius: 6, backgroundColor: palette.stage.deep },
    mean: { width: 54, textAlign: 'right' },
  }),
);
