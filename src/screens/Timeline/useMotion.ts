import { reaction } from 'mobx';
import { useCallback, useEffect, useMemo } from 'react';
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useTimeline } from '../../stores';
import type { TimelineModel } from './TimelineModel';
import type { Viewport } from './viewport';

export const STEP_MS = 260;
const easing = Easing.out(Easing.cubic);

/** The view from frame to frame, on the UI thread. */
export interface Motion {
  live: SharedValue<Viewport>;
  /** Where `live` rests, or is on its way to. */
  target: SharedValue<Viewport>;
  /** Glides to a view, through `bounce` if given, and tells the model. */
  settle(view: Viewport, duration: number, bounce?: Viewport): void;
}

export function useMotion(model: TimelineModel, first: Viewport): Motion {
  const { pass } = useTimeline();
  const { show } = model;
  const live = useSharedValue(first);
  const target = useSharedValue(first);

  useEffect(() => {
    const follow = (view: Viewport): void => {
      'worklet';
      const old = target.get();
      if (
        view.slot !== old.slot ||
        view.lanes !== old.lanes ||
        view.zoom !== old.zoom ||
        view.offset !== old.offset
      ) {
        target.set(view);
        live.set(withTiming({ ...view }, { duration: STEP_MS, easing }));
      }
    };
    return reaction(
      () => model.view,
      (view) => scheduleOnUI(follow, view),
      { fireImmediately: true },
    );
  }, [model, live, target]);

  useAnimatedReaction(
    () => Math.round(live.get().slot),
    (slot, before) => {
      if (slot !== before) {
        scheduleOnRN(pass, slot);
      }
    },
  );

  const settle = useCallback<Motion['settle']>(
    (view, duration, bounce) => {
      'worklet';
      target.set(view);
      live.set(
        bounce
          ? withSequence(
              withTiming(bounce, { duration, easing }),
              withTiming({ ...view }, { duration: STEP_MS }),
            )
          : withTiming({ ...view }, { duration, easing }),
      );
      scheduleOnRN(show, view);
    },
    [live, target, show],
  );

  return useMemo(() => ({ live, target, settle }), [live, target, settle]);
}
