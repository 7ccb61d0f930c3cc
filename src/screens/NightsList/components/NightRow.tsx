import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Spread } from '../../../components/Spread';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { keyOf } from '../../../sleep/time';
import { SEGMENT_STAGES, type SegmentStage } from '../../../sleep/types';
import { useClock } from '../../../stores';
import { OUTLINE, RADIUS, SPACE, themed } from '../../../theme';
import { formatDay } from '../../../utils/format';
import { speakStages } from '../../../utils/nightText';
import type { ListItem } from '../listItems';
import { rowText } from '../rowText';
import { StackedBar } from './StackedBar';

interface Props extends ListItem {
  index: number;
  shown: readonly SegmentStage[];
  scale: number;
  starred: boolean;
  onOpen(day: number): void;
  shouldAnimate(index: number): boolean;
  onLayout(height: number): void;
}

export const NightRow = memo((props: Props): ReactElement => {
  const { night, heading, shown, scale, starred, onLayout } = props;
  const { day } = night;
  const styles = useStyles();
  const clock = useClock();
  const date = useMemo(() => clock.date(day, 'ddd D MMM'), [clock, day]);
  const text = rowText(night, shown);
  const spoken = [date, ...Object.values(text), starred && 'standout night'];
  return (
    <View style={[styles.container, { top: props.offset }]}>
      {heading > 0 && (
        <View style={[styles.month, { height: heading }]}>
          <Typography variant="heading" role="heading" aria-level={2}>
            {formatDay(day, 'MMMM YYYY')}
          </Typography>
        </View>
      )}
      <Touchable
        testID={`night-${keyOf(day)}`}
        aria-label={spoken.filter(Boolean).join(', ')}
        accessibilityHint={speakStages(night, shown)}
        onPress={() => props.onOpen(day)}
        onLayout={(event) => onLayout(event.nativeEvent.layout.height)}
        style={[
          styles.row,
          props.opensCard && styles.first,
          props.closesCard && styles.last,
          { minHeight: props.length - heading },
        ]}
      >
        <Spread>
          <Typography variant="strong">{date}</Typography>
          {starred && <Icon name="star" size={15} />}
          <Typography variant="heading" style={styles.total}>
            {text.total}
          </Typography>
        </Spread>
        {text.note ? (
          <Typography variant="caption" quiet={false}>
            {text.note}
          </Typography>
        ) : (
          <StackedBar
            widths={SEGMENT_STAGES.map((stage) =>
              shown.includes(stage) && scale > 0
                ? (100 * night.minutes[stage]) / scale
                : 0,
            )}
            day={day}
            shouldAnimate={() => props.shouldAnimate(props.index)}
          />
        )}
        <Spread>
          <Typography variant="caption">{text.longest}</Typography>
          <Typography variant="caption">{text.wakeUps}</Typography>
        </Spread>
      </Touchable>
    </View>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    container: { position: 'absolute', width: '100%' },
    month: {
      justifyContent: 'flex-end',
      paddingBottom: SPACE.sm,
      paddingHorizontal: SPACE.xs,
    },
    row: {
      gap: SPACE.xs,
      paddingVertical: 6,
      paddingHorizontal: SPACE.md,
      borderWidth: OUTLINE,
      borderTopWidth: 0,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    first: {
      borderTopWidth: OUTLINE,
      borderTopLeftRadius: RADIUS,
      borderTopRightRadius: RADIUS,
    },
    last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
    total: { marginLeft: 'auto' },
  }),
);
