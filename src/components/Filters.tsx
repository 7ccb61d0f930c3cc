import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { STAGES, WEEKDAYS } from '../sleep/types';
import { usePreferences } from '../stores';
import { OUTLINE, RADIUS, SPACE, themed, usePalette } from '../theme';
import { MEASURE_NAMES, shortWeekday, WEEKDAY_NAMES } from '../utils/words';
import { Swatch } from './Swatch';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Chips touch, so that seven targets fit the smallest phone; faces stand apart. */
const INSET = 3;

/** The weekday chips and stage toggles, which every screen shares. */
export const Filters = observer(() => {
  const styles = useStyles();
  const palette = usePalette();
  const { values, toggleWeekday, toggleStage } = usePreferences();
  return (
    <View style={styles.filters}>
      <View role="group" aria-label="Weekdays" style={styles.group}>
        {WEEKDAYS.map((weekday) => {
          const on = values.weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={WEEKDAY_NAMES[weekday]}
              aria-checked={on}
              onPress={() => toggleWeekday(weekday)}
              style={styles.chip}
            >
              <View style={[styles.face, on && styles.chosenDay]}>
                <Typography variant="label" quiet={!on}>
                  {shortWeekday(weekday)}
                </Typography>
              </View>
            </Touchable>
          );
        })}
      </View>
      <View role="group" aria-label="Stages" style={styles.group}>
        {STAGES.map((stage) => {
          const on = values.visibleStages.includes(stage);
          const colour = palette.stage[stage];
          return (
            <Touchable
              key={stage}
              role="checkbox"
              aria-label={MEASURE_NAMES[stage]}
              aria-checked={on}
              onPress={() => toggleStage(stage)}
              style={styles.chip}
            >
              <View
                style={[
                  styles.face,
                  on && [styles.chosenStage, { borderColor: colour }],
                ]}
              >
                <Swatch colour={colour} hollow={!on} />
                <Typography variant="label" quiet={!on}>
                  {MEASURE_NAMES[stage]}
                </Typography>
              </View>
            </Touchable>
          );
        })}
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
