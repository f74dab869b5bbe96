import { useMutation, useQuery } from '@tanstack/react-query';
import { getPrivateImageSource } from '@/lib/api/images';
import { queryClient } from '@/lib/api/queryClient';
import {
  abortTransfer,
  acceptTransfer,
  fetchTransfer,
  fetchTransferPreview,
  fetchTransfers,
  startTransfer,
} from '@/lib/api/services/transfers';
import type { Schemas } from '@/lib/api/types';
import { getServices } from '@/lib/services/registry';
import { requestSync, syncNow } from '@/lib/sync/accountSync';
import { getRecordView } from '@/lib/sync/recordStore';
import { syncKoi } from '@/lib/sync/syncKoi';
import { useHasToken } from './useSession';

const TRANSFERS_KEY = 'transfers';

export function reloadTransfers(): Promise<void> {
  requestSync();
  return queryClient.invalidateQueries({ queryKey: [TRANSFERS_KEY] });
}

export function useTransfers() {
  return useQuery({
    queryKey: [TRANSFERS_KEY, 'list'],
    queryFn: async () => (await fetchTransfers()).transfers,
    enabled: useHasToken(),
  });
}

export function usePendingTransfers(): Schemas['TransferResponse'][] {
  const { data = [] } = useTransfers();
  return data.filter(({ status }) => status === 'pending');
}

/** The transfers that wait for the keeper's answer. */
export function useIncomingTransfers(): Schemas['TransferResponse'][] {
  return usePendingTransfers().filter(({ isIncoming }) => isIncoming);
}

export function useTransfer(transferId: string) {
  return useQuery({
    queryKey: [TRANSFERS_KEY, 'detail', transferId],
    queryFn: () => fetchTransfer(transferId),
    enabled: useHasToken(),
  });
}

/** What would go with the koi, counted after its unsent changes have been sent. */
export function useTransferPreview(koiId: string) {
  return useQuery({
    queryKey: ['transferPreview', koiId],
    queryFn: () => syncKoi(koiId).then(() => fetchTransferPreview(koiId)),
    enabled: useHasToken(),
    gcTime: 0,
  });
}

export function useStartTransfer() {
  return useMutation({
    mutationFn: (request: Schemas['TransferRequest']) =>
      syncKoi(request.koiId).then(() => startTransfer(request)),
    onSuccess: reloadTransfers,
  });
}

/** Pulls the received koi and caches its photos, so that all of it is there offline. */
async function downloadKoi(koiId: string | null): Promise<void> {
  await syncNow();
  for (const { url } of getRecordView().listRecordsBy('photo', 'koiId', koiId))
    if (url) getServices().prefetchImage(getPrivateImageSource(url));
}

export function useAcceptTransfer(transferId: string) {
  return useMutation({
    mutationFn: async (pondId: string | null) => {
      // The chosen pond may exist only on this phone.
      await syncNow();
      const { ownKoiId } = await acceptTransfer(transferId, { pondId });
      // The transfer has succeeded, and a failed pull is retried in the background.
      await downloadKoi(ownKoiId).catch(requestSync);
    },
    onSettled: reloadTransfers,
  });
}

export function useAbortTransfer(transferId: string) {
  return useMutation({
    mutationFn: (action: 'cancel' | 'decline') =>
      abortTransfer(transferId, action),
    onSettled: reloadTransfers,
  });
}
