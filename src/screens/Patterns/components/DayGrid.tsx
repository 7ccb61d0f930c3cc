import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import type { Measure } from '../../../sleep/measures';
import { keyOf } from '../../../sleep/time';
import { WEEKDAYS } from '../../../sleep/types';
import type { DayRange } from '../../../stores/RangeStatistics';
import {
  CHART_TEXT_SCALE,
  themed,
  TOUCH_TARGET,
  usePalette,
} from '../../../theme';
import { range } from '../../../utils/collections';
import { formatDay, formatMeasure } from '../../../utils/format';
import { shortWeekday } from '../../../utils/words';
import { mondayOf, weeksIn } from '../calendar';
import type { Heat } from '../useHeat';

const FIRST_STRONG_LEVEL = 3;

interface Props {
  days: DayRange;
  measure: Measure;
  heat: ReadonlyMap<number, Heat>;
  onOpen(day: number): void;
}

/** A few weeks as a wall calendar, in which each night can be tapped. */
export function DayGrid({ days, measure, heat, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();

  const cell = (day: number): ReactElement => {
    const inRange = day >= days.first && day <= days.last;
    const night = inRange && heat.get(day);
    const number = formatDay(day, 'D');
    const date =
      number === '1' || day === days.first ? formatDay(day, 'D MMM') : number;
    if (!night) {
      return (
        <View key={day} aria-hidden style={[styles.cell, styles.empty]}>
          <Typography variant="tick" maxFontSizeMultiplier={CHART_TEXT_SCALE}>
            {inRange && date}
          </Typography>
        </View>
      );
    }
    const { level, value } = night;
    const text = formatMeasure(measure, value);
    const color =
      (level ?? 0) >= FIRST_STRONG_LEVEL ? palette.card : palette.text;
    return (
      <Touchable
        key={day}
        testID={`day-${keyOf(day)}`}
        aria-label={`${formatDay(day, 'MMMM YYYY, dddd')} ${date}, ${value === null ? 'not measured' : text}`}
        onPress={() => onOpen(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.face,
            level === null
              ? styles.unmeasured
              : { backgroundColor: palette.heat[level] },
          ]}
        >
          <Typography
            variant="tick"
            maxFontSizeMultiplier={CHART_TEXT_SCALE}
            style={[styles.date, { color }]}
          >
            {date}
          </Typography>
          <Typography
            variant="tick"
            maxFontSizeMultiplier={CHART_TEXT_SCALE}
            style={{ color }}
          >
            {text}
          </Typography>
        </View>
      </Touchable>
    );
  };

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Typography
            key={weekday}
            variant="tick"
            centred
            maxFontSizeMultiplier={CHART_TEXT_SCALE}
            style={styles.cell}
          >
            {shortWeekday(weekday)}
          </Typography>
        ))}
      </View>
      {range(0, weeksIn(days) - 1).map((week) => {
        const monday = mondayOf(days.first) + week * 7;
        return (
          <View key={week} style={styles.week}>
            {range(monday, monday + 6).map(cell)}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    week: { flexDirection: 'row' },
    // On the smallest phone, seven targets reach into the padding around them.
    grid: { alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH_TARGET },
    cell: { flex: 1, padding: 1.5 },
    empty: {
      minHeight: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    face: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 7,
    },
    unmeasured: { borderWidth: 1, borderColor: palette.stage.unspecified },
    date: { fontWeight: '700' },
  }),
);
