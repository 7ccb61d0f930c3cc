import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import { Spread } from './Spread';
import { Typography } from './Typography';

interface Props {
  title: string;
  aside?: string;
}

export function Section({
  title,
  aside,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <View style={styles.section}>
      <Spread style={styles.heading}>
        <Typography variant="heading" role="heading" aria-level={2}>
          {title}
        </Typography>
        {aside ? <Typography variant="caption">{aside}</Typography> : null}
      </Spread>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  heading: { paddingHorizontal: SPACE.xs },
});
