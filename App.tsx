import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { AppRuntime } from './src/createAppRuntime';
import { useAppearanceTheme } from './src/features/settings/hooks/useAppearanceTheme';
import { AppNavigator } from './src/navigation/AppNavigator';
import {
  CrashScreen,
  ErrorBoundary,
} from './src/shared/components/ErrorBoundary';
import { ToastHost } from './src/shared/components/ToastHost';
import { ServicesContext } from './src/shared/services/ServicesContext';
import { ThemeContext } from './src/shared/theme';
import { StoresContext } from './src/store/hooks/useStores';

/** The entry point supplies the runtime, and a `SafeAreaProvider` around this component. */
export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  const { services, stores, startApp } = runtime;
  const theme = useAppearanceTheme(stores.settings, services.systemAppearance);
  const { status } = useStore(stores.startup);
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={stores.i18n}>
          <ThemeContext value={theme}>
            <GestureHandlerRootView
              style={[
                styles.root,
                { backgroundColor: theme.colors.background },
              ]}
            >
              <StatusBar
                barStyle={
                  theme.name === 'night' ? 'light-content' : 'dark-content'
                }
              />
              <ErrorBoundary logger={services.logger}>
                {status === 'ready' && <AppNavigator />}
                {status === 'failed' && (
                  <CrashScreen onRecover={() => void startApp()} />
                )}
              </ErrorBoundary>
              <ToastHost />
            </GestureHandlerRootView>
          </ThemeContext>
        </I18nextProvider>
      </StoresContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
