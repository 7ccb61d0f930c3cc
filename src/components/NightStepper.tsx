import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Night } from '../sleep/types';
import { CHART_TEXT_SCALE, SPACE } from '../theme';
import { formatDay } from '../utils/format';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Props {
  newer?: Night;
  older?: Night;
  onStep(night: Night): void;
  /** Points up and down, for nights that are stacked. */
  vertical?: boolean;
  style?: StyleProp<ViewStyle>;
}

const dateOf = (night: Night): string => formatDay(night.day, 'ddd D');

/** Buttons to the two neighbouring nights. As among the lanes, newer is first. */
export function NightStepper(props: PropsWithChildren<Props>): ReactElement {
  const { newer, older, onStep, vertical, style, children } = props;
  const button = (
    label: string,
    night: Night | undefined,
    icon: IconName,
    flexDirection: ViewStyle['flexDirection'],
  ): ReactElement => (
    <Touchable
      aria-label={night ? `${label}, ${dateOf(night)}` : label}
      disabled={!night}
      onPress={() => night && onStep(night)}
      style={[styles.button, { flexDirection }]}
    >
      <Icon name={icon} size={20} />
      <Typography variant="label" maxFontSizeMultiplier={CHART_TEXT_SCALE}>
        {night && dateOf(night)}
      </Typography>
    </Touchable>
  );
  return (
    <View style={[styles.stepper, style]}>
      {button('Next night', newer, vertical ? 'up' : 'left', 'row')}
      {children}
      {button(
        'Previous night',
        older,
        vertical ? 'down' : 'right',
        'row-reverse',
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  button: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.xs,
  },
});
