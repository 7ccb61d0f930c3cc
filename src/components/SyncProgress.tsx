import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useDevice, useSync } from '../stores';
import { SPACE, themed } from '../theme';
import { Spread } from './Spread';
import { Typography } from './Typography';

/** Enough of the bar to show that something has begun. */
const LEAST_PERCENT = 3;

export const SyncProgress = observer(() => {
  const styles = useStyles();
  const { progress, isWaiting } = useSync();
  const { name } = useDevice().health;
  const percent = Math.round((progress?.done ?? 0) * 100);
  const reading =
    isWaiting && !progress ? `Waiting for ${name}` : `Reading ${name}`;
  const label = progress?.task === 'recompute' ? 'Recomputing nights' : reading;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Spread>
        <Typography variant="caption">{label}…</Typography>
        {percent > 0 && <Typography variant="caption">{percent}%</Typography>}
      </Spread>
      <View style={styles.track}>
        <View
          style={[
            styles.done,
            { width: `${Math.max(percent, LEAST_PERCENT)}%` },
          ]}
        />
      </View>
    </View>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    progress: { gap: SPACE.xs },
    track: { height: 6, borderRadius: 3, backgroundColor: palette.outline },
    done: { flex: 1, borderRadius: 3, backgroundColor: palette.highlight },
  }),
);
