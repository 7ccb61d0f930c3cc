import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { G, Path, type PathProps } from 'react-native-svg';
import type { SegmentStage } from '../../../sleep/types';
import { usePalette } from '../../../theme';
import {
  draw,
  type Layer,
  type Scene,
  UNITS_PER_POINT as POINT,
} from '../drawing';
import type { Plot } from '../geometry';
import type { Viewport } from '../viewport';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LayerProps extends PathProps {
  name: Layer;
  paths: DerivedValue<Record<Layer, string>>;
}

function LayerPath({ name, paths, ...paint }: LayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[name] }));
  return (
    <AnimatedPath
      testID={`layer-${name}`}
      fill="none"
      {...paint}
      animatedProps={animatedProps}
    />
  );
}

interface Props {
  plot: Plot;
  live: SharedValue<Viewport>;
  scene: SharedValue<Scene>;
  stages: readonly SegmentStage[];
}

/** One path for each layer of all the lanes, redrawn without React. */
export const Lanes = memo(
  ({ plot, live, scene, stages }: Props): ReactElement => {
    const palette = usePalette();
    const paths = useDerivedValue(() => draw(plot, live.get(), scene.get()));
    const layers: [Layer, PathProps][] = [
      ['focus', { fill: palette.paper, stroke: palette.highlight }],
      ['grid', { stroke: palette.outline }],
      ['inBed', { fill: palette.quietText, fillOpacity: 0.17 }],
      ...stages.map((stage): [Layer, PathProps] => [
        stage,
        { fill: palette.stage[stage] },
      ]),
      ['clockChange', { stroke: palette.text, strokeDasharray: [3 * POINT] }],
      ['overflow', { fill: palette.text }],
      ['selected', { stroke: palette.text, strokeWidth: 2 * POINT }],
    ];
    return (
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <G transform={`scale(${1 / POINT})`} strokeWidth={POINT}>
          {layers.map(([name, paint]) => (
            <LayerPath key={name} name={name} paths={paths} {...paint} />
          ))}
        </G>
      </Svg>
    );
  },
);
