import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'dark' | 'light' | 'system';
export type LanguagePreference = 'id' | 'en' | 'system';

type Preferences = {
  theme: ThemePreference;
  language: LanguagePreference;
  hasSeenIntroduction: boolean;
};

/** Device settings, which outlive a session. Change one with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'dark', language: 'system', hasSeenIntroduction: false }), {
    name: 'tilik.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
