import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { searchCities, searchVets, type City } from '@/lib/api/services/vets';
import { getServices } from '@/lib/services/registry';
import type { Coordinates, PositionResult } from '@/lib/services/types';
import { useSettingsStore } from '@/lib/store/settings';
import { useOnForeground } from './useOnForeground';

const SEARCH_RADII_KM = [50, 100, 200] as const;

/** Asks for the position on mount. Undefined until the phone has answered. */
function usePosition() {
  const [position, setPosition] = useState<PositionResult>();

  useEffect(() => {
    void getServices().getPosition().then(setPosition);
  }, []);

  async function refreshPosition(): Promise<PositionResult> {
    const result = await getServices().getPosition();
    setPosition(result);
    return result;
  }

  useOnForeground(async () => {
    if (position?.status !== 'denied') return;
    if (await getServices().hasLocationPermission()) await refreshPosition();
  });

  return { position, refreshPosition };
}

/** Where to search: the chosen city, or else the phone's position. */
export function useSearchCenter() {
  const { position, refreshPosition } = usePosition();
  const [city, setCity] = useState<City>();
  const [isCitySearchRequested, setIsCitySearchRequested] = useState(false);
  const center = city ?? (position?.status === 'found' ? position : undefined);

  function chooseCity(chosenCity: City | undefined): void {
    setCity(chosenCity);
    setIsCitySearchRequested(false);
  }

  return {
    center,
    city,
    positionStatus: position?.status,
    isChoosingCity:
      isCitySearchRequested || (position !== undefined && !center),
    openCitySearch: () => setIsCitySearchRequested(true),
    /** Undefined while there are no results to return to. */
    closeCitySearch: center && (() => setIsCitySearchRequested(false)),
    chooseCity,

    async choosePosition(): Promise<PositionResult['status']> {
      const { status } = await refreshPosition();
      if (status === 'found') chooseCity(undefined);
      return status;
    },
  };
}

export function useVetSearch(center: Coordinates) {
  const [radiusKm, setRadiusKm] = useState<number>(SEARCH_RADII_KM[0]);
  const query = useQuery({
    queryKey: ['vets', center.lat, center.lng, radiusKm],
    queryFn: () => searchVets(center, radiusKm),
  });
  // A radius that would still reach no vet is skipped.
  const nearestKm = query.data?.nearestDistanceKm ?? Infinity;
  const widerRadiusKm = query.data?.hasMore
    ? undefined
    : SEARCH_RADII_KM.find((km) => km > radiusKm && km >= nearestKm);
  return { query, radiusKm, widerRadiusKm, setRadiusKm };
}

export function useCitySearch(name: string) {
  const language = useSettingsStore((state) => state.preferences.language);
  return useQuery({
    queryKey: ['cities', name, language],
    queryFn: () => searchCities(name, language),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
