import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { PageScroll } from './Page';
import { Typography } from './Typography';

interface Props {
  title: string;
  text?: string;
}

/** Fills a screen that has nothing to show. `children` are its ways out. */
export function Message({
  title,
  text,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <PageScroll contentContainerStyle={styles.message}>
      <Typography variant="title" role="heading" aria-level={2} centred>
        {title}
      </Typography>
      {text ? (
        <Typography quiet centred>
          {text}
        </Typography>
      ) : null}
      {children}
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.xl,
  },
});
