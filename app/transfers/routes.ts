import type { Routes } from '@/lib/navigation/routes';
import { TransferFormScreen } from './TransferFormScreen';
import { TransferListScreen } from './TransferListScreen';
import { TransferScreen } from './TransferScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Transfers: undefined;
    Transfer: { transferId: string };
    /** With `threadId`, the recipient is the buyer of that thread. */
    TransferForm: { koiId: string; threadId?: string };
  }
}

export const TRANSFER_ROUTES: Routes = {
  Transfers: { component: TransferListScreen, path: 'transfers' },
  Transfer: { component: TransferScreen, path: 'transfers/:transferId' },
  TransferForm: {
    component: TransferFormScreen,
    path: 'koi/:koiId/transfer',
    isForm: true,
  },
};
