import './theme/global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/queryClient';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { InputProvider } from '@/components/InputProvider';
import { ToastHost } from '@/components/Toast';
import { en } from '@/features/locales/en';
import { id } from '@/features/locales/id';
import { initializeI18n } from '@/i18n/i18n';
import { AppNavigation } from '@/navigation/AppNavigation';
import { usePreferences } from '@/session/preferences';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useAppFonts } from '@/theme/useAppFonts';
import { initializeCrashReporting } from '@/utils/crashReporting';

initializeCrashReporting();
initializeI18n({ en, id });
void preventAutoHideAsync();

/** Keeps the splash screen up until the first frame has the right font, theme and language. */
function useIsAppReady(): boolean {
  const areFontsReady = useAppFonts();
  const [arePreferencesReady, setArePreferencesReady] = useState(false);
  const isReady = areFontsReady && arePreferencesReady;

  useEffect(() => {
    void Promise.resolve(usePreferences.persist.rehydrate()).then(() =>
      setArePreferencesReady(true),
    );
  }, []);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady;
}

export function App() {
  if (!useIsAppReady()) return null;

  return (
    <SafeAreaProvider>
      <InputProvider>
        <ThemeProvider>
          <ErrorBoundary>
            <QueryClientProvider client={queryClient}>
              <AppNavigation />
            </QueryClientProvider>
          </ErrorBoundary>
          <ToastHost />
        </ThemeProvider>
      </InputProvider>
    </SafeAreaProvider>
  );
}
