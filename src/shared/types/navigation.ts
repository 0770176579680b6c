import type { StopDocument, StopTarget, WorkingState } from '@kilopost/domain';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type ScreenParams = {
  SignIn: undefined;
  Home: undefined;
  Messages: undefined;
  Routes: undefined;
  RouteDetail: { routeId: string };
  ActiveRoute: { routeId: string };
  StopDetail: { stopId: string };
  Pdf: { uri: string; fileName: string };
  Documents: undefined;
  Document: { document: StopDocument };
  CaptureDocument: StopTarget | undefined;
  Scan: StopTarget | undefined;
  Signature: StopTarget;
  Fuel: { tab: 'directive' | 'log' } | undefined;
  UpcomingDirective: undefined;
  FuelRecord: { recordId: string };
  RefuelForm: { recordId: string } | undefined;
  WorkingState: undefined;
  ActivityRecord:
    { start: string; end: string; state?: WorkingState } | undefined;
  Tachograph: undefined;
  TripSheets: undefined;
  TripSheet: { day: string };
  CoDriverSignIn: undefined;
  Outbox: undefined;
  Settings: undefined;
  About: undefined;
  License: { componentName: string };
  Units: undefined;
  Temperatures: { unitId: string };
  /** `unitId` opens the temperature log instead of the handover. */
  Print: { stopId?: string; unitId?: string } | undefined;
  Printer: undefined;
};

/** A screen with its parameters, for code that cannot navigate by itself. */
export type ScreenTarget = {
  [Name in keyof ScreenParams]: undefined extends ScreenParams[Name]
    ? { name: Name; params?: ScreenParams[Name] }
    : { name: Name; params: ScreenParams[Name] };
}[keyof ScreenParams];

export type ScreenProps<Name extends keyof ScreenParams> =
  NativeStackScreenProps<ScreenParams, Name>;
export type AppNavigation = NativeStackNavigationProp<ScreenParams>;
