import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHART_TEXT_SCALE } from '../theme';
import { Typography } from './Typography';

const WIDTH = 64;

export interface AxisLabel {
  /** How far along the axis, from 0 to 1. */
  share: number;
  text: string;
}

interface Props {
  labels: readonly AxisLabel[];
  /** Starts each label at its place, where it would be centred on it. */
  leading?: boolean;
}

export function AxisLabels({ labels, leading }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map(({ share, text }) => (
        <Typography
          key={share}
          variant="tick"
          maxFontSizeMultiplier={CHART_TEXT_SCALE}
          style={[
            styles.label,
            !leading && styles.centred,
            { left: `${share * 100}%` },
          ]}
        >
          {text}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 17 },
  label: { position: 'absolute', top: 2 },
  centred: { width: WIDTH, marginLeft: -WIDTH / 2, textAlign: 'center' },
});
