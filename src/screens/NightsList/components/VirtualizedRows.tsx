import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { IObservableValue } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDeferredValueWithTimeout } from '../../../hooks/useDeferredValueWithTimeout';
import { useOpenNight } from '../../../hooks/useOpenNight';
import { useHistory, usePreferences } from '../../../stores';
import { range } from '../../../utils/collections';
import { clamp } from '../../../utils/math';
import type { ListItem } from '../listItems';
import { NightRow } from './NightRow';

/** Rows mounted beyond each edge of the viewport. */
const OVERSCAN_ROW_COUNT = 10;

interface Props {
  items: readonly ListItem[];
  firstVisibleIndex: IObservableValue<number>;
  visibleRowCount: number;
  onRowLayout(height: number): void;
}

/**
 * Mounts only the `items` around `firstVisibleIndex`. Unlike FlatList, it updates
 * the visible rows before the overscan rows when a filter changes.
 * Rows are keyed by index, so such a change updates them without remounting.
 */
export const VirtualizedRows = observer(
  ({ items, firstVisibleIndex, visibleRowCount, onRowLayout }: Props) => {
    const { barScale, standoutsOf } = useHistory();
    const { shownStages } = usePreferences();
    const navigation = useNavigation();
    // `freezeOnBlur` does not freeze the screen directly below the focused one.
    const isFocused = useIsFocused();
    const openNight = useOpenNight();
    const prefersReducedMotion = useReducedMotion();

    const currentData = useMemo(
      () => ({ items, barScale, standoutsOf, shownStages }),
      [items, barScale, standoutsOf, shownStages],
    );
    // Overscan rows update in a later, interruptible render.
    const deferredData = useDeferredValueWithTimeout(currentData, {
      ...currentData,
      items: [],
    });

    const isRowInViewport = useCallback(
      (index: number) =>
        index >= firstVisibleIndex.get() &&
        index < firstVisibleIndex.get() + visibleRowCount,
      [firstVisibleIndex, visibleRowCount],
    );
    // Depending on `isFocused` here would re-render every row on each navigation.
    const shouldAnimateRow = useCallback(
      (index: number) =>
        !prefersReducedMotion &&
        navigation.isFocused() &&
        isRowInViewport(index),
      [prefersReducedMotion, navigation, isRowInViewport],
    );

    const rowCount = Math.min(
      visibleRowCount + 2 * OVERSCAN_ROW_COUNT,
      items.length,
    );
    const startIndex = clamp(
      firstVisibleIndex.get() - OVERSCAN_ROW_COUNT,
      0,
      items.length - rowCount,
    );
    const lastItem = items[items.length - 1];
    return (
      <View style={{ height: lastItem.offset + lastItem.length }}>
        {range(startIndex, startIndex + rowCount - 1).map((index) => {
          const data =
            isFocused && isRowInViewport(index) ? currentData : deferredData;
          const item = data.items[index];
          return (
            item && (
              <NightRow
                key={index}
                {...item}
                index={index}
                shown={data.shownStages}
                scale={data.barScale}
                starred={data.standoutsOf(item.night).length > 0}
                onOpen={openNight}
                shouldAnimate={shouldAnimateRow}
                onLayout={onRowLayout}
              />
            )
          );
        })}
      </View>
    );
  },
);
