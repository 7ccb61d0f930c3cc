import { computed, type IObservableValue } from 'mobx';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Spread } from '../../../components/Spread';
import { Typography } from '../../../components/Typography';
import { firstDayOf, monthOf } from '../../../sleep/time';
import { useHistory, usePreferences } from '../../../stores';
import { SPACE } from '../../../theme';
import { formatCount, formatDay } from '../../../utils/format';
import { SortMenu } from './SortMenu';

interface Props {
  firstVisibleIndex: IObservableValue<number>;
}

export const ListBar = observer(({ firstVisibleIndex }: Props) => {
  const { matching } = useHistory();
  const byDate = usePreferences().values.sortBy === 'date';
  // Computed, so that scrolling re-renders the bar only when `month` changes.
  const month = computed(() => {
    const index = Math.min(firstVisibleIndex.get(), matching.length - 1);
    return monthOf(matching[index].day);
  }).get();
  return (
    <Spread style={styles.bar}>
      <Spread style={styles.titles}>
        <Typography variant="heading" role="heading" aria-level={2}>
          {byDate ? formatDay(firstDayOf(month), 'MMMM YYYY') : 'Best first'}
        </Typography>
        <Typography variant="caption">
          {formatCount(matching.length, 'night')}
        </Typography>
      </Spread>
      <SortMenu />
    </Spread>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.lg },
  titles: {
    flexGrow: 1,
    flexBasis: '48%',
    alignItems: 'baseline',
    justifyContent: 'flex-start',
  },
});
