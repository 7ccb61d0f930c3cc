import { memo, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { CHART_TEXT_SCALE, themed } from '../../../theme';
import { range } from '../../../utils/collections';
import { type Plot, type Tick, ticksIn } from '../geometry';
import { axisLabel } from '../labels';
import type { Viewport } from '../viewport';

// A text input is the one kind of text that the UI thread can rewrite.
const AnimatedText = Animated.createAnimatedComponent(TextInput);

const WIDTH = 64;
const HEIGHT = 18;
const OUT_OF_SIGHT = -100;

interface Props {
  plot: Plot;
  live: SharedValue<Viewport>;
  uses24Hours: boolean;
}

interface LabelProps extends Omit<Props, 'live'> {
  index: number;
  ticks: DerivedValue<(Tick | undefined)[]>;
}

function TimeLabel({
  plot,
  ticks,
  index,
  uses24Hours,
}: LabelProps): ReactElement {
  const styles = useStyles();
  const { rows } = plot;
  const place = useAnimatedStyle(() => {
    const at = ticks.get()[index]?.position ?? OUT_OF_SIGHT;
    return { transform: [rows ? { translateX: at } : { translateY: at }] };
  });
  const words = useAnimatedProps(() => {
    const tick = ticks.get()[index];
    const text = tick ? axisLabel(tick.minute, uses24Hours) : '';
    return { text, defaultValue: text };
  });
  return (
    <AnimatedText
      readOnly
      aria-disabled
      maxFontSizeMultiplier={CHART_TEXT_SCALE}
      underlineColorAndroid="transparent"
      animatedProps={words}
      style={[
        styles.label,
        rows ? styles.above : [styles.beside, { width: plot.laneStart - 5 }],
        place,
      ]}
    />
  );
}

/** A fixed set of labels, which take turns at the ticks in view. */
export const TimeLabels = memo(
  ({ plot, live, uses24Hours }: Props): ReactElement[] => {
    const count = Math.floor(plot.timeLength / plot.tickRoom) + 1;
    const ticks = useDerivedValue(() => {
      const byLabel: (Tick | undefined)[] = [];
      // A tick keeps its label for as long as it stays in view.
      for (const tick of ticksIn(plot, live.get())) {
        byLabel[tick.number % count] = tick;
      }
      return byLabel;
    });
    return range(0, count - 1).map((index) => (
      <TimeLabel
        key={index}
        index={index}
        plot={plot}
        ticks={ticks}
        uses24Hours={uses24Hours}
      />
    ));
  },
);

const useStyles = themed((palette) =>
  StyleSheet.create({
    label: {
      position: 'absolute',
      height: HEIGHT,
      padding: 0,
      fontSize: 11,
      color: palette.quietText,
    },
    beside: { top: -HEIGHT / 2, textAlign: 'right' },
    above: { top: 5, left: -WIDTH / 2, width: WIDTH, textAlign: 'center' },
  }),
);
