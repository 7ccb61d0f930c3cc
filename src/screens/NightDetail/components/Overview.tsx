import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { KeyFigure } from '../../../components/KeyFigure';
import { Spread } from '../../../components/Spread';
import { Typography } from '../../../components/Typography';
import { asleepMinutes } from '../../../sleep/measures';
import { hasSleep } from '../../../sleep/nights';
import { MINUTE_MS } from '../../../sleep/time';
import type { Night, SleepPeriod } from '../../../sleep/types';
import { useClock, useContents, useHistory } from '../../../stores';
import { SPACE } from '../../../theme';
import { formatDuration } from '../../../utils/format';
import { clockNotes } from '../../../utils/nightText';
import { joinWords, MEASURE_NAMES } from '../../../utils/words';
import { Hypnogram } from './Hypnogram';

export const Overview = observer(({ night }: { night: Night }) => {
  const clock = useClock();
  const contents = useContents().of(night.day);
  const standouts = useHistory()
    .standoutsOf(night)
    .map((name) => MEASURE_NAMES[name].toLowerCase());
  const notes = clockNotes(night, clock.zone);
  const slept = hasSleep(night);
  return (
    <Card>
      <Spread style={styles.headline}>
        <KeyFigure
          value={formatDuration(
            slept ? asleepMinutes(night) : night.timeInBedMin,
          )}
          unit={slept ? 'asleep' : 'in bed'}
        />
        <Typography quiet>
          {clock.times(night.clock, {
            start: night.bedtime,
            end: night.wakeTime,
          })}
        </Typography>
      </Spread>
      {notes.length > 0 && (
        <Typography variant="caption">{notes.join(' · ')}</Typography>
      )}
      {slept && <Hypnogram night={night} contents={contents} />}
      {!night.hasStages && (
        <View>
          <Typography variant="strong">No stage data</Typography>
          <Typography variant="caption">
            {slept
              ? 'This night was recorded as plain sleep, so it is left out of your stage averages.'
              : 'No sleep was recorded, so this night counts only toward time in bed.'}
          </Typography>
        </View>
      )}
      {contents?.otherPeriods.map((period) => (
        <View key={period.start} style={styles.period}>
          <Divider />
          <Spread>
            <Typography>{periodText(period)}</Typography>
            <Typography quiet>{clock.times(night.clock, period)}</Typography>
          </Spread>
        </View>
      ))}
      {standouts.length > 0 && (
        <>
          <Divider />
          <View style={styles.standout}>
            <Icon name="star" size={16} />
            <Typography style={styles.reason}>
              In your top 10% for {joinWords(standouts)}
            </Typography>
          </View>
        </>
      )}
    </Card>
  );
});

function periodText({ asleepMin, start, end }: SleepPeriod): string {
  return asleepMin > 0
    ? `Nap or other sleep, ${formatDuration(asleepMin)}`
    : `Also in bed, ${formatDuration((end - start) / MINUTE_MS)}`;
}

const styles = StyleSheet.create({
  headline: { alignItems: 'baseline' },
  period: { gap: SPACE.sm },
  standout: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  reason: { flex: 1 },
});
