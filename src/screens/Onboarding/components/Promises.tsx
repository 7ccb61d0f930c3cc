import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { useDevice } from '../../../stores';
import { SPACE } from '../../../theme';

export function Promises(): ReactElement {
  const promises: [IconName, string, string][] = [
    [
      'moon',
      'Reads only your sleep',
      `The times and stages that your tracker has saved to ${useDevice().health.name}.`,
    ],
    [
      'lock',
      'Nothing leaves your device',
      'No account, no ads, no tracking and no network.',
    ],
    [
      'watch',
      'Works with your tracker',
      'Deep, Core and REM need a device that records them.',
    ],
  ];
  return (
    <Card style={styles.card}>
      {promises.map(([icon, title, text]) => (
        <View key={icon} style={styles.promise}>
          <Icon name={icon} />
          <View style={styles.words}>
            <Typography variant="strong">{title}</Typography>
            <Typography quiet>{text}</Typography>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, padding: SPACE.lg },
  promise: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1, gap: 2 },
});
