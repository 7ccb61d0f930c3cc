import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { KeyFigure } from '../../../components/KeyFigure';
import { MIN_REGULARITY_PAIRS } from '../../../sleep/regularity';
import { MIN_SHIFT_NIGHTS } from '../../../sleep/week';
import type { RangeStatistics } from '../../../stores/RangeStatistics';
import { SPACE } from '../../../theme';
import { formatSigned } from '../../../utils/format';
import { Figure } from './Figure';

interface Props {
  statistics: RangeStatistics;
}

export const Rhythm = observer(({ statistics }: Props) => {
  const { regularity, weekendShift } = statistics;
  return (
    <View style={styles.pair}>
      <Figure
        testID="regularity"
        title="Regularity"
        meaning="How closely each day’s sleep matches the day before’s: the top is the same hours every day, and zero is no pattern."
        lacking={
          regularity === null &&
          `This needs ${MIN_REGULARITY_PAIRS} pairs of nights in a row with sleep.`
        }
        style={styles.half}
      >
        <KeyFigure
          value={formatSigned(regularity ?? 0).replace('+', '')}
          unit="of 100"
        />
      </Figure>
      <Figure
        testID="weekend-shift"
        title="Weekend shift"
        meaning={`How much ${(weekendShift ?? 0) < 0 ? 'earlier' : 'later'} the middle of your sleep falls on Saturday and Sunday mornings than on the others.`}
        lacking={
          weekendShift === null &&
          `This needs ${MIN_SHIFT_NIGHTS} at weekends and ${MIN_SHIFT_NIGHTS} on other days.`
        }
        style={styles.half}
      >
        <KeyFigure value={formatSigned(weekendShift ?? 0)} unit="min" />
      </Figure>
    </View>
  );
});

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  half: { flexGrow: 1, flexBasis: 280 },
});
