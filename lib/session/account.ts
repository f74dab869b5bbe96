/** Which account this phone shows: restoring it at launch, signing in, and leaving it. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearImageCache } from '@/lib/api/images';
import { queryClient } from '@/lib/api/queryClient';
import { revokeToken } from '@/lib/api/services/accounts';
import type { Schemas } from '@/lib/api/types';
import { getServices } from '@/lib/services/registry';
import { useSessionStore } from '@/lib/store/session';
import {
  adoptProfilePreferences,
  useSettingsStore,
} from '@/lib/store/settings';
import { closeAccount, openAccount } from '@/lib/sync/accountSync';
import { readStoredProfile, storeProfile } from './profile';

/** Returns an AsyncStorage key of the signed-in account, which account deletion removes. */
export function getAccountStorageKey(name: string): string {
  return `account:${useSessionStore.getState().profile?.id ?? 'guest'}:${name}`;
}

export async function restoreSession(): Promise<void> {
  const [profile, token] = await Promise.all([
    readStoredProfile(),
    getServices().tokenStorage.read(),
    useSettingsStore.persist.rehydrate(),
  ]);
  // The iOS keychain outlives an uninstall, so a token without a profile is ignored.
  if (!profile) return;
  await openAccount(profile.id);
  adoptProfilePreferences(profile);
  useSessionStore.setState({ profile, token });
}

export async function startSession({
  token,
  profile,
}: Schemas['SessionResponse']): Promise<void> {
  const previousProfile = useSessionStore.getState().profile;
  if (previousProfile?.id !== profile.id) {
    if (previousProfile) await leaveAccount('keepUnsent');
    await openAccount(profile.id);
  }
  // The token is stored last, so that a crash cannot pair it with another account's queue.
  await storeProfile(profile);
  await getServices().tokenStorage.write(token);
  adoptProfilePreferences(profile);
  useSessionStore.setState({ profile, token, refusalCode: null });
}

/** Works offline too. Unsent changes stay on the phone for this account's next sign-in. */
export async function signOut(): Promise<void> {
  revokeToken().catch(() => undefined);
  await leaveAccount('keepUnsent');
}

/** Erases this phone's copy of an account that the server has deleted. */
export async function eraseAccount(): Promise<void> {
  const keyPrefix = getAccountStorageKey('');
  await leaveAccount('eraseEverything');
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(keyPrefix)
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function leaveAccount(
  mode: 'keepUnsent' | 'eraseEverything'
): Promise<void> {
  useSessionStore.setState({ profile: null, token: null, refusalCode: null });
  useSettingsStore.setState({ unsentChanges: {} });
  queryClient.clear();
  const store = closeAccount();
  await (mode === 'keepUnsent'
    ? store?.removeCache()
    : store?.removeEverything());
  await getServices().tokenStorage.remove();
  await storeProfile(null);
  await clearImageCache();
  getServices().documents.removeExportFiles();
}
