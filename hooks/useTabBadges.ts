import type { TabParams } from '@/lib/navigation/routes';
import { useFailedOperations } from './useSyncStatus';

export function useTabBadges(): Partial<Record<keyof TabParams, number>> {
  return { More: useFailedOperations().length };
}
