import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchSubscription,
  verifyPurchase,
} from '@/lib/api/services/subscription';
import { getServices } from '@/lib/services/registry';
import type { PurchaseReceipt } from '@/lib/services/types';
import { applyProfile, refreshProfile } from '@/lib/session/profile';
import { useSessionStore } from '@/lib/store/session';
import { openUpgradeSheet } from '@/lib/store/upgrade';
import { useHasToken, useProfile } from './useSession';

/** The active subscription: where it was bought and until when. Null on the free plan. */
export function useActiveSubscription() {
  const plan = useProfile()?.plan;
  return useQuery({
    queryKey: ['subscription', plan],
    queryFn: async () => (await fetchSubscription()).subscription,
    enabled: useHasToken() && plan === 'premium',
  });
}

export function useMonthlyPrice() {
  const { billing } = getServices();
  return useQuery({
    queryKey: ['monthlyPrice'],
    queryFn: billing ? () => billing.getMonthlyPrice() : skipToken,
  });
}

/** Resolves to whether there was a receipt. The server decides whether it grants Premium. */
async function claimPurchase(
  pendingReceipt: Promise<PurchaseReceipt | null>
): Promise<boolean> {
  const receipt = await pendingReceipt;
  if (receipt) await applyProfile((await verifyPurchase(receipt)).profile);
  return receipt !== null;
}

export function useClaimPurchase() {
  return useMutation({ mutationFn: claimPurchase });
}

/** Sends the store's current receipt at each start, which completes an interrupted purchase. */
export function usePurchaseRecovery(): void {
  const hasToken = useHasToken();
  useEffect(() => {
    const { billing } = getServices();
    // A refusal here needs no message: Restore purchase explains it on request.
    if (hasToken && billing)
      claimPurchase(billing.findPurchase()).catch(() => undefined);
  }, [hasToken]);
}

/** Returns whether a studio credit is left, and opens the Upgrade sheet if not. */
export function checkStudioCredit(): boolean {
  const hasCredit =
    (useSessionStore.getState().profile?.studioCredits ?? 0) > 0;
  if (!hasCredit) openUpgradeSheet('studioCredits');
  return hasCredit;
}

/** Reads the balance after a paid request, for a phone whose socket is down. */
export function refreshCredits(): void {
  refreshProfile().catch(() => undefined);
}
