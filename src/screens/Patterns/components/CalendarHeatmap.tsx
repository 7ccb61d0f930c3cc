import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Spread } from '../../../components/Spread';
import { Swatch } from '../../../components/Swatch';
import { Typography } from '../../../components/Typography';
import { useOpenNight } from '../../../hooks/useOpenNight';
import { nightsBetween } from '../../../sleep/baselines';
import type { PatternStatistics } from '../../../stores/PatternStatistics';
import type { DayRange } from '../../../stores/RangeStatistics';
import { SPACE, TOUCH_TARGET, usePalette } from '../../../theme';
import { formatDayRange, formatMeasure } from '../../../utils/format';
import { GRID_WEEKS, stripsOf, weeksIn } from '../calendar';
import { useHeat } from '../useHeat';
import { DayGrid } from './DayGrid';
import { Figure } from './Figure';
import { HeatStrip } from './HeatStrip';

interface Props {
  statistics: PatternStatistics;
}

export const CalendarHeatmap = observer(({ statistics }: Props) => {
  const palette = usePalette();
  const { measure, sortedValues } = statistics;
  const { days, allNights } = statistics.range;
  const heat = useHeat(statistics);
  const openNight = useOpenNight();
  const [opened, setOpened] = useState<DayRange | null>(null);
  const isGrid = weeksIn(days) <= GRID_WEEKS;
  const strips = useMemo(
    () =>
      stripsOf(days).filter(
        ({ first, last }) => nightsBetween(allNights, first, last).length > 0,
      ),
    [days, allNights],
  );
  const [least, most] = [0, sortedValues.length - 1].map((index) =>
    formatMeasure(measure, sortedValues[index] ?? null),
  );

  return (
    <Figure
      title="Calendar"
      style={isGrid && styles.roomy}
      aside={formatDayRange(days.first, days.last)}
      meaning={
        isGrid
          ? 'A stronger colour is a higher value. Tap a night to open it.'
          : 'Each column is a week from Monday down, and a stronger colour is a higher value. Tap to find a night.'
      }
    >
      {isGrid ? (
        <DayGrid days={days} measure={measure} heat={heat} onOpen={openNight} />
      ) : (
        strips.map((strip) => (
          <HeatStrip
            key={strip.firstMonday}
            strip={strip}
            heat={heat}
            onOpen={setOpened}
          />
        ))
      )}
      <Spread>
        <View
          accessible
          role="img"
          aria-label={`Colours run from ${least} to ${most}`}
          style={styles.scale}
        >
          <Typography variant="tick">{least}</Typography>
          {palette.heat.map((colour) => (
            <Swatch key={colour} colour={colour} />
          ))}
          <Typography variant="tick">{most}</Typography>
        </View>
        {!isGrid && <Typography variant="tick">· no night</Typography>}
        <Typography variant="tick">– not measured</Typography>
      </Spread>
      {opened && (
        <Sheet
          title={formatDayRange(opened.first, opened.last)}
          onClose={() => setOpened(null)}
        >
          <DayGrid
            days={opened}
            measure={measure}
            heat={heat}
            onOpen={(day) => {
              setOpened(null);
              openNight(day);
            }}
          />
        </Sheet>
      )}
    </Figure>
  );
});

const styles = StyleSheet.create({
  roomy: {
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * TOUCH_TARGET + SPACE.sm,
  },
  scale: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
