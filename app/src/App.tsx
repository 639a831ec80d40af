import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLock } from './components/AppLock/AppLock';
import { ErrorBoundary } from './components/ErrorBoundary/ErrorBoundary';
import { Toast } from './components/Toast/Toast';
import { AppDependenciesContext, type AppDependencies } from './global/AppDependencies';
import { HiddenAmountsContext } from './global/i18n/HiddenAmountsContext';
import { paperTheme } from './global/paperTheme';
import { colors } from './global/theme';
import { RootNavigator } from './navigation/RootNavigator';
import { usePreferences } from './services/preferences/usePreferences';
import { SessionProvider } from './services/session/SessionProvider';
import { SplashDismissal } from './services/startup/SplashDismissal';
import { useStartup } from './services/startup/useStartup';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement | null {
  const { isReady } = useStartup(dependencies);
  const { areAmountsHidden } = usePreferences();
  if (!isReady) return null;

  return (
    <AppDependenciesContext value={dependencies}>
      <HiddenAmountsContext value={areAmountsHidden}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="light" />
              <SessionProvider>
                <SplashDismissal />
                <AppLock>
                  <ErrorBoundary onError={dependencies.crashReporter.reportError}>
                    {/* Dialogs render in this host, so that the lock hides them too. */}
                    <Portal.Host>
                      <RootNavigator />
                    </Portal.Host>
                  </ErrorBoundary>
                </AppLock>
              </SessionProvider>
              <Toast />
            </PaperProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </HiddenAmountsContext>
    </AppDependenciesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.primary },
});
