import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/lib/api/queryClient';
import { fetchEnergy, saveEnergySettings } from '@/lib/api/services/devices';
import type { EnergySettings } from '@/lib/devices/types';
import { useHasToken } from './useSession';

const REFRESH_INTERVAL_MS = 60_000;
const getEnergyKey = (pondId: string) => ['energy', pondId];

export function useEnergy(pondId: string) {
  const query = useQuery({
    queryKey: getEnergyKey(pondId),
    queryFn: () => fetchEnergy(pondId),
    enabled: useHasToken(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  async function saveSettings(settings: EnergySettings): Promise<void> {
    queryClient.setQueryData(
      getEnergyKey(pondId),
      await saveEnergySettings(pondId, settings)
    );
  }

  return { query, saveSettings };
}
