import { getLocales } from 'expo-localization';
import { createInstance, type Resource } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';

import { usePreferences } from '@/session/preferences';

import type { Language } from './types';

export const i18n = createInstance();

function resolveLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== 'system') return language;
  // Android reports Indonesian by its former code, "in".
  return ['id', 'in'].includes(getLocales()[0].languageCode ?? '') ? 'id' : 'en';
}

export function getLanguage(): Language {
  return i18n.language === 'id' ? 'id' : 'en';
}

function updateLanguage(): void {
  const language = resolveLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function initializeI18n(resources: Resource): void {
  i18n.on('languageChanged', (language) => {
    if (typeof document !== 'undefined') document.documentElement.lang = language;
  });
  void i18n.use(initReactI18next).init({
    resources,
    lng: resolveLanguage(),
    fallbackLng: 'en',
    ns: Object.keys(resources.en ?? {}),
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe(updateLanguage);
  // Android keeps the app running while the device's language changes.
  AppState.addEventListener('change', updateLanguage);
}
