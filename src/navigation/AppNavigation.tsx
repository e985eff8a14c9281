import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { SheetProvider } from '@/components/Sheet';
import { useTheme } from '@/theme/useTheme';

import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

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
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
    </NavigationContainer>
  );
}
