import { observer } from 'mobx-react-lite';
import { Typography } from '../../../components/Typography';
import { useHistory } from '../../../stores';
import type { PatternStatistics } from '../../../stores/PatternStatistics';
import { formatCount, formatDay, formatMeasure } from '../../../utils/format';
import { joinWords, MEASURE_NAMES } from '../../../utils/words';
import { Figure } from './Figure';
import { TrendReader } from './TrendReader';

const MIN_NIGHTS = 3;
const CHANGES_NAMED = 3;

interface Props {
  statistics: PatternStatistics;
}

export const Trend = observer(({ statistics }: Props) => {
  const history = useHistory();
  const { measure, points, usualRange } = statistics;
  const { meanWindowDays, trackerChanges } = statistics.range;
  const usually = `Usually ${usualRange.map((value) => formatMeasure(measure, value)).join(' to ')}`;
  const changes = trackerChanges
    .slice(-CHANGES_NAMED)
    .map(
      ({ sourceId, day }) =>
        `to ${history.sourceName(sourceId)} on ${formatDay(day, 'D MMM YYYY')}`,
    );
  return (
    <Figure
      title="Trend"
      aside={usually}
      meaning={`Dots are nights, the line is their mean over ${meanWindowDays} days, and the band holds eight nights in ten.`}
      lacking={
        points.length < MIN_NIGHTS &&
        `A trend needs ${MIN_NIGHTS} with this measure.`
      }
    >
      <TrendReader
        statistics={statistics}
        summary={`Trend of ${MEASURE_NAMES[measure]} over ${formatCount(points.length, 'night')}. ${usually}`}
      />
      {changes.length > 0 && (
        <Typography variant="caption" quiet={false}>
          Dashed lines mark where your main tracker changed,{' '}
          {trackerChanges.length > CHANGES_NAMED && 'most lately '}
          {joinWords(changes)}. Trackers score stages differently.
        </Typography>
      )}
    </Figure>
  );
});
