import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { getServerUrl } from '@/api/urls';
import { getLanguage } from '@/i18n/i18n';

export async function openLegalPage(
  page: 'terms' | 'privacy' | 'contact' | 'delete-account',
): Promise<void> {
  const url = getServerUrl(`/legal/${page}?lang=${getLanguage()}`);
  // On the web, openBrowserAsync opens a small popup instead of a tab.
  await (Platform.OS === 'web' ? Linking.openURL(url) : openBrowserAsync(url));
}
