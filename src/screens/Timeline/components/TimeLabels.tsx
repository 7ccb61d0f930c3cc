import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Typography } from '../../../components/Typography';
import { CHART_TEXT_SCALE } from '../../../theme';
import { range } from '../../../utils/collections';
import type { Plot } from '../geometry';
import { axisLabel } from '../labels';
import { computeRulerLayout, type Ruler, rulerFor, servesView } from '../ticks';
import type { Viewport } from '../viewport';

const WIDTH = 64;
const HEIGHT = 16;

interface Props {
  plot: Plot;
  live: SharedValue<Viewport>;
  uses24Hours: boolean;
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
 * Positions the labels of `ruler` on the UI thread. The clip view ends halfway
 * between two ticks, because a partly clipped "20:00" would read as "0:00".
 */
function RulerLabels({
  plot,
  live,
  uses24Hours,
  ruler,
}: Props & { ruler: Ruler }): ReactElement {
  const { rows, laneStart } = plot;
  const { step, first, last } = ruler;
  const clipStyle = useAnimatedStyle(() => {
    const { clipStart, clipLength } = computeRulerLayout(
      plot,
      live.get(),
      ruler,
    );
    return createAxisStyle(rows, clipStart, clipLength);
  });
  const contentStyle = useAnimatedStyle(() => {
    const { contentOffset, tickSpacing } = computeRulerLayout(
      plot,
      live.get(),
      ruler,
    );
    return createAxisStyle(rows, contentOffset, tickSpacing);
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
        {range(0, last - first).map((index) => (
          <Typography
            key={index}
            testID="tick"
            variant="tick"
            maxFontSizeMultiplier={CHART_TEXT_SCALE}
            style={
              rows
                ? [styles.above, { left: `${index * 100}%` }]
                : [styles.beside, { top: `${index * 100}%` }]
            }
          >
            {axisLabel((first + index) * step, uses24Hours)}
          </Typography>
        ))}
      </Animated.View>
    </Animated.View>
  );
}

/** React renders only when the view outgrows the labels that it has. */
export const TimeLabels = memo(
  ({ firstView, ...props }: Props & { firstView: Viewport }): ReactElement => {
    const { plot, live } = props;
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
    // Remounting applies the new text and its position in the same frame.
    return (
      <RulerLabels
        key={`${ruler.step} ${ruler.first}`}
        ruler={ruler}
        {...props}
      />
    );
  },
);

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
