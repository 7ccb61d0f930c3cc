import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import { NightDetailScreen } from '../screens/NightDetail/NightDetailScreen';
import { NightsListScreen } from '../screens/NightsList/NightsListScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PatternsScreen } from '../screens/Patterns/PatternsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TimelineScreen } from '../screens/Timeline/TimelineScreen';
import { useHistory } from '../stores';
import { usePalette } from '../theme';
import type { RouteParams } from '../types/routes';

const Stack = createNativeStackNavigator<RouteParams>();

export const ScreenStack = observer(() => {
  const { isEmpty } = useHistory();
  const { isDark, paper } = usePalette();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: paper } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        // From iOS 26 a swipe anywhere goes back, which would take the charts'
        // sideways drags.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        {isEmpty ? (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          <>
            <Stack.Screen
              name="NightsList"
              component={NightsListScreen}
              options={{ animation: 'fade', freezeOnBlur: true }}
            />
            <Stack.Screen
              name="Timeline"
              component={TimelineScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="NightDetail" component={NightDetailScreen} />
            <Stack.Screen name="Patterns" component={PatternsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
