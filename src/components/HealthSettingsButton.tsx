import type { ReactElement } from 'react';
import { useDevice } from '../stores';
import { ActionButton } from './ActionButton';

export function HealthSettingsButton(): ReactElement {
  const { health } = useDevice();
  return (
    <ActionButton label="Open health settings" onPress={health.openSettings} />
  );
}
