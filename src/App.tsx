import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { createQueryClient } from './api/queryClient';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ui';
import { AuthSessionProvider } from './hooks/useAuthSession';
import { RootNavigator } from './navigators/RootNavigator';
import { ServicesContext, type Services } from './services/Services';
import { colors } from './theme';

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ErrorBoundary>
            <ServicesContext value={services}>
              <QueryClientProvider client={queryClient}>
                <AuthSessionProvider>
                  <RootNavigator />
                </AuthSessionProvider>
              </QueryClientProvider>
            </ServicesContext>
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
