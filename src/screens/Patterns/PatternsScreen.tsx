import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../components/Choice';
import { Filters } from '../../components/Filters';
import { NoNights } from '../../components/NoNights';
import { Page, PageScroll } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useHistory, usePatterns } from '../../stores';
import { PATTERN_MEASURES, PATTERN_RANGES } from '../../stores/PatternsStore';
import { SPACE } from '../../theme';
import { MEASURE_NAMES } from '../../utils/words';
import { Calendar } from './components/Calendar';
import { Rhythm } from './components/Rhythm';
import { Trend } from './components/Trend';
import { YourWeek } from './components/YourWeek';

const RANGE_NAMES = { d30: '30 d', m6: '6 months', y1: '1 y', all: 'All' };
const SHORT_NAMES = { total: 'Total', longest: 'Stretch', inBed: 'In bed' };

export const PatternsScreen = observer(() => {
  const { matching } = useHistory();
  const { measure, range, chooseMeasure, chooseRange } = usePatterns();
  return (
    <Page>
      <TitleBar title="Patterns" />
      <Filters />
      {matching.length > 0 ? (
        <PageScroll contentContainerStyle={styles.body}>
          <View style={styles.choices}>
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
          <Calendar />
          <Trend />
          <YourWeek />
          <Rhythm />
        </PageScroll>
      ) : (
        <NoNights />
      )}
    </Page>
  );
});

const styles = StyleSheet.create({
  body: { gap: SPACE.md },
  choices: { gap: 6 },
});
