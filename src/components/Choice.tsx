import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTLINE, RADIUS, SPACE, themed } from '../theme';
import { Card } from './Card';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Props<T extends string> {
  label: string;
  options: readonly T[];
  names: Record<T, string>;
  /** Shown in place of names that would not fit. */
  shortNames?: Partial<Record<T, string>>;
  value: T;
  onChange(value: T): void;
}

/** A row of options, of which exactly one is chosen. */
export function Choice<T extends string>(props: Props<T>): ReactElement {
  const { label, options, names, shortNames, value, onChange } = props;
  const styles = useStyles();
  return (
    <Card role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={names[option]}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.option}
        >
          <View style={[styles.face, option === value && styles.chosen]}>
            <Typography variant="label" centred>
              {shortNames?.[option] ?? names[option]}
            </Typography>
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 0 },
    option: { flexGrow: 1, padding: 2 },
    face: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingVertical: SPACE.xs,
      borderRadius: RADIUS - 3,
      borderWidth: OUTLINE,
      borderColor: palette.card,
    },
    chosen: {
      backgroundColor: palette.chosen,
      borderColor: palette.chosenOutline,
    },
  }),
);
