import { observer } from 'mobx-react-lite';
import { type PropsWithChildren, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useDevice, usePreferences, useSync } from '../stores';
import { DARK, LIGHT, PaletteContext } from '../theme';
import { RecoveryBoundary } from './RecoveryBoundary';

/**
 * Keeps the splash up until the theme and the first screen are known, so that
 * a returning user sees neither Onboarding nor the wrong colours flash by.
 */
export const ThemedRoot = observer(({ children }: PropsWithChildren) => {
  const device = useDevice();
  const { values, isLoaded, resetFilters } = usePreferences();
  const isReady = useSync().isOpen && isLoaded;
  const system = useColorScheme();
  const isDark = (values.theme === 'system' ? system : values.theme) === 'dark';

  useEffect(() => {
    if (isReady) {
      device.hideSplash();
    }
  }, [device, isReady]);

  return isReady ? (
    <PaletteContext value={isDark ? DARK : LIGHT}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <RecoveryBoundary onResetView={resetFilters}>{children}</RecoveryBoundary>
    </PaletteContext>
  ) : null;
});
