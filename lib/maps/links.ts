/** Links that hand over to the phone's own maps and phone apps. */
import { Platform } from 'react-native';
import type { Coordinates } from '@/lib/services/types';

export function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

/** Without `center`, the maps app searches around its own idea of the position. */
export function buildMapSearchUrl(
  searchText: string,
  center?: Coordinates
): string {
  const query = `q=${encodeURIComponent(searchText)}`;
  const position = center && `${center.lat},${center.lng}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?${query}${position ? `&sll=${position}` : ''}`
    : `geo:${position ?? '0,0'}?${query}`;
}

export function buildCallUrl(phone: string): string {
  // The trunk prefix in "+44 (0)20 …" is not dialled after a country code.
  const number = phone.replace(/^(\+[\d\s]+)\(0\)/, '$1');
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}
