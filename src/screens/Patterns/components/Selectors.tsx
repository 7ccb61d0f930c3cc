import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../../components/Choice';
import { usePatterns } from '../../../stores';
import {
  PATTERN_MEASURES,
  PATTERN_RANGES,
} from '../../../stores/PatternsStore';
import { MEASURE_NAMES } from '../../../utils/words';

const RANGE_NAMES = { d30: '30 d', m6: '6 months', y1: '1 y', all: 'All' };
const SHORT_NAMES = { total: 'Total', longest: 'Stretch', inBed: 'In bed' };

export const Selectors = observer(() => {
  const { measure, range, chooseMeasure, chooseRange } = usePatterns();
  return (
    <View style={styles.container}>
      <Choice
        label="Metric"
        options={PATTERN_MEASURES}
        names={MEASURE_NAMES}
        shortNames={SHORT_NAMES}
        value={measure}
        onChange={chooseMeasure}
      />
      <Choice
        label="Range"
        options={PATTERN_RANGES}
        names={RANGE_NAMES}
        value={range}
        onChange={chooseRange}
      />
    </View>
  );
});

const styles = StyleSheet.create({ container: { gap: 6 } });
