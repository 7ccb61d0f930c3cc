import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { type SortBy, SORTS } from '../../../sleep/listing';
import { usePreferences } from '../../../stores';
import { RADIUS, SPACE, themed } from '../../../theme';

const SORT_NAMES: Record<SortBy, string> = {
  date: 'Date',
  visibleTotal: 'Visible total',
  deep: 'Deep',
  rem: 'REM',
  longest: 'Longest stretch',
  fewestWakeUps: 'Fewest wake-ups',
};

export const SortMenu = observer(() => {
  const styles = useStyles();
  const { values, update } = usePreferences();
  const [isOpen, setOpen] = useState(false);
  const current = SORT_NAMES[values.sortBy];
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Typography variant="label">Sort: {current}</Typography>
        <Icon name="down" size={14} />
      </Touchable>
      {isOpen && (
        <Sheet title="Order nights by" onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label="Order">
            {SORTS.map((sortBy) => {
              const chosen = sortBy === values.sortBy;
              return (
                <Touchable
                  key={sortBy}
                  role="radio"
                  aria-checked={chosen}
                  onPress={() => {
                    setOpen(false);
                    update({ sortBy });
                  }}
                  style={[styles.option, chosen && styles.chosen]}
                >
                  <Typography variant="strong">{SORT_NAMES[sortBy]}</Typography>
                  {chosen && <Icon name="check" size={20} />}
                </Touchable>
              );
            })}
          </View>
        </Sheet>
      )}
    </>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      minHeight: 48,
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS,
    },
    chosen: { backgroundColor: palette.chosen },
  }),
);
