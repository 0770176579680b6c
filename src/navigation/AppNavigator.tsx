import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AboutScreen } from '../features/about/screens/AboutScreen';
import { LicenseScreen } from '../features/about/screens/LicenseScreen';
import { CoDriverSignInScreen } from '../features/auth/screens/CoDriverSignInScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { CaptureDocumentScreen } from '../features/documents/screens/CaptureDocumentScreen';
import { DocumentScreen } from '../features/documents/screens/DocumentScreen';
import { DocumentsScreen } from '../features/documents/screens/DocumentsScreen';
import { PdfScreen } from '../features/files/screens/PdfScreen';
import { FuelRecordScreen } from '../features/fuel/screens/FuelRecordScreen';
import { FuelScreen } from '../features/fuel/screens/FuelScreen';
import { RefuelFormScreen } from '../features/fuel/screens/RefuelFormScreen';
import { UpcomingDirectiveScreen } from '../features/fuel/screens/UpcomingDirectiveScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { MessagesScreen } from '../features/messages/screens/MessagesScreen';
import { SyncBadge } from '../features/outbox/components/SyncBadge';
import { OutboxScreen } from '../features/outbox/screens/OutboxScreen';
import { PrinterScreen } from '../features/printing/screens/PrinterScreen';
import { PrintScreen } from '../features/printing/screens/PrintScreen';
import { ActiveRouteScreen } from '../features/routes/screens/ActiveRouteScreen';
import { RouteDetailScreen } from '../features/routes/screens/RouteDetailScreen';
import { RoutesScreen } from '../features/routes/screens/RoutesScreen';
import { StopDetailScreen } from '../features/routes/screens/StopDetailScreen';
import { ScanScreen } from '../features/scans/screens/ScanScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TemperaturesScreen } from '../features/units/screens/TemperaturesScreen';
import { SignatureScreen } from '../features/signatures/screens/SignatureScreen';
import { TachographScreen } from '../features/tachograph/screens/TachographScreen';
import { TripSheetScreen } from '../features/tripSheets/screens/TripSheetScreen';
import { TripSheetsScreen } from '../features/tripSheets/screens/TripSheetsScreen';
import { UnitsScreen } from '../features/units/screens/UnitsScreen';
import { ActivityRecordScreen } from '../features/workingState/screens/ActivityRecordScreen';
import { WorkingStateScreen } from '../features/workingState/screens/WorkingStateScreen';
import { HeaderControlsContext } from '../shared/components/ScreenHeader';
import { useTheme, type Theme } from '../shared/theme';
import type { ScreenParams } from '../shared/types/navigation';
import { useStores } from '../store/hooks/useStores';
import { BackButton } from './BackButton';
import { useNotificationTarget } from './useNotificationTarget';

const Stack = createNativeStackNavigator<ScreenParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which competes with the stop list's drag and a PDF's pan.
  fullScreenGestureEnabled: false,
};

const HEADER_CONTROLS = {
  backButton: <BackButton />,
  syncBadge: <SyncBadge />,
};

export function AppNavigator(): ReactElement {
  const theme = useTheme();
  const activeDriverId = useStore(
    useStores().sync.sessions.store,
    state => state.activeDriverId,
  );
  const isSignedIn = activeDriverId !== null;
  const containerProps = useNotificationTarget(isSignedIn);
  return (
    <HeaderControlsContext value={HEADER_CONTROLS}>
      <NavigationContainer {...containerProps} theme={toNavigationTheme(theme)}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {isSignedIn ? (
            // The key closes the open screens when another driver becomes active, as after a revoked session.
            <Stack.Group navigationKey={activeDriverId}>
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen name="Messages" component={MessagesScreen} />
              <Stack.Screen name="Routes" component={RoutesScreen} />
              <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
              <Stack.Screen name="ActiveRoute" component={ActiveRouteScreen} />
              <Stack.Screen name="StopDetail" component={StopDetailScreen} />
              <Stack.Screen name="Pdf" component={PdfScreen} />
              <Stack.Screen name="Documents" component={DocumentsScreen} />
              <Stack.Screen name="Document" component={DocumentScreen} />
              <Stack.Screen
                name="CaptureDocument"
                component={CaptureDocumentScreen}
              />
              <Stack.Screen name="Scan" component={ScanScreen} />
              <Stack.Screen
                name="Signature"
                component={SignatureScreen}
                // A stroke to the right must not swipe back.
                options={{ gestureEnabled: false }}
              />
              <Stack.Screen name="Fuel" component={FuelScreen} />
              <Stack.Screen name="FuelRecord" component={FuelRecordScreen} />
              <Stack.Screen name="RefuelForm" component={RefuelFormScreen} />
              <Stack.Screen
                name="UpcomingDirective"
                component={UpcomingDirectiveScreen}
              />
              <Stack.Screen
                name="WorkingState"
                component={WorkingStateScreen}
              />
              <Stack.Screen
                name="ActivityRecord"
                component={ActivityRecordScreen}
              />
              <Stack.Screen name="Tachograph" component={TachographScreen} />
              <Stack.Screen name="TripSheets" component={TripSheetsScreen} />
              <Stack.Screen name="TripSheet" component={TripSheetScreen} />
              <Stack.Screen
                name="CoDriverSignIn"
                component={CoDriverSignInScreen}
              />
              <Stack.Screen name="Outbox" component={OutboxScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Screen name="License" component={LicenseScreen} />
              <Stack.Screen name="Units" component={UnitsScreen} />
              <Stack.Screen
                name="Temperatures"
                component={TemperaturesScreen}
              />
              <Stack.Screen name="Print" component={PrintScreen} />
              <Stack.Screen name="Printer" component={PrinterScreen} />
            </Stack.Group>
          ) : (
            <Stack.Screen name="SignIn" component={SignInScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </HeaderControlsContext>
  );
}

function toNavigationTheme({ name, colors }: Theme): NavigationTheme {
  const baseTheme = name === 'night' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
}
