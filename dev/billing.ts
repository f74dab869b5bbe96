import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';
import type { Billing, PurchaseReceipt } from '@/lib/services/types';

const RECEIPT_KEY = 'fakeStoreReceipt';

async function findPurchase(): Promise<PurchaseReceipt | null> {
  const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
  return receipt ? { store: 'appStore', receipt } : null;
}

/** Sells a month of Premium at no charge, with a receipt that server/dev/fake_store.py accepts. */
export const fakeBilling: Billing = {
  getMonthlyPrice: async () => '€4.99',
  findPurchase,
  async purchase(accountId) {
    const receipt = {
      purchase_id: randomUUID(),
      account_token: accountId,
      expires_at: addMonths(new Date(), 1),
    };
    await AsyncStorage.setItem(RECEIPT_KEY, JSON.stringify(receipt));
    return findPurchase();
  },
};
