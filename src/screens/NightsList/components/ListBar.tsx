import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Spread } from '../../../components/Spread';
import { Typography } from '../../../components/Typography';
import { firstDayOf } from '../../../sleep/time';
import { useHistory, usePreferences } from '../../../stores';
import { SPACE } from '../../../theme';
import { formatCount, formatDay } from '../../../utils/format';
import { SortMenu } from './SortMenu';

interface Props {
  /** The month that the list has scrolled to, or null at its top. */
  month: number | null;
}

export const ListBar = observer(({ month }: Props) => {
  const { matching } = useHistory();
  const byDate = usePreferences().values.sortBy === 'date';
  const day = month === null ? matching[0].day : firstDayOf(month);
  return (
    <Spread style={styles.bar}>
      <Spread style={styles.titles}>
        <Typography variant="heading" role="heading" aria-level={2}>
          {byDate ? formatDay(day, 'MMMM YYYY') : 'Best first'}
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
