import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { SEGMENT_STAGES } from '../../../sleep/types';
import { usePalette } from '../../../theme';
import { sum } from '../../../utils/math';
import { useTween } from '../useTween';

const HEIGHT = 14;

interface Props {
  /** For each of `SEGMENT_STAGES`, its percentage of the full width. */
  widths: readonly number[];
  day: number;
  shouldAnimate(): boolean;
}

export function StackedBar(props: Props): ReactElement {
  const palette = usePalette();
  const widths = useTween(props.widths, props.day, props.shouldAnimate);
  const total = sum(widths);
  return (
    <View style={[styles.bar, { width: `${total}%` }]}>
      {total > 0 && (
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${total} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          {SEGMENT_STAGES.map(
            (stage, index) =>
              widths[index] > 0 && (
                <Rect
                  key={stage}
                  x={sum(widths.slice(0, index))}
                  width={widths[index]}
                  height={HEIGHT}
                  fill={palette.stage[stage]}
                />
              ),
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, borderRadius: 5, overflow: 'hidden' },
});
