import { observer } from 'mobx-react-lite';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { Typography } from '../../../components/Typography';
import { CHART_TEXT_SCALE } from '../../../theme';
import { formatDay } from '../../../utils/format';
import { clamp } from '../../../utils/math';
import type { Scene } from '../drawing';
import { laneEdge, type LaneLayout, layOutLanes, type Plot } from '../geometry';
import type { TimelineModel } from '../TimelineModel';
import type { Viewport } from '../viewport';

const SIZE = 56;
/** Below this lane width, a three-letter weekday touches its neighbour. */
const NARROW_LANE = 29;
const FADE = 10;

interface LabelProps {
  plot: Plot;
  layout: DerivedValue<LaneLayout>;
  slot: number;
  day: number;
  form: 'focused' | 'plain' | 'narrow';
}

const DateLabel = memo(
  ({ plot, layout, slot, day, form }: LabelProps): ReactElement => {
    const { rows, laneStart, laneLength } = plot;
    const place = useAnimatedStyle(() => {
      const lanes = layout.get();
      const middle = (laneEdge(lanes, slot) + laneEdge(lanes, slot + 1)) / 2;
      const inside = Math.min(
        middle - laneStart,
        laneStart + laneLength - middle,
      );
      return inside <= 0
        ? { opacity: 0 }
        : {
            opacity: clamp(inside / Math.min(FADE, lanes.unit / 2), 0, 1),
            transform: [rows ? { translateY: middle } : { translateX: middle }],
          };
    });
    return (
      <Animated.View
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
  const layout = useDerivedValue(() =>
    layOutLanes(plot, live.get(), scene.get().slots),
  );
  const { view, slots } = model;
  const form =
    layOutLanes(plot, view, slots).unit < NARROW_LANE ? 'narrow' : 'plain';
  return (
    <>
      {model.labelled.map(({ slot, night }) => (
        <DateLabel
          key={slot}
          plot={plot}
          layout={layout}
          slot={slot}
          day={night.day}
          form={slot === view.slot ? 'focused' : form}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
  },
  above: { top: -3, left: -SIZE / 2 },
  beside: { top: -SIZE / 2, left: 3 },
  inLine: { flexDirection: 'row', gap: 3 },
});
