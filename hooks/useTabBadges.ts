import type { TabParams } from '@/lib/navigation/routes';
import { useInboxBadgeCount } from './useInboxUpdates';
import { useFailedOperations } from './useSyncStatus';

export function useTabBadges(): Partial<Record<keyof TabParams, number>> {
  return { Market: useInboxBadgeCount(), More: useFailedOperations().length };
}
