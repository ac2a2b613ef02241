import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame, ErrorState } from './components/ui';
import { GestureRoot } from './navigation/GestureRoot';
import { RootNavigator } from './navigation/RootNavigator';
import { type AppDependencies, setDependencies } from './services/dependencies';
import { translator } from './services/language';
import { logFailure } from './services/logFailure';
import { startNetworkMonitor } from './services/network';
import { startSession } from './services/session';
import { loadFonts } from './stores/fontStore';

export function App({ connect, mediaStore, pushGateway }: AppDependencies): ReactElement {
  useEffect(() => {
    setDependencies({ connect, mediaStore, pushGateway });
    loadFonts().catch(logFailure('Loading fonts'));
    const stopSession = startSession();
    const stopNetworkMonitor = startNetworkMonitor();
    return () => {
      stopSession();
      stopNetworkMonitor();
    };
  }, [connect, mediaStore, pushGateway]);

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={translator}>
          <StatusBar style="dark" />
          <AppFrame>
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => (
                <ErrorState onRetry={resetErrorBoundary} />
              )}
            >
              <RootNavigator />
            </ErrorBoundary>
          </AppFrame>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
