import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { ThemePreference } from '@/session/preferences';

import { palettes, type ColorScheme } from './tokens';

/** Themes what the app does not draw itself: keyboard, pickers and the window background. */
export function applyPlatformTheme(preference: ThemePreference, scheme: ColorScheme): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  void setBackgroundColorAsync(palettes[scheme].background);
}
