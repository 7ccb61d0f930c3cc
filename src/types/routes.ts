import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  Onboarding: undefined;
  NightsList: undefined;
  Timeline: undefined;
  NightDetail: { day: number };
  Patterns: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
