import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, themed } from '../theme';
import { Card } from './Card';
import { Typography } from './Typography';

interface Props {
  text: string;
  isError?: boolean;
}

/** Something that the user should know. `children` are buttons that help. */
export function Notice({
  text,
  isError,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  return (
    <Card style={isError && styles.error}>
      <Typography role={isError ? 'alert' : undefined}>{text}</Typography>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    error: { borderColor: palette.warning },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  }),
);
