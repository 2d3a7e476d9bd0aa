import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { AppShell } from './navigation/AppShell';
import { EngineViews } from './navigation/EngineViews';
import { FailureScreen } from './navigation/FailureScreen';
import { ThemeProvider } from './navigation/ThemeProvider';
import { queryClient } from './stores/queryClient';
import { loadApp, startBackgroundWork } from './stores/startApp';
import { FONT_ASSETS } from './theme/fontAssets';

function StartedApp(): ReactElement | null {
  const [isLoaded, setIsLoaded] = useState(false);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    Promise.all([loadAsync(FONT_ASSETS), loadApp()])
      .then(() => setIsLoaded(true), showBoundary)
      .finally(hideSplashScreen);
  }, [showBoundary]);
  useEffect(() => (isLoaded ? startBackgroundWork() : undefined), [isLoaded]);

  if (!isLoaded) return null;
  return (
    <ThemeProvider>
      <EngineViews />
      {/* A failed screen restarts navigation alone, and background work carries on. */}
      <ErrorBoundary FallbackComponent={FailureScreen}>
        <AppShell />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary FallbackComponent={FailureScreen}>
            <StartedApp />
          </ErrorBoundary>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
