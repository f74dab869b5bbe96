import { useRecordStore } from '@/lib/sync/recordStore';
import type { Records } from '@/lib/sync/recordTypes';

export function useLatestPondEvent(
  pondId: string | undefined,
  type: Records['pondEvent']['type']
) {
  return useRecordStore(({ view }) =>
    view
      .listRecordsBy('pondEvent', 'pondId', pondId)
      .find((event) => event.type === type)
  );
}
