import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { useSync } from '../stores';
import { SPACE } from '../theme';
import { SyncProgress } from './SyncProgress';

/** A routine sync that ends sooner than this is not worth showing. */
const SLOW_MS = 800;

/** Progress at the foot of a screen, where its coming and going moves nothing. */
export const SyncFooter = observer(() => {
  const { status, isBusy } = useSync();
  const marginBottom = useSafeAreaInsets().bottom;
  const isSlow = useDelayedFlag(isBusy, SLOW_MS);

  return status === 'importing' || isSlow ? (
    <View style={[styles.footer, { marginBottom }]}>
      <SyncProgress />
    </View>
  ) : null;
});

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
