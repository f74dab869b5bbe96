import type { LocalStore } from './localStore';
import type { Write } from './operations';
import {
  listReferences,
  RECORD_DEFINITIONS,
  RECORD_TYPES,
} from './recordDefinitions';
import type {
  Fields,
  RecordChange,
  StoredRecord,
  WritableRecordType,
} from './recordTypes';

/** Returns the cached records of which a full pull, `serverChanges`, has no trace. */
export function findLostRecords(
  store: LocalStore,
  serverChanges: readonly RecordChange[]
): RecordChange[] {
  const knownIds = new Set(serverChanges.map(({ recordId }) => recordId));
  return RECORD_TYPES.flatMap((recordType) =>
    store.cache
      .listRecords(recordType)
      .filter(({ id }) => !knownIds.has(id))
      .map((record) => ({ recordType, recordId: record.id, record }))
  );
}

/** Transfer history is the server's own, and an uploaded photo's file is no longer on the phone. */
function canRecreate({ recordType, record }: RecordChange): boolean {
  if (recordType === 'photo') return record?.url === null;
  return recordType !== 'transferredWaterTest' && record?.type !== 'transfer';
}

/** Returns the writes that put `lostRecords` back: creates, then the links between them. */
export function buildRestoreWrites(
  lostRecords: readonly RecordChange[]
): Write[] {
  const missingIds = new Set<unknown>(
    lostRecords.map(({ recordId }) => recordId)
  );
  const creates: Write[] = [];
  const links: Write[] = [];
  for (const change of lostRecords.filter(canRecreate)) {
    const recordType = change.recordType as WritableRecordType;
    const { recordId } = change;
    const fields = getWritableFields(recordType, change.record as StoredRecord);
    for (const [field] of listReferences(recordType)) {
      if (!missingIds.has(fields[field])) continue;
      links.push({
        action: 'update',
        recordType,
        recordId,
        fields: { [field]: fields[field] },
      });
      fields[field] = null;
    }
    creates.push({ action: 'create', recordType, recordId, fields });
    missingIds.delete(recordId);
  }
  return [
    ...creates,
    ...links.filter(({ fields }) => !missingIds.has(Object.values(fields)[0])),
  ];
}

function getWritableFields(
  recordType: WritableRecordType,
  record: StoredRecord
): Fields {
  const excludedFields = [
    'id',
    'createdAt',
    ...Object.keys(RECORD_DEFINITIONS[recordType].serverOwned ?? {}),
  ];
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => !excludedFields.includes(field))
  );
}
