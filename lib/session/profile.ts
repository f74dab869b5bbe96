import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetchProfile, updateProfile } from '@/lib/api/services/accounts';
import type { Profile } from '@/lib/api/types';
import { useSessionStore } from '@/lib/store/session';
import {
  adoptProfilePreferences,
  useSettingsStore,
} from '@/lib/store/settings';

const PROFILE_KEY = 'profile';

export async function readStoredProfile(): Promise<Profile | null> {
  return JSON.parse(
    (await AsyncStorage.getItem(PROFILE_KEY)) ?? 'null'
  ) as Profile | null;
}

export function storeProfile(profile: Profile | null): Promise<void> {
  return AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

/** Takes newer values of the signed-in profile. A late answer for another account is ignored. */
export async function applyProfile(profile: Profile): Promise<void> {
  if (profile.id !== useSessionStore.getState().profile?.id) return;
  useSessionStore.setState({ profile });
  adoptProfilePreferences(profile);
  await storeProfile(profile);
}

/** Sends the settings that were changed on this phone, and takes the server's profile. */
export async function refreshProfile(): Promise<void> {
  const { unsentChanges } = useSettingsStore.getState();
  if (Object.keys(unsentChanges).length === 0)
    return applyProfile(await fetchProfile());
  const profile = await updateProfile(unsentChanges);
  if (useSettingsStore.getState().unsentChanges === unsentChanges) {
    useSettingsStore.setState({ unsentChanges: {} });
  }
  await applyProfile(profile);
}
