import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { AxisLabels } from '../../../components/AxisLabels';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useOpenNight } from '../../../hooks/useOpenNight';
import { useSize } from '../../../hooks/useSize';
import { useClock } from '../../../stores';
import type { PatternStatistics } from '../../../stores/PatternStatistics';
import { CHART_TEXT_SCALE, SPACE, themed } from '../../../theme';
import { nearestIndex } from '../../../utils/collections';
import { formatMeasure, formatRoundDuration } from '../../../utils/format';
import { createWeekLabels, dateLabels, GRID_WEEKS, weeksIn } from '../calendar';
import { trendScale } from '../trendShape';
import { TrendChart } from './TrendChart';

const HEIGHT = 160;
const MARK = 10;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  statistics: PatternStatistics;
  summary: string;
}

/** The trend with its axes, and the night that a finger last pointed at. */
export const TrendReader = observer(({ statistics, summary }: Props) => {
  const styles = useStyles();
  const clock = useClock();
  const openNight = useOpenNight();
  const { measure, points, sortedValues } = statistics;
  const { days } = statistics.range;
  const [size, onLayout] = useSize();
  const [pointedDay, setPointedDay] = useState(Infinity);
  const width = size?.width ?? 0;
  const isCount = measure === 'wakeUps';
  const scale = useMemo(
    () => trendScale(days, sortedValues, isCount, width, HEIGHT),
    [days, sortedValues, isCount, width],
  );

  const getAxisFraction = (day: number): number => scale.x(day) / width;
  const axisLabels =
    weeksIn(days) <= GRID_WEEKS
      ? createWeekLabels(days, getAxisFraction)
      : dateLabels(days, 6, getAxisFraction);

  const index = nearestIndex(points, ({ day }) => day - pointedDay);
  const point = points[index];
  const reading = `${clock.date(point.day, 'ddd D MMM')}: ${formatMeasure(measure, point.value)}`;
  const pointAt = ({ x }: { x: number }): void =>
    setPointedDay(
      points[nearestIndex(points, ({ day }) => scale.x(day) - x)].day,
    );
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onBegin: pointAt,
    onUpdate: pointAt,
  });

  return (
    <View>
      <View style={styles.chart}>
        <GestureDetector gesture={pan} touchAction="pan-y">
          <View
            testID="trend"
            accessible
            role="slider"
            aria-label={summary}
            aria-valuemin={0}
            aria-valuemax={points.length - 1}
            aria-valuenow={index}
            aria-valuetext={reading}
            accessibilityActions={STEP_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
              const step = nativeEvent.actionName === 'increment' ? 1 : -1;
              setPointedDay((points[index + step] ?? point).day);
            }}
            onLayout={onLayout}
            style={styles.plot}
          >
            {size && (
              <TrendChart
                statistics={statistics}
                scale={scale}
                width={width}
                height={HEIGHT}
              />
            )}
            {size && (
              <View
                style={[
                  styles.mark,
                  { left: scale.x(point.day), top: scale.y(point.value) },
                ]}
              />
            )}
          </View>
        </GestureDetector>
        {scale.ticks.map((tick) => (
          <Typography
            key={tick}
            aria-hidden
            variant="tick"
            maxFontSizeMultiplier={CHART_TEXT_SCALE}
            style={[styles.tick, { top: scale.y(tick) }]}
          >
            {isCount ? tick : formatRoundDuration(tick)}
          </Typography>
        ))}
        <AxisLabels labels={size ? axisLabels : []} />
      </View>
      <Touchable
        accessibilityHint="Opens this night"
        onPress={() => openNight(point.day)}
        style={styles.reading}
      >
        <Typography variant="strong" style={styles.words}>
          {reading}
          <Typography variant="caption" style={styles.mean}>
            {'  '}mean {formatMeasure(measure, point.rollingMean)}
          </Typography>
        </Typography>
        <Icon name="right" size={16} />
      </Touchable>
    </View>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    chart: { paddingLeft: 40 },
    plot: { height: HEIGHT },
    tick: { position: 'absolute', left: 0, marginTop: -7 },
    mark: {
      position: 'absolute',
      width: MARK,
      height: MARK,
      margin: -MARK / 2,
      borderRadius: MARK / 2,
      borderWidth: 2,
      borderColor: palette.text,
      backgroundColor: palette.card,
    },
    reading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    words: { flex: 1 },
    mean: { fontWeight: '400' },
  }),
);
