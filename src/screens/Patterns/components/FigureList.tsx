import { observer } from 'mobx-react-lite';
import { Deferred } from '../../../components/Deferred';
import { usePatterns } from '../../../stores';
import { Calendar } from './Calendar';
import { Rhythm } from './Rhythm';
import { Trend } from './Trend';
import { YourWeek } from './YourWeek';

export const FigureList = observer(() => {
  const { statistics } = usePatterns();
  return (
    <>
      <Calendar statistics={statistics} />
      <Deferred>
        <Trend statistics={statistics} />
        <YourWeek statistics={statistics} />
        <Rhythm statistics={statistics} />
      </Deferred>
    </>
  );
});
