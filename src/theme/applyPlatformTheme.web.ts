import type { ThemePreference } from '@/session/preferences';

import { getCssVariables } from './cssVariables';
import { palettes, type ColorScheme } from './tokens';

/** Dialogs render outside the app's root element, so the variables go on the document. */
export function applyPlatformTheme(_preference: ThemePreference, scheme: ColorScheme): void {
  const { style } = document.documentElement;
  for (const [name, value] of Object.entries(getCssVariables(scheme))) {
    style.setProperty(name, value);
  }
  style.colorScheme = scheme;
  style.backgroundColor = palettes[scheme].background;
}
