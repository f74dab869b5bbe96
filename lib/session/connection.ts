import { AppState } from 'react-native';
import { queryClient } from '@/lib/api/queryClient';
import { openSocket, subscribeToSocketEvent } from '@/lib/api/socket';
import { getServices } from '@/lib/services/registry';
import { setOnline } from '@/lib/store/connection';
import { useSettingsStore } from '@/lib/store/settings';
import { requestSync } from '@/lib/sync/accountSync';
import { RetryScheduler } from '@/lib/sync/scheduler';
import { applyProfile, refreshProfile } from './profile';

/** Calls `listener` when the phone regains a network or the app returns to the foreground. */
function subscribeToResume(listener: () => void): () => void {
  const unsubscribeFromNetwork = getServices().subscribeToNetwork(
    (isConnected) => {
      if (isConnected) listener();
      else setOnline(false);
    }
  );
  const appState = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener()
  );
  return () => {
    unsubscribeFromNetwork();
    appState.remove();
  };
}

/** Keeps a guest's online screens current. Returns the function that stops it. */
export function connectAsGuest(): () => void {
  return subscribeToResume(() => {
    setOnline(true);
    void queryClient.invalidateQueries();
  });
}

/** Keeps records, profile and queries current while `token` lasts. Returns the function that stops it. */
export function connectAccount(token: string): () => void {
  const profileScheduler = new RetryScheduler(refreshProfile);

  function reloadState() {
    requestSync();
    profileScheduler.requestRun();
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  const socket = openSocket(token, reloadState);
  const cleanups = [
    socket.closeSocket,
    () => profileScheduler.stop(),
    subscribeToSocketEvent('recordsChanged', requestSync),
    subscribeToSocketEvent(
      'profileChanged',
      ({ profile }) => void applyProfile(profile)
    ),
    subscribeToResume(() => {
      socket.connectNow();
      reloadState();
    }),
    useSettingsStore.subscribe(({ unsentChanges }, previous) => {
      const hasNewChanges =
        unsentChanges !== previous.unsentChanges &&
        Object.keys(unsentChanges).length > 0;
      if (hasNewChanges) profileScheduler.requestRun();
    }),
  ];
  reloadState();
  return () => cleanups.forEach((cleanup) => cleanup());
}
