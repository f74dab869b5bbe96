/** Android may end the app while the camera or the gallery is open, and start it again afterwards. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { getServices } from '@/lib/services/registry';
import type { PhotoPickResult } from '@/lib/services/types';
import { navigationRef } from './navigationRef';

const STORAGE_KEY = 'photoPickNavigation';

/** The result of an interrupted pick, until the screen with `routeKey` has taken it. */
export const useRecoveredPickStore = create<{
  routeKey?: string;
  result?: PhotoPickResult;
}>(() => ({}));

/** Runs `pickPhotos` while the open screens, and the `routeKey` of the one that asks, are stored. */
export async function runRecoverablePick(
  routeKey: string,
  pickPhotos: () => Promise<PhotoPickResult>
): Promise<PhotoPickResult> {
  const state = navigationRef.getRootState();
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ routeKey, state }));
  try {
    return await pickPhotos();
  } finally {
    await AsyncStorage.removeItem(STORAGE_KEY);
  }
}

/** Reopens the screens of an interrupted pick, and offers its result to the one that asked. */
export async function resumeInterruptedPick(): Promise<void> {
  const storedText = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedText === null) return;
  await AsyncStorage.removeItem(STORAGE_KEY);
  const result = await getServices().photoPicker.recoverPhotos();
  if (result.status === 'cancelled') return;
  const { routeKey, state } = JSON.parse(storedText);
  // The navigators of this launch have other keys, so the state is passed as a partial one.
  navigationRef.reset({ routes: state.routes });
  useRecoveredPickStore.setState({ routeKey, result });
}
