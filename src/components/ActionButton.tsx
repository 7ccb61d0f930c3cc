import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { OUTLINE, RADIUS, SPACE, themed } from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Props {
  label: string;
  onPress(): void;
  primary?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  primary,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      style={[styles.button, primary && styles.primary, style]}
    >
      <Typography variant="strong" centred style={primary && styles.onPrimary}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: {
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS,
      borderWidth: OUTLINE,
      borderColor: palette.chosenOutline,
    },
    primary: { backgroundColor: palette.action, borderColor: palette.action },
    onPrimary: { color: palette.onAction },
  }),
);
