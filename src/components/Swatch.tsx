import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTLINE } from '../theme';

interface Props {
  colour: string;
  hollow?: boolean;
}

export function Swatch({ colour, hollow }: Props): ReactElement {
  return (
    <View
      style={[
        styles.swatch,
        { borderColor: colour },
        !hollow && { backgroundColor: colour },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 11, height: 11, borderRadius: 3, borderWidth: OUTLINE },
});
