import { getLocales } from 'expo-localization';

import { usePreferences } from '@/session/preferences';

import { getLanguage } from './i18n';

test.each([
  ['id', 'id'],
  ['in', 'id'],
  ['en', 'en'],
  ['fr', 'en'],
])('the device language %s gives %s', (languageCode, expectedLanguage) => {
  usePreferences.setState({ language: 'en' });
  getLocales.mockReturnValueOnce([{ languageCode }]);

  usePreferences.setState({ language: 'system' });

  expect(getLanguage()).toBe(expectedLanguage);
});
