import { sendRequest } from '@/lib/api/client';
import type { Language, Schemas } from '@/lib/api/types';
import { roundTo } from '@/lib/format/numbers';
import type { Coordinates } from '@/lib/services/types';

export type Vet = Schemas['VetResponse'];
export type VetSearchResult = Schemas['VetSearchResponse'];
export type City = Schemas['CityResponse'];

/** About 100 m, which keeps the keeper's exact position out of access logs. */
const COORDINATE_DIGITS = 3;

export function searchVets({ lat, lng }: Coordinates, radiusKm: number) {
  const query = {
    lat: roundTo(lat, COORDINATE_DIGITS),
    lng: roundTo(lng, COORDINATE_DIGITS),
    km: radiusKm,
  };
  return sendRequest((api) => api.GET('/vets', { params: { query } }));
}

export function searchCities(name: string, language: Language) {
  return sendRequest((api) =>
    api.GET('/cities', { params: { query: { name, language } } })
  );
}
