import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../theme';

/** Pushes its children to both edges, and wraps when large text needs it. */
export function Spread({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.spread, style]} />;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
