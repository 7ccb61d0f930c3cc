import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import type { Weekday } from '../../../sleep/types';
import { CHART_TEXT_SCALE } from '../../../theme';
import { WEEKDAY_NAMES } from '../../../utils/words';

export const WEEKDAY_LABEL_WIDTH = 16;
const LINE_HEIGHT = 14;
const LABELLED_WEEKDAYS: Weekday[] = [1, 3, 5, 7];

/** Labels every second row of a seven-row parent, to the left of that parent. */
export function WeekdayLabels(): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      {LABELLED_WEEKDAYS.map((weekday) => (
        <Typography
          key={weekday}
          variant="tick"
          maxFontSizeMultiplier={CHART_TEXT_SCALE}
          style={[styles.label, { top: `${(100 * (weekday - 0.5)) / 7}%` }]}
        >
          {WEEKDAY_NAMES[weekday][0]}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -WEEKDAY_LABEL_WIDTH,
    width: WEEKDAY_LABEL_WIDTH,
  },
  label: {
    position: 'absolute',
    marginTop: -LINE_HEIGHT / 2,
    lineHeight: LINE_HEIGHT,
  },
});
