import { useShallow } from 'zustand/react/shallow';
import type { Operation } from '@/lib/sync/operations';
import { useRecordStore } from '@/lib/sync/recordStore';

export type SyncState = 'synced' | 'pending' | 'failed';

export function useRecordSyncState(recordId: string | undefined): SyncState {
  return useRecordStore((state) => {
    const operations = state.operations.filter(
      (operation) => operation.recordId === recordId
    );
    if (operations.some(({ failure }) => failure)) return 'failed';
    return operations.length > 0 ? 'pending' : 'synced';
  });
}

/** The number of records with a change that has not reached the server and has not failed. */
export function usePendingRecordCount(): number {
  return useRecordStore(
    ({ operations }) =>
      new Set(
        operations
          .filter(({ failure }) => !failure)
          .map(({ recordId }) => recordId)
      ).size
  );
}

export function useFailedOperations(): Operation[] {
  return useRecordStore(
    useShallow(({ operations }) => operations.filter(({ failure }) => failure))
  );
}
