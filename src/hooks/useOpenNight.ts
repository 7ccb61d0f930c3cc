import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTimeline } from '../stores';

/** Returns a function that opens the Timeline at a night. */
export function useOpenNight(): (day: number) => void {
  const navigation = useNavigation();
  const timeline = useTimeline();
  return useCallback(
    (day) => {
      timeline.open(day);
      navigation.navigate('Timeline');
    },
    [navigation, timeline],
  );
}
