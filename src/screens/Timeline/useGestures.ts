import {
  type GestureTouchEvent,
  usePanGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../utils/math';
import type { Scene } from './drawing';
import { layOutLanes, type Plot, slotAt, timeShare, turned } from './geometry';
import type { TimelineModel } from './TimelineModel';
import { type Motion, STEP_MS } from './useMotion';
import {
  atRest,
  isFlick,
  scrolledTo,
  stretched,
  type Viewport,
  withLanes,
  zoomedAround,
} from './viewport';

const SLOP = 8;
/** Half the length over which a thin segment answers a tap. */
const TAP_REACH = 8;
/** A cubic ease-out over this time starts at the speed of the finger. */
const COAST_MS = 900;
const COAST_SECONDS = COAST_MS / 3000;
/** Points a second, below which a release does not coast. */
const LEAST_FLING = 150;
/** Fingers land on a slant, and zooming time is the commoner wish. */
const TIME_BIAS = 1.2;

/** One touch, from the first finger down to the last finger up. */
interface Touch {
  kind:
    'press' | 'catch' | 'dragTime' | 'dragLanes' | 'pinchTime' | 'pinchLanes';
  began: number;
  /** Where the finger landed, on the time axis and on the lane axis. */
  origin: [number, number];
  from: Viewport;
  /** A pinch's first spread, and the minute between its fingers. */
  spread: number;
  minute: number;
  /** Lanes by which the view trails the finger. */
  lag: number;
}

/** Drags, flicks, pinches and taps. All of it runs on the UI thread. */
export function useGestures(
  plot: Plot,
  { live, target, settle }: Motion,
  scene: SharedValue<Scene>,
  pickAt: TimelineModel['pickAt'],
): ReturnType<typeof usePanGesture> {
  const touch = useSharedValue<Touch | null>(null);

  const fingers = ({ allTouches: [a, b] }: GestureTouchEvent) => {
    'worklet';
    const [time, lane] = turned(plot, Math.abs(a.x - b.x), Math.abs(a.y - b.y));
    const [middle] = turned(plot, (a.x + b.x) / 2, (a.y + b.y) / 2);
    return {
      alongTime: time * TIME_BIAS >= lane,
      spread: Math.max(Math.hypot(time, lane), 1),
      share: timeShare(plot, middle),
    };
  };

  const laneWidth = (view: Viewport): number => {
    'worklet';
    return layOutLanes(plot, view, scene.get().slots).unit;
  };

  const release = (
    now: Touch,
    lane: number,
    speeds: [number, number],
  ): void => {
    'worklet';
    const view = live.get();
    const { slots } = scene.get();
    const moved = lane - now.origin[1];
    const speed = speeds[now.kind === 'dragTime' ? 0 : 1];
    const coast = Math.abs(speed) < LEAST_FLING ? 0 : speed * COAST_SECONDS;
    if (now.kind === 'dragTime') {
      const offset = view.offset - (coast * view.zoom) / plot.timeLength;
      settle(atRest(scrolledTo(view, offset), slots), COAST_MS);
    } else if (isFlick(Date.now() - now.began, moved)) {
      const slot = target.get().slot - Math.sign(moved);
      settle(atRest({ ...view, slot }, slots), STEP_MS);
    } else {
      const slot = view.slot - coast / laneWidth(view);
      const rest = atRest({ ...view, slot }, slots);
      const way = Math.abs(rest.slot - view.slot);
      const hitsEnd = way > 1 && Math.abs(slot - rest.slot) > 1;
      settle(
        rest,
        hitsEnd || way < 2 ? STEP_MS : COAST_MS,
        hitsEnd ? { ...rest, slot: stretched(slot, slots) } : undefined,
      );
    }
  };

  const tap = ([time, lane]: [number, number]): void => {
    'worklet';
    const view = live.get();
    const { slots } = scene.get();
    const slot = slotAt(
      layOutLanes(plot, view, slots),
      Math.max(lane, plot.laneStart + 1),
    );
    if (time < plot.timeStart) {
      settle(atRest({ ...target.get(), slot }, slots), STEP_MS);
    } else {
      const minute = view.offset + view.zoom * timeShare(plot, time);
      scheduleOnRN(
        pickAt,
        slot,
        minute,
        (TAP_REACH * view.zoom) / plot.timeLength,
      );
    }
  };

  return usePanGesture({
    testID: 'timeline-pan',
    minDistance: SLOP,
    onBegin: ({ x, y }) => {
      const from = live.get();
      const to = target.get();
      // A finger stops a glide, but lets a step or a zoom finish.
      const gliding =
        from.zoom === to.zoom &&
        (Math.abs(to.slot - from.slot) > 2 ||
          Math.abs(to.offset - from.offset) > to.zoom / 20);
      if (gliding) {
        live.set({ ...from });
        target.set(atRest(from, scene.get().slots));
      }
      touch.set({
        kind: gliding ? 'catch' : 'press',
        began: Date.now(),
        origin: turned(plot, x, y),
        from,
        spread: 1,
        minute: 0,
        lag: 0,
      });
    },

    // The pinch gesture reports one scale for both axes, so the fingers are
    // read here.
    onTouchesDown: (event) => {
      const now = touch.get();
      if (now && event.allTouches.length === 2) {
        const { alongTime, spread, share } = fingers(event);
        const from = { ...live.get() };
        const minute = from.offset + from.zoom * share;
        const kind = alongTime ? 'pinchTime' : 'pinchLanes';
        touch.set({ ...now, kind, from, spread, minute });
      }
    },
    onTouchesMove: (event) => {
      const now = touch.get();
      if (now?.kind.startsWith('pinch') && event.allTouches.length === 2) {
        const { spread, share } = fingers(event);
        const { from } = now;
        const scale = spread / now.spread;
        live.set(
          now.kind === 'pinchTime'
            ? zoomedAround(from, from.zoom / scale, now.minute, share)
            : withLanes(from, from.lanes / scale),
        );
      }
    },

    onTouchesUp: () => {
      const now = touch.get();
      if (now?.kind === 'press') {
        tap(now.origin);
      }
    },

    onUpdate: ({ x, y }) => {
      let now = touch.get();
      if (!now || now.kind.startsWith('pinch')) {
        return;
      }
      const at = turned(plot, x, y);
      const time = at[0] - now.origin[0];
      const lane = at[1] - now.origin[1];
      if (!now.kind.startsWith('drag')) {
        now =
          Math.abs(time) > Math.abs(lane)
            ? { ...now, kind: 'dragTime', from: target.get() }
            : {
                ...now,
                kind: 'dragLanes',
                from: { ...target.get(), slot: live.get().slot },
              };
      }
      const { from } = now;
      let { lag } = now;
      if (now.kind === 'dragTime') {
        live.set(
          scrolledTo(from, from.offset - (time * from.zoom) / plot.timeLength),
        );
      } else {
        const lanes = -lane / laneWidth(from);
        // What may yet be a flick goes no further than the one night that a
        // flick would move. Once it is a drag, the lanes catch up.
        lag = isFlick(Date.now() - now.began, lane)
          ? lanes - clamp(lanes, -1, 1)
          : lag * 0.6;
        live.set({
          ...from,
          slot: stretched(from.slot + lanes - lag, scene.get().slots),
        });
      }
      touch.set({ ...now, lag });
    },

    onDeactivate: ({ x, y, velocityX, velocityY }) => {
      const now = touch.get();
      if (now?.kind.startsWith('drag')) {
        release(now, turned(plot, x, y)[1], turned(plot, velocityX, velocityY));
      }
    },
    onFinalize: () => {
      const kind = touch.get()?.kind;
      if (kind === 'catch' || kind?.startsWith('pinch')) {
        settle(atRest(live.get(), scene.get().slots), STEP_MS);
      }
    },
  });
}
