import './theme/global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/queryClient';
import { trackAppFocus } from '@/api/trackAppFocus';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { InputProvider } from '@/components/InputProvider';
import { ToastHost } from '@/components/Toast';
import { en } from '@/features/locales/en';
import { id } from '@/features/locales/id';
import { initializeI18n } from '@/i18n/i18n';
import { AppNavigation } from '@/navigation/AppNavigation';
import { OfflineProvider } from '@/offline';
import { usePreferences } from '@/session/preferences';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useAppFonts } from '@/theme/useAppFonts';
import { initializeCrashReporting } from '@/utils/crashReporting';

initializeCrashReporting();
initializeI18n({ en, id });
trackAppFocus();
void preventAutoHideAsync();

/** The splash screen stays until navigation is ready, so the first frame has its font and theme. */
function useIsAppReady(): boolean {
  const areFontsReady = useAppFonts();
  const [arePreferencesReady, setArePreferencesReady] = useState(false);

  useEffect(() => {
    void Promise.resolve(usePreferences.persist.rehydrate()).then(() =>
      setArePreferencesReady(true),
    );
  }, []);

  return areFontsReady && arePreferencesReady;
}

export function App() {
  if (!useIsAppReady()) return null;

  return (
    <SafeAreaProvider>
      <InputProvider>
        <ThemeProvider>
          <ErrorBoundary onCrash={hideSplashScreen}>
            <QueryClientProvider client={queryClient}>
              <OfflineProvider>
                <AppNavigation />
              </OfflineProvider>
            </QueryClientProvider>
          </ErrorBoundary>
          <ToastHost />
        </ThemeProvider>
      </InputProvider>
    </SafeAreaProvider>
  );
}
