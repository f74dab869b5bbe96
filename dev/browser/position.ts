import type { PositionResult } from '@/lib/services/types';
import { isPermissionDenied } from './permissions';

export async function getBrowserPosition(): Promise<PositionResult> {
  if (isPermissionDenied('location')) return { status: 'denied' };
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          lat: coords.latitude,
          lng: coords.longitude,
        }),
      ({ code, PERMISSION_DENIED }) =>
        resolve({
          status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        })
    )
  );
}
