import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type ScreenParams = {
  SignIn: undefined;
  Home: undefined;
  Routes: undefined;
  RouteDetail: { routeId: string };
  ActiveRoute: { routeId: string };
  StopDetail: { stopId: string };
  Outbox: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> =
  NativeStackScreenProps<ScreenParams, Name>;
export type AppNavigation = NativeStackNavigationProp<ScreenParams>;
