import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { DISPLAY_FONT, themed } from '../theme';

interface Props extends TextProps {
  variant?:
    | 'display'
    | 'title'
    | 'heading'
    | 'body'
    | 'strong'
    | 'label'
    | 'caption'
    | 'tick';
  quiet?: boolean;
  centred?: boolean;
}

export function Typography({
  variant = 'body',
  quiet = variant === 'caption' || variant === 'tick',
  centred,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Text
      {...rest}
      style={[
        styles[variant],
        quiet ? styles.quiet : styles.plain,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    plain: { color: palette.text },
    quiet: { color: palette.quietText },
    centred: { textAlign: 'center' },
    display: { fontFamily: DISPLAY_FONT, fontSize: 27 },
    title: { fontFamily: DISPLAY_FONT, fontSize: 20 },
    heading: { fontFamily: DISPLAY_FONT, fontSize: 17 },
    body: { fontSize: 15 },
    strong: { fontSize: 15, fontWeight: '600' },
    label: { fontSize: 13, fontWeight: '600' },
    caption: { fontSize: 13 },
    tick: { fontSize: 11 },
  }),
);
