import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createNativeServices } from '@/lib/services/native';
import type { Services } from '@/lib/services/types';
import { fakeBilling } from './billing';
import { browserServices } from './browser';

const DEFAULT_API_PORT = '8000';

/** The API runs on the machine that serves the bundle. Browser tests store their own port. */
function findApiUrl(): string {
  const isBrowser = Platform.OS === 'web';
  const host = isBrowser
    ? location.hostname
    : Constants.expoConfig?.hostUri?.split(':')[0];
  const storedPort = isBrowser ? localStorage.getItem('apiPort') : null;
  return `http://${host}:${storedPort ?? DEFAULT_API_PORT}`;
}

export function createDevelopmentServices(): Services {
  return {
    ...createNativeServices(process.env.EXPO_PUBLIC_API_URL ?? findApiUrl()),
    ...(Platform.OS === 'web' ? browserServices : {}),
    billing: fakeBilling,
    reportError: (error) => console.error(error),
  };
}
