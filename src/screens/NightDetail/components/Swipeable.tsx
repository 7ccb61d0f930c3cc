import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPACE } from '../../../theme';

const SWIPE = 40;
const SLOP = 12;
/** The next night slides in from this far to the side. */
const ENTRY = 48;

interface Props {
  /** The days to the left and to the right, where there are any. */
  newer?: number;
  older?: number;
  onSwipe(day: number): void;
}

export function Swipeable({
  newer,
  older,
  onSwipe,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const shift = useSharedValue(0);
  const pan = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => {
      const day = translationX < 0 ? older : newer;
      shift.set(translationX * (day === undefined ? 0.15 : 0.5));
    },
    onDeactivate: ({ translationX, canceled }) => {
      const day = translationX < 0 ? older : newer;
      if (!canceled && day !== undefined && Math.abs(translationX) > SWIPE) {
        shift.set(-Math.sign(translationX) * ENTRY);
        scheduleOnRN(onSwipe, day);
      }
      shift.set(withTiming(0));
    },
  });
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.page, slide]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, gap: SPACE.lg } });
