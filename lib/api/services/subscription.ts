import { sendRequest } from '@/lib/api/client';
import type { PurchaseReceipt } from '@/lib/services/types';

const VERIFICATION_TIMEOUT_MS = 45_000;

export function fetchSubscription() {
  return sendRequest((api) => api.GET('/subscription'));
}

export function verifyPurchase(body: PurchaseReceipt) {
  return sendRequest(
    (api) => api.POST('/subscription/verify', { body }),
    VERIFICATION_TIMEOUT_MS
  );
}
