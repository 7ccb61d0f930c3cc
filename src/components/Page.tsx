import { type PropsWithChildren, type ReactElement, useId } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { READING_WIDTH, SPACE, themed, usePalette } from '../theme';

const GLOW_HEIGHT = 280;

interface Props {
  /** Lets a chart use the whole of a tablet. */
  wide?: boolean;
}

/** A screen's paper. Content keeps itself clear of the bottom inset. */
export function Page({
  wide,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  const { paper, paperGlow } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const glow = useId();
  return (
    <View role="main" style={styles.page}>
      <Svg width="100%" height={GLOW_HEIGHT} style={styles.glow} aria-hidden>
        <Defs>
          <LinearGradient id={glow} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={paperGlow} />
            <Stop offset="1" stopColor={paper} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${glow})`} />
      </Svg>
      <View
        style={[
          styles.safe,
          { marginTop: top, marginLeft: left, marginRight: right },
        ]}
      >
        <View style={[styles.content, !wide && styles.narrow]}>{children}</View>
      </View>
    </View>
  );
}

/** The scrolling body of a page. */
export function PageScroll({
  contentContainerStyle,
  ...rest
}: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  return (
    <ScrollView
      {...rest}
      contentContainerStyle={[
        styles.scroll,
        { paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.paper },
    glow: { position: 'absolute' },
    safe: { flex: 1, alignItems: 'center' },
    content: { flex: 1, width: '100%' },
    narrow: { maxWidth: READING_WIDTH },
    scroll: {
      flexGrow: 1,
      gap: SPACE.lg,
      paddingTop: SPACE.xs,
      paddingHorizontal: SPACE.md,
    },
  }),
);
