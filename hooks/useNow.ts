import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;
let currentMinute = new Date();

function getCurrentMinute(): Date {
  if (Math.abs(Date.now() - currentMinute.getTime()) >= MINUTE_MS)
    currentMinute = new Date();
  return currentMinute;
}

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS / 4);
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** The current time, up to a minute old. The caller renders again as it advances. */
export function useNow(): Date {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
