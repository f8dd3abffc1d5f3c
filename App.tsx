import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from './src/components/overlays/ToastHost';
import { createQueryClient } from './src/hooks/createQueryClient';
import { SessionSaverProvider } from './src/hooks/session/SessionSaver';
import { CardPickerProvider } from './src/hooks/useCardPicker';
import { useSetting } from './src/hooks/useSettings';
import { useStartup } from './src/hooks/useStartup';
import { LanguageProvider } from './src/i18n/LanguageProvider';
import { AppNavigator } from './src/navigation/AppNavigator';
import { ErrorScreen, getStartupErrorKind } from './src/screens/error/ErrorScreen';
import type { Services } from './src/services/Services';
import { RepositoryContext, ServicesContext, useServices } from './src/services/ServicesContext';
import { AppearanceProvider } from './src/theme/AppearanceProvider';

function RenderErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return <ErrorScreen kind="render" error={error} onRetry={resetErrorBoundary} />;
}

function StartedApp(): ReactNode {
  const { setSystemAppearance } = useServices();
  const appearance = useSetting('appearance');

  useEffect(() => {
    setSystemAppearance(appearance);
  }, [appearance, setSystemAppearance]);

  return (
    <LanguageProvider language={useSetting('language')}>
      <AppearanceProvider appearance={appearance}>
        <ToastHost>
          <SessionSaverProvider>
            <ErrorBoundary FallbackComponent={RenderErrorFallback}>
              <CardPickerProvider>
                <AppNavigator />
              </CardPickerProvider>
            </ErrorBoundary>
          </SessionSaverProvider>
        </ToastHost>
      </AppearanceProvider>
    </LanguageProvider>
  );
}

function StartupGate(): ReactNode {
  const startup = useStartup();
  if (startup.isSuccess) {
    return (
      <RepositoryContext value={startup.data}>
        <StartedApp />
      </RepositoryContext>
    );
  }
  // The settings are in the repository, so this branch follows the device.
  return (
    <LanguageProvider language="system">
      <AppearanceProvider appearance="system">
        {startup.isError && (
          <ErrorScreen
            kind={getStartupErrorKind(startup.error)}
            error={startup.error}
            onRetry={() => void startup.refetch()}
          />
        )}
      </AppearanceProvider>
    </LanguageProvider>
  );
}

/** The entry point supplies `services` and, above this component, the safe-area insets. */
export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <StartupGate />
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
