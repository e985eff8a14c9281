import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { SheetProvider } from '@/components/Sheet';
import { useProfileSync } from '@/features/account/hooks/useProfileSync';
import { usePushNotifications } from '@/features/alerts/hooks/usePushNotifications';
import { IntroductionModal } from '@/features/introduction/components/IntroductionModal';
import { useTheme } from '@/theme/useTheme';

import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

function formatDocumentTitle(options?: { title?: string }): string {
  return options?.title ? `${options.title} · Tilik` : 'Tilik';
}

export function AppNavigation() {
  useProfileSync();
  usePushNotifications();
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
      <IntroductionModal />
    </NavigationContainer>
  );
}
