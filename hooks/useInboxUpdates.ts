import { queryClient } from '@/lib/api/queryClient';
import { useSocketEvent } from './useConnection';
import { reloadInbox, useUnreadCount } from './useInbox';
import { LISTINGS_KEY } from './useListings';
import { reloadTransfers, useIncomingTransfers } from './useTransfers';

/** Keeps threads and transfers current from socket events. Mounted once. */
export function useInboxUpdates(): void {
  useSocketEvent('inboxMessage', reloadInbox);
  useSocketEvent('inboxChanged', reloadInbox);
  // A transfer reserves, releases or sells a listing, which threads show too.
  useSocketEvent('transfersChanged', () => {
    void reloadTransfers();
    void reloadInbox();
    void queryClient.invalidateQueries({ queryKey: [LISTINGS_KEY] });
  });
}

/** Unread messages plus the transfers that wait for an answer. */
export function useInboxBadgeCount(): number {
  return useUnreadCount() + useIncomingTransfers().length;
}
