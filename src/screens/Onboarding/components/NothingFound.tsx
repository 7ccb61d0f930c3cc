import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { HealthSettingsButton } from '../../../components/HealthSettingsButton';
import { Typography } from '../../../components/Typography';
import { useDevice, useHistory, useSync } from '../../../stores';
import { SPACE } from '../../../theme';
import { formatCount } from '../../../utils/format';

/** An import ended with no nights: the store was empty, refused or failed. */
export const NothingFound = observer(() => {
  const { status, errorMessage } = useSync();
  const { skippedCount } = useHistory();
  const { directions } = useDevice().health;
  return (
    <Card style={styles.card}>
      <Typography variant="strong" role="alert">
        {errorMessage ??
          'No sleep found. Access may be off, or no tracker has saved sleep yet.'}
      </Typography>
      {status !== 'error' && <Typography quiet>{directions}</Typography>}
      {skippedCount > 0 && (
        <Typography quiet>
          {formatCount(skippedCount, 'sample')} could not be used.
        </Typography>
      )}
      <HealthSettingsButton />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg },
});
