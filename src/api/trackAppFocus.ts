import { focusManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

/** Refetches stale queries on return to the app, and pauses polling in the background. */
export function trackAppFocus(): void {
  // react-query already follows the page's visibility in a browser.
  if (Platform.OS === 'web') return;
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
