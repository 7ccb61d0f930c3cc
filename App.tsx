import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ThemedRoot } from './src/components/ThemedRoot';
import { ScreenStack } from './src/navigation/ScreenStack';
import { WithStores } from './src/stores';
import type { Services } from './src/types/services';

export default function App(services: Services): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WithStores {...services}>
          <ThemedRoot>
            <ScreenStack />
          </ThemedRoot>
        </WithStores>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
