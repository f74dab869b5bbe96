import { requireOptionalNativeModule } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';
import type { Services } from '@/lib/services/types';

/** expo-maps draws nothing before iOS 17, and reports a tap on a marker from iOS 18. */
const MIN_IOS_VERSION = 18;

function isMapSupported(): boolean {
  if (!requireOptionalNativeModule('ExpoMaps')) return false;
  // Android crashes on a map that has no API key.
  return Platform.OS === 'ios'
    ? parseInt(Platform.Version, 10) >= MIN_IOS_VERSION
    : Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY);
}

/** Importing expo-maps throws without its native module, so the view is loaded on first use. */
export function findNativeMapView(): Services['MapView'] {
  if (!isMapSupported()) return null;
  return lazy(async () => ({
    default: (await import('./ExpoMapView')).ExpoMapView,
  }));
}
