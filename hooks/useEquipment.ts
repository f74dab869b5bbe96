import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '@/lib/api/queryClient';
import {
  fetchEquipment,
  fetchReadingHistory,
} from '@/lib/api/services/devices';
import {
  applyReading,
  applySnapshot,
  chooseLatestSnapshot,
  getLiveValues,
  type LiveValues,
} from '@/lib/devices/equipment';
import type { HistoryRange, PondEquipment } from '@/lib/devices/types';
import { useIsSocketConnected, useSocketEvent } from './useConnection';
import { useHasToken } from './useSession';

const EQUIPMENT_KEY = ['equipment'];
const REFRESH_INTERVAL_MS = 60_000;
const NO_LIVE_VALUES = getLiveValues([]);

async function loadEquipment(): Promise<PondEquipment[]> {
  const ponds = await fetchEquipment();
  const known = queryClient.getQueryData<PondEquipment[]>(EQUIPMENT_KEY) ?? [];
  return ponds.map((pond) => chooseLatestSnapshot(known, pond));
}

function updateEquipment(update: (ponds: PondEquipment[]) => PondEquipment[]) {
  queryClient.setQueryData<PondEquipment[]>(
    EQUIPMENT_KEY,
    (ponds) => ponds && update(ponds)
  );
}

export function storeEquipment(equipment: PondEquipment): void {
  updateEquipment((ponds) => applySnapshot(ponds, equipment));
}

export function reloadEquipment(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: EQUIPMENT_KEY });
}

/** The equipment of every pond. With `select`, the caller renders only when that part changes. */
export function useEquipment<Data = PondEquipment[]>(
  select?: (ponds: PondEquipment[]) => Data
) {
  return useQuery({
    queryKey: EQUIPMENT_KEY,
    queryFn: loadEquipment,
    enabled: useHasToken(),
    select,
  });
}

/** The data is null for a pond without a controller or plug. */
export function usePondEquipment(pondId: string) {
  return useEquipment(
    (ponds) =>
      ponds.find(
        (pond) => pond.pondId === pondId && pond.gateways.length > 0
      ) ?? null
  );
}

export function useHaveChecksStopped(): boolean {
  const { data } = useEquipment((ponds) =>
    ponds.some((pond) => !pond.areChecksRunning)
  );
  return data ?? false;
}

/** Each value is null unless it is arriving now. */
export function useLiveValues(pondId: string): LiveValues {
  const isConnected = useIsSocketConnected();
  const { data } = useEquipment((ponds) =>
    getLiveValues(ponds.find((pond) => pond.pondId === pondId)?.gateways ?? [])
  );
  return (isConnected && data) || NO_LIVE_VALUES;
}

export function useReadingHistory(pondId: string, range: HistoryRange) {
  return useQuery({
    queryKey: ['readings', pondId, range],
    queryFn: () => fetchReadingHistory(pondId, range),
    enabled: useHasToken(),
  });
}

/** Keeps the equipment current. Mounted once. */
export function useEquipmentUpdates(): void {
  const hasEquipment = useEquipment((ponds) => ponds.length > 0).data;
  useSocketEvent('equipmentChanged', ({ equipment }) =>
    storeEquipment(equipment)
  );
  useSocketEvent('readingReceived', (event) =>
    updateEquipment((ponds) => applyReading(ponds, event))
  );

  // No event announces that the server's checks have stopped. `refetchInterval` cannot serve,
  // because every reading restarts its timer.
  useEffect(() => {
    if (!hasEquipment) return;
    const timer = setInterval(reloadEquipment, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasEquipment]);
}
