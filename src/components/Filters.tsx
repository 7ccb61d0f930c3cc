import { observer } from 'mobx-react-lite';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Stage, STAGES, type Weekday, WEEKDAYS } from '../sleep/types';
import { usePreferences } from '../stores';
import { OUTLINE, RADIUS, SPACE, themed, usePalette } from '../theme';
import { MEASURE_NAMES, shortWeekday, WEEKDAY_NAMES } from '../utils/words';
import { Swatch } from './Swatch';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Chips touch, so that seven targets fit the smallest phone; faces stand apart. */
const INSET = 3;

interface ChipProps<T> {
  value: T;
  isChecked: boolean;
  onToggle(value: T): void;
}

const WeekdayChip = memo(
  ({ value, isChecked, onToggle }: ChipProps<Weekday>): ReactElement => {
    const styles = useStyles();
    return (
      <Touchable
        role="checkbox"
        aria-label={WEEKDAY_NAMES[value]}
        aria-checked={isChecked}
        onPress={() => onToggle(value)}
        style={styles.chip}
      >
        <View style={[styles.face, isChecked && styles.chosenDay]}>
          <Typography variant="label" quiet={!isChecked}>
            {shortWeekday(value)}
          </Typography>
        </View>
      </Touchable>
    );
  },
);

const StageChip = memo(
  ({ value, isChecked, onToggle }: ChipProps<Stage>): ReactElement => {
    const styles = useStyles();
    const colour = usePalette().stage[value];
    return (
      <Touchable
        role="checkbox"
        aria-label={MEASURE_NAMES[value]}
        aria-checked={isChecked}
        onPress={() => onToggle(value)}
        style={styles.chip}
      >
        <View
          style={[
            styles.face,
            isChecked && [styles.chosenStage, { borderColor: colour }],
          ]}
        >
          <Swatch colour={colour} hollow={!isChecked} />
          <Typography variant="label" quiet={!isChecked}>
            {MEASURE_NAMES[value]}
          </Typography>
        </View>
      </Touchable>
    );
  },
);

/** The weekday chips and stage toggles, which every screen shares. */
export const Filters = observer(() => {
  const styles = useStyles();
  const { values, toggleWeekday, toggleStage } = usePreferences();
  return (
    <View style={styles.filters}>
      <View role="group" aria-label="Weekdays" style={styles.group}>
        {WEEKDAYS.map((weekday) => (
          <WeekdayChip
            key={weekday}
            value={weekday}
            isChecked={values.weekdays.includes(weekday)}
            onToggle={toggleWeekday}
          />
        ))}
      </View>
      <View role="group" aria-label="Stages" style={styles.group}>
        {STAGES.map((stage) => (
          <StageChip
            key={stage}
            value={stage}
            isChecked={values.visibleStages.includes(stage)}
            onToggle={toggleStage}
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    filters: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: SPACE.sm,
      paddingHorizontal: SPACE.md - INSET,
    },
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      flexGrow: 1,
      flexBasis: 308,
    },
    chip: { flexGrow: 1, padding: INSET },
    face: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      borderRadius: RADIUS - 2,
      borderWidth: OUTLINE,
      borderColor: palette.outline,
    },
    chosenDay: {
      backgroundColor: palette.chosen,
      borderColor: palette.chosenOutline,
    },
    chosenStage: { backgroundColor: palette.card },
  }),
);
