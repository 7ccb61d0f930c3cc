import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useRef, useState } from 'react';
import {
  FlatList,
  type ListRenderItem,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Notices } from '../../../components/Notices';
import { useOpenNight } from '../../../hooks/useOpenNight';
import { useSize } from '../../../hooks/useSize';
import { monthOf } from '../../../sleep/time';
import { useHistory, usePreferences, useSync } from '../../../stores';
import { SPACE, usePalette } from '../../../theme';
import { firstIndex } from '../../../utils/collections';
import { type ListItem, listItems } from '../listItems';
import { ListBar } from './ListBar';
import { NightRow } from './NightRow';

const PAGE_NIGHTS = 180;
const ROW_HEIGHT = 78;
/** These rows are measured, and all grow to the tallest: text may be large. */
const FIRST_ROWS = 9;

const keyOfItem = (item: ListItem): string => String(item.night.day);

export const NightRows = observer(() => {
  const { sorted, barScale, standoutsOf } = useHistory();
  const { shownStages, values } = usePreferences();
  const { refresh } = useSync();
  const palette = usePalette();
  const openNight = useOpenNight();
  const reducedMotion = useReducedMotion();
  const screenHeight = useSafeAreaFrame().height;
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;

  const [count, setCount] = useState(PAGE_NIGHTS);
  const [rowHeight, setRowHeight] = useState(ROW_HEIGHT);
  const [month, setMonth] = useState<number | null>(null);
  const [refreshing, setRefreshing] = useState(false);
  const [notices, onNoticesLayout] = useSize();
  const top = notices?.height ?? 0;
  const scrolled = useRef(0);

  const byMonth = values.sortBy === 'date';
  const items = useMemo(
    () => listItems(sorted, count, byMonth, rowHeight),
    [sorted, count, byMonth, rowHeight],
  );
  const fitRow = useCallback((height: number) => {
    setRowHeight((old) => Math.max(old, Math.round(height)));
  }, []);
  const animatesAt = useCallback(
    (offset: number) =>
      !reducedMotion &&
      offset > scrolled.current - 2 * rowHeight &&
      offset < scrolled.current + screenHeight,
    [reducedMotion, rowHeight, screenHeight],
  );
  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item, index }) => (
      <NightRow
        {...item}
        shown={shownStages}
        scale={barScale}
        starred={standoutsOf(item.night).length > 0}
        onOpen={openNight}
        animatesAt={animatesAt}
        onHeight={index < FIRST_ROWS ? fitRow : undefined}
      />
    ),
    [shownStages, barScale, standoutsOf, openNight, animatesAt, fitRow],
  );

  return (
    <>
      <ListBar month={month} />
      <FlatList
        testID="nights"
        data={items}
        keyExtractor={keyOfItem}
        renderItem={renderItem}
        getItemLayout={(_, index) => ({
          index,
          offset: top + items[index].offset,
          length: items[index].length,
        })}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={6}
        windowSize={7}
        onEndReachedThreshold={6}
        onEndReached={() => setCount(items.length + PAGE_NIGHTS)}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          const y = nativeEvent.contentOffset.y - top;
          const passed = firstIndex(
            items,
            (item) => item.offset + item.heading > y,
          );
          scrolled.current = y;
          setMonth(
            byMonth && passed > 1 ? monthOf(items[passed - 1].night.day) : null,
          );
        }}
        ListHeaderComponent={
          <View onLayout={onNoticesLayout} style={styles.notices}>
            <Notices />
            {/* Leaves a gap under the notices only when there are some. */}
            <View />
          </View>
        }
        refreshControl={
          <RefreshControl
            refreshing={refreshing}
            tintColor={palette.quietText}
            onRefresh={async () => {
              setRefreshing(true);
              await refresh();
              setRefreshing(false);
            }}
          />
        }
        contentContainerStyle={[styles.rows, { paddingBottom }]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACE.md },
  notices: { gap: SPACE.sm },
});
