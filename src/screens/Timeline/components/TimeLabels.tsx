import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Typography } from '../../../components/Typography';
import { DAY_MIN } from '../../../sleep/time';
import { CHART_TEXT_SCALE } from '../../../theme';
import { range } from '../../../utils/collections';
import type { Plot } from '../geometry';
import { axisLabel } from '../labels';
import { computeRulerLayout, rulerFor, servesView } from '../ticks';
import type { Viewport } from '../viewport';

const WIDTH = 64;
const HEIGHT = 16;

interface TickLabelProps {
  minute: number;
  isHorizontal: boolean;
  uses24Hours: boolean;
}

/** Its parent spans 24 hours, so a zoom or a scroll changes none of its props. */
const TickLabel = memo(
  ({ minute, isHorizontal, uses24Hours }: TickLabelProps): ReactElement => {
    const position = `${(100 * minute) / DAY_MIN}%` as const;
    return (
      <Typography
        testID="tick"
        variant="tick"
        maxFontSizeMultiplier={CHART_TEXT_SCALE}
        style={
          isHorizontal
            ? [styles.above, { left: position }]
            : [styles.beside, { top: position }]
        }
      >
        {axisLabel(minute, uses24Hours)}
      </Typography>
    );
  },
);

interface Props {
  plot: Plot;
  live: SharedValue<Viewport>;
  firstView: Viewport;
  uses24Hours: boolean;
}

/** Re-renders only when `live` needs another step, or ticks outside `ruler`. */
function TickLabelList({
  plot,
  live,
  firstView,
  uses24Hours,
}: Props): ReactElement[] {
  const [ruler, setRuler] = useState(() => rulerFor(plot, firstView));
  useAnimatedReaction(
    () =>
      servesView(ruler, plot, live.get()) ? null : rulerFor(plot, live.get()),
    (nextRuler, previousRuler) => {
      if (
        nextRuler &&
        (nextRuler.step !== previousRuler?.step ||
          nextRuler.first !== previousRuler.first ||
          nextRuler.last !== previousRuler.last)
      ) {
        scheduleOnRN(setRuler, nextRuler);
      }
    },
  );
  return range(ruler.first, ruler.last).map((tickIndex) => (
    <TickLabel
      key={tickIndex * ruler.step}
      minute={tickIndex * ruler.step}
      isHorizontal={plot.rows}
      uses24Hours={uses24Hours}
    />
  ));
}

function createAxisStyle(
  isHorizontal: boolean,
  start: number,
  length: number,
): ViewStyle {
  'worklet';
  return isHorizontal
    ? { width: length, transform: [{ translateX: start }] }
    : { height: length, transform: [{ translateY: start }] };
}

/**
 * Positions the tick labels on the UI thread. The clip view ends halfway between
 * two ticks, because a partly clipped "20:00" would read as "0:00".
 */
export const TimeLabels = memo((props: Props): ReactElement => {
  const { plot, live } = props;
  const { rows, laneStart } = plot;
  const clipStyle = useAnimatedStyle(() => {
    const { clipStart, clipLength } = computeRulerLayout(plot, live.get());
    return createAxisStyle(rows, clipStart, clipLength);
  });
  const contentStyle = useAnimatedStyle(() => {
    const { contentOffset, contentLength } = computeRulerLayout(
      plot,
      live.get(),
    );
    return createAxisStyle(rows, contentOffset, contentLength);
  });
  return (
    <Animated.View
      style={[
        styles.clip,
        rows ? { height: laneStart } : { width: laneStart },
        clipStyle,
      ]}
    >
      <Animated.View style={contentStyle}>
        <TickLabelList {...props} />
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
  beside: {
    position: 'absolute',
    right: 5,
    marginTop: -HEIGHT / 2,
    lineHeight: HEIGHT,
  },
  above: {
    position: 'absolute',
    top: 7,
    width: WIDTH,
    marginLeft: -WIDTH / 2,
    textAlign: 'center',
  },
});
