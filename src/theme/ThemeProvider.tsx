import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useLayoutEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';

import { usePreferences } from '@/session/preferences';

import { applyPlatformTheme } from './applyPlatformTheme';
import { getCssVariables } from './cssVariables';
import { ColorSchemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = usePreferences((state) => state.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  const variables = useMemo(() => vars(getCssVariables(scheme)), [scheme]);

  useLayoutEffect(() => applyPlatformTheme(preference, scheme), [preference, scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={variables} className="flex-1">
        {children}
      </View>
    </ColorSchemeContext>
  );
}
