import { reaction, untracked } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useClock, usePreferences } from '../../../stores';
import type { Plot } from '../geometry';
import type { TimelineModel } from '../TimelineModel';
import { useGestures } from '../useGestures';
import { useMotion } from '../useMotion';
import { DateLabels } from './DateLabels';
import { Lanes } from './Lanes';
import { TimeLabels } from './TimeLabels';

interface Props {
  model: TimelineModel;
  plot: Plot;
}

/** The drawing and its gestures. The model reaches them without a render. */
export const Surface = observer(({ model, plot }: Props) => {
  const { shownStages } = usePreferences();
  const { uses24Hours } = useClock();
  const [first] = useState(() =>
    untracked(() => ({ view: model.view, scene: model.scene })),
  );
  const scene = useSharedValue(first.scene);
  const motion = useMotion(model, first.view);
  const gestures = useGestures(plot, motion, scene, model.pickAt);
  const { live } = motion;

  useEffect(
    () =>
      reaction(
        () => model.scene,
        (next) => scene.set(next),
        { fireImmediately: true },
      ),
    [model, scene],
  );

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View key={String(plot.rows)} aria-hidden style={styles.picture}>
          <Lanes plot={plot} live={live} scene={scene} stages={shownStages} />
          <TimeLabels
            plot={plot}
            live={live}
            uses24Hours={uses24Hours}
            firstView={first.view}
          />
          <DateLabels model={model} plot={plot} live={live} scene={scene} />
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  picture: { flex: 1, pointerEvents: 'none' },
});
