import { observer } from 'mobx-react-lite';
import { IconButton } from '../../../components/IconButton';
import { TitleBar } from '../../../components/TitleBar';
import { firstDayOf } from '../../../sleep/time';
import { useClock, usePreferences } from '../../../stores';
import { formatDay } from '../../../utils/format';
import { clockNotes } from '../../../utils/nightText';
import type { TimelineModel } from '../TimelineModel';

export const NightTitle = observer(({ model }: { model: TimelineModel }) => {
  const clock = useClock();
  const { values, update } = usePreferences();
  const other = values.timelineLayout === 'rows' ? 'columns' : 'rows';
  const { focused, passingMonth } = model;
  const night = focused ? clock.nightTitle(focused.day) : 'Timeline';
  return (
    <TitleBar
      title={
        passingMonth === null
          ? night
          : formatDay(firstDayOf(passingMonth), 'MMMM YYYY')
      }
      subtitle={
        focused && passingMonth === null
          ? clockNotes(focused, clock.zone).join(' · ')
          : ''
      }
    >
      <IconButton
        icon={other}
        label={`Switch layout to ${other}`}
        onPress={() => update({ timelineLayout: other })}
      />
    </TitleBar>
  );
});
