import { ApiError } from '@/lib/api/errors';
import { syncNow } from './accountSync';
import { listNamedRecordIds } from './operations';
import { useRecordStore } from './recordStore';

/** Sends every change and photo, and throws `koiNotSynced` if one of `koiId` was refused. */
export async function syncKoi(koiId: string): Promise<void> {
  await syncNow();
  const { view, operations } = useRecordStore.getState();
  const childIds = (['measurement', 'historyEvent', 'photo'] as const).flatMap(
    (recordType) =>
      view.listRecordsBy(recordType, 'koiId', koiId).map(({ id }) => id)
  );
  const recordIds = new Set<unknown>([koiId, ...childIds]);
  const isRefused = operations.some(
    (operation) =>
      operation.failure &&
      listNamedRecordIds(operation).some((id) => recordIds.has(id))
  );
  if (isRefused)
    throw new ApiError(
      409,
      'koiNotSynced',
      `Koi ${koiId} has failed operations`
    );
}
