/** Reads of the keeper's own records. A list keeps its identity until one of its records changes. */
import { useRecordStore } from '@/lib/sync/recordStore';
import type { RecordType } from '@/lib/sync/recordTypes';
import type { ReferenceField } from '@/lib/sync/recordView';

export function useRecord<Type extends RecordType>(
  recordType: Type,
  id: string | null | undefined
) {
  return useRecordStore(({ view }) => view.getRecord(recordType, id));
}

export function useRecords<Type extends RecordType>(recordType: Type) {
  return useRecordStore(({ view }) => view.listRecords(recordType));
}

export function useRecordsBy<Type extends RecordType>(
  recordType: Type,
  field: ReferenceField<Type>,
  id: string | null | undefined
) {
  return useRecordStore(({ view }) =>
    view.listRecordsBy(recordType, field, id)
  );
}

/** False from sign-in until the account's records have arrived: show a skeleton, not an empty state. */
export function useHasPulled(): boolean {
  return useRecordStore((state) => state.hasPulled);
}
