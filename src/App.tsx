import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FontScaleProvider } from './components/FontScaleProvider';
import { ParentsProvider } from './components/ParentsProvider';
import { PreferencesProvider } from './components/PreferencesProvider';
import { DEFAULT_PREFERENCES } from './domain/family/types';
import { RecoveryRestore } from './features/backup/RecoveryRestore';
import { FailureScreen } from './features/startup/FailureScreen';
import { Navigation } from './navigation/Navigation';
import { ServicesContext, useServices, type Services } from './services';
import { DatabaseContext } from './state/databaseContext';
import { useDatabaseConnection } from './state/useDatabaseConnection';
import { useFamily } from './state/useFamily';
import { FONT_SOURCES } from './ui/fonts';

function FamilyScreens(): ReactElement {
  const { hideSplashScreen } = useServices();
  const { parents, preferences } = useFamily();
  return (
    <PreferencesProvider preferences={preferences}>
      <ParentsProvider parents={parents}>
        <Navigation onReady={hideSplashScreen} />
      </ParentsProvider>
    </PreferencesProvider>
  );
}

function DatabaseScreens(): ReactElement {
  const { database, queryClient } = useDatabaseConnection();
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>
        <FamilyScreens />
      </QueryClientProvider>
    </DatabaseContext>
  );
}

/** Resetting the boundary mounts `DatabaseScreens` again, which reopens the database. */
function FailureFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <PreferencesProvider preferences={DEFAULT_PREFERENCES}>
      <FailureScreen
        error={error}
        onRetry={() => resetErrorBoundary()}
        recoveryActions={<RecoveryRestore onReopen={() => resetErrorBoundary()} />}
      />
    </PreferencesProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  // On Android a receiving app may read a shared file late, so exports are kept until this launch.
  useEffect(() => {
    void services.files.deleteCachedFiles();
  }, [services]);

  // After a font error the text falls back to the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <FontScaleProvider>
              <ErrorBoundary FallbackComponent={FailureFallback}>
                <DatabaseScreens />
              </ErrorBoundary>
            </FontScaleProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
