import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Profile } from '@/lib/api/types';
import type { Preferences } from '@/lib/format/formatter';
import { METRIC_UNITS } from '@/lib/format/units';
import { chooseLanguage, i18n } from '@/lib/i18n';

interface SettingsState {
  preferences: Preferences;
  /** Changes made on this phone that the profile on the server does not have yet. */
  unsentChanges: Partial<Preferences>;
}

export const useSettingsStore = create<SettingsState>()(
  persist(
    (): SettingsState => ({
      preferences: {
        ...METRIC_UNITS,
        language: chooseLanguage(
          getLocales().map((locale) => locale.languageCode)
        ),
      },
      unsentChanges: {},
    }),
    {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }
  )
);

function applyLanguage({ preferences: { language } }: SettingsState): void {
  if (i18n.language !== language) void i18n.changeLanguage(language);
}

applyLanguage(useSettingsStore.getState());
useSettingsStore.subscribe(applyLanguage);

export function changePreferences(changes: Partial<Preferences>): void {
  useSettingsStore.setState((state) => ({
    preferences: { ...state.preferences, ...changes },
    unsentChanges: { ...state.unsentChanges, ...changes },
  }));
}

export function adoptProfilePreferences(profile: Profile): void {
  const { preferences, unsentChanges } = useSettingsStore.getState();
  const names = Object.keys(preferences) as (keyof Preferences)[];
  const merged = { ...profile, ...unsentChanges };
  if (names.every((name) => merged[name] === preferences[name])) return;
  const entries = names.map((name) => [name, merged[name]]);
  useSettingsStore.setState({
    preferences: Object.fromEntries(entries) as Preferences,
  });
}
