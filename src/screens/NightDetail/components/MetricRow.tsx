import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spread } from '../../../components/Spread';
import { Touchable } from '../../../components/Touchable';
import { SPACE, themed } from '../../../theme';

interface Props {
  /** The measure's name, for test ids. The table's heading has none. */
  id?: string;
  name: ReactNode;
  value: ReactNode;
  comparison: ReactNode;
  spokenComparison: string;
  onCycle(): void;
}

/** A line of the table. Its comparison cell is part of one tinted, tappable column. */
export function MetricRow({
  id,
  name,
  value,
  comparison,
  spokenComparison,
  onCycle,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      testID={id && `metric-${id}`}
      style={[styles.row, id !== undefined && styles.ruled]}
    >
      <Spread accessible style={styles.facts}>
        <View style={styles.name}>{name}</View>
        {value}
      </Spread>
      <Touchable
        testID={id && `compare-${id}`}
        aria-label={spokenComparison}
        accessibilityHint="Switches between difference, percent and average"
        onPress={onCycle}
        style={styles.comparison}
      >
        {comparison}
      </Touchable>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    ruled: { borderTopWidth: 1, borderColor: palette.outline },
    facts: {
      flex: 1,
      alignContent: 'center',
      paddingVertical: SPACE.xs,
      paddingHorizontal: SPACE.md,
    },
    name: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: SPACE.sm,
    },
    comparison: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: SPACE.xs,
      width: '35%',
      paddingLeft: SPACE.xs,
      paddingRight: 10,
      backgroundColor: palette.paper,
    },
  }),
);
