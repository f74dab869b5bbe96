/** Finds what a server that was restored from a backup lacks. The server merges what it gets. */
import { buildDelete, buildUpload, type Write } from './operations';
import type { CacheEntry, RecordCache } from './recordCache';
import {
  listReferences,
  RECORD_DEFINITIONS,
  RECORD_TYPES,
} from './recordDefinitions';
import type {
  Fields,
  RecordChange,
  RecordType,
  StoredRecord,
  WritableRecordType,
} from './recordTypes';

const WRITABLE_TYPES = RECORD_TYPES.filter(
  (recordType) => recordType !== 'transferredWaterTest'
);

/** A full pull from the restored server. */
export class RestoredServer {
  private readonly records = new Map<string, StoredRecord | null>();

  constructor(
    changes: readonly RecordChange[],
    readonly backupRevision: number | null
  ) {
    for (const { recordType, recordId, record } of changes)
      this.records.set(`${recordType} ${recordId}`, record);
  }

  /** Returns null for a deleted record, and undefined for one of which there is no trace. */
  getRecord(recordType: RecordType, recordId: string) {
    return this.records.get(`${recordType} ${recordId}`);
  }
}

/** Returns the writes that give `server` what `cache` and the files of `photoIds` hold. */
export function buildRestoreWrites(
  cache: RecordCache,
  server: RestoredServer,
  photoIds: readonly string[]
): Write[] {
  const deletions = WRITABLE_TYPES.flatMap((recordType) =>
    cache
      .listDeletedIds(recordType)
      .filter((id) => server.getRecord(recordType, id) !== null)
      .map((id) => buildDelete(recordType, id))
  );
  const uploads = photoIds.filter((id) => {
    const photo = server.getRecord('photo', id);
    return cache.getRecord('photo', id) && photo !== null && !photo?.url;
  });
  // Deletions make room within the plan's limits, but must not take a record that moved out.
  const containerIds = findContainerIds(cache, server);
  return [
    ...deletions.filter(({ recordId }) => !containerIds.has(recordId)),
    ...deferLinks(listRecordWrites(cache, server), server),
    ...deletions.filter(({ recordId }) => containerIds.has(recordId)),
    ...uploads.map(buildUpload),
  ];
}

/** Returns the ids of the records to which, on the server, a cached record belongs. */
function findContainerIds(cache: RecordCache, server: RestoredServer) {
  const containerIds = new Set<unknown>();
  for (const recordType of WRITABLE_TYPES) {
    for (const [field, { onDelete }] of listReferences(recordType)) {
      if (onDelete !== 'delete') continue;
      for (const { id } of cache.listRecords(recordType))
        containerIds.add(server.getRecord(recordType, id)?.[field]);
    }
  }
  return containerIds;
}

/** Within a type, updates come first: an archived pond or a dead koi makes room for a new one. */
function listRecordWrites(cache: RecordCache, server: RestoredServer): Write[] {
  const { cursor } = cache.position;
  return WRITABLE_TYPES.flatMap((recordType) =>
    cache
      .listEntries(recordType)
      .filter(({ record }) => record.type !== 'transfer')
      .flatMap((entry) => {
        const action = chooseAction(recordType, entry, cursor, server);
        return action ? [{ ...entry, action }] : [];
      })
      .sort(
        (a, b) =>
          Number(a.action === 'create') - Number(b.action === 'create') ||
          Date.parse(a.record.createdAt) - Date.parse(b.record.createdAt)
      )
      .map(({ action, record, revision = cursor }) => ({
        action,
        recordType,
        recordId: record.id,
        fields: getWritableFields(recordType, record),
        revision,
      }))
  );
}

function chooseAction(
  recordType: WritableRecordType,
  { record, revision }: CacheEntry,
  cursor: number,
  server: RestoredServer
): 'create' | 'update' | null {
  const serverRecord = server.getRecord(recordType, record.id);
  if (serverRecord === undefined) return 'create';
  const { backupRevision } = server;
  if (serverRecord === null || backupRevision === null) return null;
  // An equal copy is sent too: it stops a phone with an older one from undoing a reverted edit.
  if (revision !== undefined)
    return revision > backupRevision ? 'update' : null;
  const hasChanged = JSON.stringify(record) !== JSON.stringify(serverRecord);
  return cursor > backupRevision && hasChanged ? 'update' : null;
}

/**
 * Moves each link to a record that is created later into an update at the end. A link to a record
 * that only another phone has seen is left for that phone to return.
 */
function deferLinks(writes: readonly Write[], server: RestoredServer): Write[] {
  const writtenIds = new Set<unknown>();
  const links: { write: Write; targetId: string }[] = [];
  const unlinkedWrites = writes.map((write) => {
    const fields = { ...write.fields };
    for (const [field, reference] of listReferences(write.recordType)) {
      const targetId = fields[field] as string | null;
      if (!targetId || reference.onDelete !== 'clear') continue;
      const target = server.getRecord(reference.recordType, targetId);
      if (target !== undefined || writtenIds.has(targetId)) continue;
      delete fields[field];
      const link = { [field]: targetId };
      links.push({
        write: { ...write, action: 'update', fields: link },
        targetId,
      });
    }
    writtenIds.add(write.recordId);
    return { ...write, fields };
  });
  const linkWrites = links
    .filter(({ targetId }) => writtenIds.has(targetId))
    .map(({ write }) => write);
  return [...unlinkedWrites, ...linkWrites];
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
