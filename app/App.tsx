import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { UpgradeSheet } from '@/components/subscription/UpgradeSheet';
import { Dialog } from '@/components/ui/Dialog';
import { ToastHost } from '@/components/ui/ToastHost';
import { queryClient } from '@/lib/api/queryClient';
import { restoreSession } from '@/lib/session/account';
import { BackgroundEffects } from './BackgroundEffects';
import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  initialState?: InitialState;
}

export function App({ initialState }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <ErrorBoundary>
              <RestoredApp initialState={initialState} />
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the keeper's records have been read from disk. */
function RestoredApp({ initialState }: AppProps) {
  const [result, setResult] = useState<{ error?: unknown }>();

  useEffect(() => {
    restoreSession()
      .then(
        () => setResult({}),
        (error: unknown) => setResult({ error })
      )
      .finally(SplashScreen.hide);
  }, []);

  if (!result) return null;
  if (result.error) throw result.error;
  return (
    <RootNavigator initialState={initialState}>
      <BackgroundEffects />
      <UpgradeSheet />
      <Dialog />
    </RootNavigator>
  );
}
