import * as Location from 'expo-location';
import type { PositionResult } from '@/lib/services/types';

const MAX_POSITION_AGE_MS = 5 * 60_000;

export async function hasLocationPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

export async function getPosition(): Promise<PositionResult> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const { coords } =
      (await Location.getLastKnownPositionAsync({
        maxAge: MAX_POSITION_AGE_MS,
      })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
      }));
    return { status: 'found', lat: coords.latitude, lng: coords.longitude };
  } catch {
    return { status: 'unavailable' };
  }
}
