import { observer } from 'mobx-react-lite';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Typography } from '../../../components/Typography';
import { CHART_TEXT_SCALE } from '../../../theme';
import { formatDay } from '../../../utils/format';
import type { Scene } from '../drawing';
import { laneEdge, type LaneLayout, layOutLanes, type Plot } from '../geometry';
import type { TimelineModel } from '../TimelineModel';
import type { Viewport } from '../viewport';

const SIZE = 56;
/** Below this lane width, a three-letter weekday touches its neighbour. */
const NARROW_LANE = 29;

interface LabelProps {
  rows: boolean;
  layout: DerivedValue<LaneLayout>;
  slot: number;
  day: number;
  form: 'focused' | 'plain' | 'narrow';
}

/** It moves within the strip of labels only while the focus passes it. */
const DateLabel = memo(
  ({ rows, layout, slot, day, form }: LabelProps): ReactElement => {
    const place = useAnimatedStyle(() => {
      const lanes = layout.get();
      const middle = (laneEdge(lanes, slot) + laneEdge(lanes, slot + 1)) / 2;
      const start = Math.round((middle - lanes.origin - SIZE / 2) * 4) / 4;
      // As text, an unchanged transform compares equal and costs nothing.
      return { transform: `translate${rows ? 'Y' : 'X'}(${start}px)` };
    });
    return (
      <Animated.View
        testID="date"
        style={[
          styles.label,
          rows ? styles.beside : styles.above,
          rows && form !== 'focused' && styles.inLine,
          place,
        ]}
      >
        <Typography variant="tick" maxFontSizeMultiplier={CHART_TEXT_SCALE}>
          {formatDay(day, form === 'narrow' && !rows ? 'dd' : 'ddd')}
        </Typography>
        <Typography variant="label" maxFontSizeMultiplier={CHART_TEXT_SCALE}>
          {formatDay(day, form === 'focused' ? 'D MMM' : 'D')}
        </Typography>
      </Animated.View>
    );
  },
);

interface Props {
  model: TimelineModel;
  plot: Plot;
  live: SharedValue<Viewport>;
  scene: SharedValue<Scene>;
}

export const DateLabels = observer(({ model, plot, live, scene }: Props) => {
  const { rows, laneStart, laneLength, timeStart } = plot;
  // Derived separately, so that a change of `zoom` or `offset` updates no label.
  const liveSlot = useDerivedValue(() => live.get().slot);
  const liveLaneCount = useDerivedValue(() => live.get().lanes);
  const layout = useDerivedValue(() =>
    layOutLanes(
      plot,
      { slot: liveSlot.get(), lanes: liveLaneCount.get() },
      scene.get().slots,
    ),
  );
  const slide = useAnimatedStyle(() => {
    const shift = layout.get().origin - laneStart;
    return {
      transform: [rows ? { translateY: shift } : { translateX: shift }],
    };
  });
  const [isNarrow, setIsNarrow] = useState(
    () => layOutLanes(plot, model.view, model.slots).unit < NARROW_LANE,
  );
  useAnimatedReaction(
    () => layout.get().unit < NARROW_LANE,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsNarrow, current);
      }
    },
  );
  const form = isNarrow ? 'narrow' : 'plain';
  return (
    <View
      style={[
        styles.window,
        rows
          ? { top: laneStart, height: laneLength, width: timeStart }
          : { left: laneStart, width: laneLength, height: timeStart },
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, slide]}>
        {model.labelled.map(({ slot, night }) => (
          <DateLabel
            key={slot}
            rows={rows}
            layout={layout}
            slot={slot}
            day={night.day}
            form={slot === model.expandedSlot ? 'focused' : form}
          />
        ))}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { position: 'absolute', overflow: 'hidden' },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
  },
  above: { top: -3 },
  beside: { left: 3 },
  inLine: { flexDirection: 'row', gap: 3 },
});
