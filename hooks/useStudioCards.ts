import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { removeCachedItem, saveCachedItem } from '@/lib/api/cachedLists';
import {
  createStudioCard,
  deleteStudioCard,
  fetchStudioCards,
  lookUpCard,
  setCardVisibility,
} from '@/lib/api/services/studioCards';
import { syncNow } from '@/lib/sync/accountSync';
import { useHasToken } from './useSession';
import { refreshCredits } from './useSubscription';

const CARDS_KEY = ['studioCards'];

/** Every card of the account, newest first. */
export function useStudioCards() {
  return useQuery({
    queryKey: CARDS_KEY,
    queryFn: fetchStudioCards,
    enabled: useHasToken(),
  });
}

/** Every attempt carries the same idempotency key, so a retry never pays twice. */
export function useCreateStudioCard(koiId: string) {
  const [requestId] = useState(() => randomUUID());
  return useMutation({
    async mutationFn(photoId: string | undefined) {
      await syncNow();
      return createStudioCard({ requestId, koiId, photoId });
    },
    onSuccess: (card) => saveCachedItem(CARDS_KEY, card),
    onSettled: refreshCredits,
  });
}

export function useSetCardVisibility(cardId: string) {
  return useMutation({
    mutationFn: (isPublic: boolean) => setCardVisibility(cardId, isPublic),
    onSuccess: (card) => saveCachedItem(CARDS_KEY, card),
  });
}

export function useDeleteStudioCard(cardId: string) {
  return useMutation({
    mutationFn: () => deleteStudioCard(cardId),
    onSuccess: () => removeCachedItem(CARDS_KEY, cardId),
  });
}

export function useCardLookup(code: string) {
  return useQuery({
    queryKey: ['cardLookup', code],
    queryFn: () => lookUpCard(code),
    enabled: useHasToken(),
    // The koi may have a new owner by the next scan.
    gcTime: 0,
  });
}
