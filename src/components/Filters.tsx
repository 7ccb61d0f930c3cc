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

interface ChipProps {
  text: string;
  accessibleName?: string;
  /** Gives the chip a swatch, and an outline of the same colour when checked. */
  stageColour?: string;
  isChecked: boolean;
  onPress(): void;
}

function Chip({
  text,
  accessibleName = text,
  stageColour,
  isChecked,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const checkedStyle = stageColour
    ? [styles.chosenStage, { borderColor: stageColour }]
    : styles.chosenDay;
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibleName}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.chip}
    >
      <View style={[styles.face, isChecked && checkedStyle]}>
        {stageColour ? (
          <Swatch colour={stageColour} hollow={!isChecked} />
        ) : null}
        <Typography variant="label" quiet={!isChecked}>
          {text}
        </Typography>
      </View>
    </Touchable>
  );
}

interface ToggleProps<T> {
  value: T;
  isChecked: boolean;
  onToggle(value: T): void;
}

const WeekdayChip = memo(
  ({ value, isChecked, onToggle }: ToggleProps<Weekday>): ReactElement => (
    <Chip
      text={shortWeekday(value)}
      accessibleName={WEEKDAY_NAMES[value]}
      isChecked={isChecked}
      onPress={() => onToggle(value)}
    />
  ),
);

const StageChip = memo(
  ({ value, isChecked, onToggle }: ToggleProps<Stage>): ReactElement => (
    <Chip
      text={MEASURE_NAMES[value]}
      stageColour={usePalette().stage[value]}
      isChecked={isChecked}
      onPress={() => onToggle(value)}
    />
  ),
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
