import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, themed } from '../theme';
import { IconButton } from './IconButton';
import { PageScroll } from './Page';
import { Typography } from './Typography';

interface Props {
  title: string;
  onClose(): void;
}

/** A dialog at the foot of the screen, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACE.xl;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <View style={styles.header}>
            <Typography
              variant="heading"
              role="heading"
              aria-level={2}
              style={styles.title}
            >
              {title}
            </Typography>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <PageScroll contentContainerStyle={styles.body}>
            {children}
          </PageScroll>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      backgroundColor: palette.scrim,
    },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 480,
      borderTopLeftRadius: 2 * RADIUS,
      borderTopRightRadius: 2 * RADIUS,
      backgroundColor: palette.card,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: SPACE.sm,
      paddingLeft: SPACE.lg,
      paddingBottom: 0,
    },
    title: { flex: 1 },
    body: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  }),
);
