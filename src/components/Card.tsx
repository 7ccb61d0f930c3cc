import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { OUTLINE, RADIUS, SPACE, themed } from '../theme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useStyles().card, style]} />;
}

/** A line between the rows of a card. */
export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: {
      gap: SPACE.sm,
      padding: SPACE.md,
      borderRadius: RADIUS,
      borderWidth: OUTLINE,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    divider: { height: 1, backgroundColor: palette.outline },
  }),
);
