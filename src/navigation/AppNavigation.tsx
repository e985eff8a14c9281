import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo } from 'react';

import { ScreenBannerContext } from '@/components/Screen';
import { SheetProvider } from '@/components/Sheet';
import { IntroductionModal } from '@/features/introduction/components/IntroductionModal';
import { OutboxBanner } from '@/features/outbox/components/OutboxBanner';
import { OfflineBanner } from '@/offline';
import { useTheme } from '@/theme/useTheme';

import { BackgroundTasks } from './BackgroundTasks';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

const screenBanners = (
  <>
    <OfflineBanner />
    <OutboxBanner />
  </>
);

function formatDocumentTitle(options?: { title?: string }): string {
  return options?.title ? `${options.title} · Tilik` : 'Tilik';
}

export function AppNavigation() {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      linking={linking}
      onReady={hideSplashScreen}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      <SheetProvider>
        <ScreenBannerContext value={screenBanners}>
          <RootNavigator />
        </ScreenBannerContext>
      </SheetProvider>
      <IntroductionModal />
      <BackgroundTasks />
    </NavigationContainer>
  );
}
