import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Typography } from '../../../components/Typography';
import { CHART_TEXT_SCALE } from '../../../theme';
import { range } from '../../../utils/collections';
import { type Plot, timePosition } from '../geometry';
import { axisLabel } from '../labels';
import { type Ruler, rulerFor, servesView } from '../ticks';
import type { Viewport } from '../viewport';

const WIDTH = 64;
const HEIGHT = 16;

interface Props {
  plot: Plot;
  live: SharedValue<Viewport>;
  uses24Hours: boolean;
}

/** One view that the UI thread slides and stretches, with labels spaced along it. */
function Labels({
  plot,
  live,
  uses24Hours,
  ruler,
}: Props & { ruler: Ruler }): ReactElement {
  const { rows, timeStart, timeLength } = plot;
  const { step, first, last } = ruler;
  // A label that is centred on the first minute in view still shows whole.
  const clipAt = timeStart - (rows ? WIDTH : HEIGHT) / 2;
  const place = useAnimatedStyle(() => {
    const view = live.get();
    const start = timePosition(plot, view, first * step) - clipAt;
    const length = (step / view.zoom) * timeLength;
    return rows
      ? { width: length, transform: [{ translateX: start }] }
      : { height: length, transform: [{ translateY: start }] };
  });
  return (
    <View
      style={[
        styles.window,
        rows
          ? { left: clipAt, height: plot.laneStart }
          : { top: clipAt, width: plot.laneStart },
      ]}
    >
      <Animated.View style={place}>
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
    </View>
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
    // A new key gives new labels their place in the frame in which they appear.
    return (
      <Labels key={`${ruler.step} ${ruler.first}`} ruler={ruler} {...props} />
    );
  },
);

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
  },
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
