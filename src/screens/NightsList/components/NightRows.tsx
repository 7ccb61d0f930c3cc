import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useState } from 'react';
import {
  type NativeScrollEvent,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Notices } from '../../../components/Notices';
import { useSize } from '../../../hooks/useSize';
import { useHistory, usePreferences, useSync } from '../../../stores';
import { SPACE, usePalette } from '../../../theme';
import { firstIndex } from '../../../utils/collections';
import { listItems } from '../listItems';
import { ListBar } from './ListBar';
import { VirtualizedRows } from './VirtualizedRows';

const PAGE_SIZE = 180;
const MIN_ROW_HEIGHT = 78;
/** Layout rounds heights to physical pixels, by less than this many points. */
const ROUNDING_TOLERANCE = 1;

export const NightRows = observer(() => {
  const { sorted } = useHistory();
  const { sortBy } = usePreferences().values;
  const { refresh } = useSync();
  const palette = usePalette();
  const screenHeight = useSafeAreaFrame().height;
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;

  // An observable, so that scrolling re-renders only the children that read it.
  const [firstVisibleIndex] = useState(() => observable.box(0));
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);
  const [rowHeight, setRowHeight] = useState(MIN_ROW_HEIGHT);
  const [refreshing, setRefreshing] = useState(false);
  const [noticesSize, onNoticesLayout] = useSize();

  const items = useMemo(
    () => listItems(sorted, itemLimit, sortBy === 'date', rowHeight),
    [sorted, itemLimit, sortBy, rowHeight],
  );

  // All rows share the height of the tallest, which depends on the font scale.
  const handleRowLayout = useCallback((height: number) => {
    setRowHeight((previous) =>
      height > previous + ROUNDING_TOLERANCE ? Math.ceil(height) : previous,
    );
  }, []);

  const handleScroll = ({
    contentOffset,
    layoutMeasurement,
  }: NativeScrollEvent): void => {
    // A list covered by another screen can report a height and an offset of 0.
    if (layoutMeasurement.height === 0) {
      return;
    }
    const y = contentOffset.y - (noticesSize?.height ?? 0);
    const index = firstIndex(items, (item) => item.offset + item.length > y);
    runInAction(() => firstVisibleIndex.set(index));
    if (index > itemLimit - PAGE_SIZE / 2) {
      setItemLimit(itemLimit + PAGE_SIZE);
    }
  };

  return (
    <>
      <ListBar firstVisibleIndex={firstVisibleIndex} />
      <ScrollView
        testID="nights"
        scrollEventThrottle={1}
        onScroll={(event) => handleScroll(event.nativeEvent)}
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
      >
        <View onLayout={onNoticesLayout} style={styles.notices}>
          <Notices />
          {/* Leaves a gap under the notices only when there are some. */}
          <View />
        </View>
        <VirtualizedRows
          items={items}
          firstVisibleIndex={firstVisibleIndex}
          visibleRowCount={Math.floor(screenHeight / MIN_ROW_HEIGHT)}
          onRowLayout={handleRowLayout}
        />
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACE.md },
  notices: { gap: SPACE.sm },
});
