import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AxisLabels } from '../../../components/AxisLabels';
import { Typography } from '../../../components/Typography';
import { isWithin } from '../../../sleep/periods';
import { HOUR_MS, wallTime } from '../../../sleep/time';
import type { Night, NightContents, SegmentStage } from '../../../sleep/types';
import { useClock } from '../../../stores';
import { CHART_TEXT_SCALE, usePalette } from '../../../theme';
import { range } from '../../../utils/collections';
import { modulo } from '../../../utils/math';
import { speakStages } from '../../../utils/nightText';
import { MEASURE_NAMES } from '../../../utils/words';

const TOP_DOWN: SegmentStage[] = [
  'awake',
  'unspecified',
  'rem',
  'core',
  'deep',
];
const ROW = 28;
const BAR = 18;
/** The drawing is this wide, and is stretched to fit. */
const WIDTH = 300;
const THINNEST = 1.2;
const MOST_TICKS = 4;

interface Props {
  night: Night;
  /** Undefined while it loads. The frame has its full size all the same. */
  contents?: NightContents;
}

/** The main sleep, with a row for each stage. */
export const Hypnogram = observer(({ night, contents }: Props) => {
  const palette = usePalette();
  const clock = useClock();
  const stages = TOP_DOWN.filter(
    (stage) =>
      night.minutes[stage] > 0 || (night.hasStages && stage !== 'unspecified'),
  );
  const segments =
    contents?.segments.filter((each) =>
      isWithin(each, contents.mainSleep.bed),
    ) ?? [];
  const from = segments[0]?.start ?? night.bedtime;
  const length = (segments[segments.length - 1]?.end ?? night.wakeTime) - from;
  const x = (instant: number): number => ((instant - from) / length) * WIDTH;
  const y = (stage: SegmentStage): number =>
    (stages.indexOf(stage) + 0.5) * ROW;

  const step =
    Math.ceil(length / HOUR_MS / MOST_TICKS) *
    (length < HOUR_MS ? HOUR_MS / 4 : HOUR_MS);
  const firstTick = from + modulo(-wallTime(night.clock, from), step);
  const ticks = range(0, MOST_TICKS)
    .map((index) => firstTick + index * step)
    .filter((instant) => contents && x(instant) < WIDTH - 15);

  return (
    <View
      accessible
      role="img"
      aria-label={`Stages through the night: ${speakStages(night, stages)}`}
      style={styles.chart}
    >
      <View style={styles.names}>
        {stages.map((stage) => (
          <View key={stage} style={styles.name}>
            <Typography variant="tick" maxFontSizeMultiplier={CHART_TEXT_SCALE}>
              {stage === 'unspecified' ? 'Asleep' : MEASURE_NAMES[stage]}
            </Typography>
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={stages.length * ROW}
          viewBox={`0 0 ${WIDTH} ${stages.length * ROW}`}
          preserveAspectRatio="none"
        >
          <Path
            stroke={palette.outline}
            d={[
              ...stages.map((stage) => `M0 ${y(stage)}h${WIDTH}`),
              ...segments.map(({ start, stage }, i) =>
                segments[i - 1]?.end === start
                  ? `M${x(start)} ${y(segments[i - 1].stage)}V${y(stage)}`
                  : '',
              ),
            ].join('')}
          />
          {stages.map((stage) => (
            <Path
              key={stage}
              stroke={palette.stage[stage]}
              strokeWidth={BAR}
              d={segments
                .filter((segment) => segment.stage === stage)
                .map(
                  ({ start, end }) =>
                    `M${x(start)} ${y(stage)}h${Math.max(x(end) - x(start), THINNEST)}`,
                )
                .join('')}
            />
          ))}
        </Svg>
        <AxisLabels
          labels={ticks.map((instant) => ({
            share: x(instant) / WIDTH,
            text: clock.time(night.clock, instant),
          }))}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  names: { width: 46 },
  name: { height: ROW, justifyContent: 'center' },
  plot: { flex: 1 },
});
