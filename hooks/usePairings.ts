import { useMutation, useQuery } from '@tanstack/react-query';
import { removeCachedItem, saveCachedItem } from '@/lib/api/cachedLists';
import {
  createOffspringImage,
  createPairing,
  deletePairing,
  fetchBestPairs,
  fetchPairings,
  requestReasoning,
  type Pairing,
} from '@/lib/api/services/pairings';
import { syncNow } from '@/lib/sync/accountSync';
import { useHasToken } from './useSession';
import { refreshCredits } from './useSubscription';

const PAIRINGS_KEY = ['pairings'];

/** The saved results, newest first. */
export function usePairings() {
  return useQuery({
    queryKey: PAIRINGS_KEY,
    queryFn: fetchPairings,
    enabled: useHasToken(),
  });
}

export function useBestPairs() {
  return useQuery({
    queryKey: ['bestPairs'],
    queryFn: () => syncNow().then(fetchBestPairs),
    enabled: useHasToken(),
    staleTime: 0,
  });
}

export function useCreatePairing() {
  return useMutation({
    async mutationFn({
      femaleId,
      maleId,
    }: {
      femaleId: string;
      maleId: string;
    }) {
      await syncNow();
      return createPairing(femaleId, maleId);
    },
    onSuccess: (pairing) => saveCachedItem(PAIRINGS_KEY, pairing),
  });
}

/** The saved reasoning, or else a request for it. */
export function useReasoning({ id, reasoning }: Pairing) {
  return useQuery({
    queryKey: ['pairingReasoning', id],
    queryFn: async () => (await requestReasoning(id)).reasoning,
    initialData: reasoning ?? undefined,
    staleTime: 'static',
  });
}

export function useCreateOffspringImage(pairingId: string) {
  return useMutation({
    mutationFn: () => createOffspringImage(pairingId),
    onSuccess: (pairing) => saveCachedItem(PAIRINGS_KEY, pairing),
    onSettled: refreshCredits,
  });
}

export function useDeletePairing(pairingId: string) {
  return useMutation({
    mutationFn: () => deletePairing(pairingId),
    onSuccess: () => removeCachedItem(PAIRINGS_KEY, pairingId),
  });
}
