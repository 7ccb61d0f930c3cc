import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface Props {
  title: string;
  subtitle?: string;
}

/** The header of every screen above the list. `children` is one icon button. */
export function TitleBar({
  title,
  subtitle,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon="left" label="Back" onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Typography
          variant="title"
          role="heading"
          centred
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" centred maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
  titles: { flex: 1 },
  trailing: { width: TOUCH_TARGET },
});
