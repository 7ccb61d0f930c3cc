import { observer } from 'mobx-react-lite';
import { Deferred } from '../../../components/Deferred';
import { usePatterns } from '../../../stores';
import { CalendarHeatmap } from './CalendarHeatmap';
import { Rhythm } from './Rhythm';
import { Trend } from './Trend';
import { YourWeek } from './YourWeek';

export const FigureList = observer(() => {
  const { statistics } = usePatterns();
  return (
    <>
      <CalendarHeatmap statistics={statistics} />
      <Deferred>
        <Trend statistics={statistics} />
        <YourWeek statistics={statistics} />
        <Rhythm statistics={statistics.range} />
      </Deferred>
    </>
  );
});
