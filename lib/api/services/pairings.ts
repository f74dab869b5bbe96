import { LONG_TIMEOUT_MS, sendRequest } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export type Pairing = Schemas['PairingResponse'];
export type PairingAnalysis = Schemas['PairingAnalysis'];

export async function fetchPairings() {
  return (await sendRequest((api) => api.GET('/pairings'))).pairings;
}

export async function fetchBestPairs() {
  return (await sendRequest((api) => api.GET('/best-pairs'))).pairs;
}

/** Returns the analysis without waiting for the model: `requestReasoning` adds its text. */
export function createPairing(femaleId: string, maleId: string) {
  return sendRequest((api) =>
    api.POST('/pairing', { body: { femaleId, maleId, deferReasoning: true } })
  );
}

export function requestReasoning(id: string) {
  return sendRequest(
    (api) => api.POST('/pairings/{id}/reasoning', { params: { path: { id } } }),
    LONG_TIMEOUT_MS
  );
}

export function createOffspringImage(pairingId: string) {
  return sendRequest(
    (api) => api.POST('/offspring-image', { body: { pairingId } }),
    LONG_TIMEOUT_MS
  );
}

export function deletePairing(id: string) {
  return sendRequest((api) =>
    api.DELETE('/pairings/{id}', { params: { path: { id } } })
  );
}
