import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, null until it has one, and the `onLayout` that learns it. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is covered by another can report no size at all.
    setSize((old) =>
      width === 0 || (old?.width === width && old.height === height)
        ? old
        : { width, height },
    );
  }, []);
  return [size, onLayout];
}
