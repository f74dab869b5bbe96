import { LONG_TIMEOUT_MS, sendRequest } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export type Transfer = Schemas['TransferResponse'];

export function fetchTransfers() {
  return sendRequest((api) => api.GET('/transfers'));
}

export function fetchTransfer(id: string) {
  return sendRequest((api) =>
    api.GET('/transfers/{id}', { params: { path: { id } } })
  );
}

export function fetchTransferPreview(koiId: string) {
  const params = { path: { id: koiId } };
  return sendRequest((api) =>
    api.GET('/koi/{id}/transfer-preview', { params })
  );
}

export function startTransfer(body: Schemas['TransferRequest']) {
  return sendRequest((api) => api.POST('/transfers', { body }));
}

export function acceptTransfer(
  id: string,
  body: Schemas['TransferAcceptance']
) {
  const params = { path: { id } };
  // The server copies every photo before it answers.
  return sendRequest(
    (api) => api.POST('/transfers/{id}/accept', { params, body }),
    LONG_TIMEOUT_MS
  );
}

export function abortTransfer(id: string, action: 'cancel' | 'decline') {
  return sendRequest((api) =>
    api.POST(`/transfers/{id}/${action}`, { params: { path: { id } } })
  );
}
