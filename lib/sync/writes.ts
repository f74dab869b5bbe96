/** How the app changes the keeper's own records. Each call is on disk when it resolves. */
import { randomUUID } from 'expo-crypto';
import { getServices } from '@/lib/services/registry';
import { getLocalStore, requestSync } from './accountSync';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  buildUpload,
  type Operation,
  type Write,
} from './operations';
import { getRecordView } from './recordStore';
import type { Fields, RecordFields, WritableRecordType } from './recordTypes';

export { buildCreate, buildDelete, buildUpdate, type Write };

export function createRecordId(): string {
  return randomUUID();
}

/** Saves `writes` together: all of them or none. An update keeps only the fields that differ. */
export async function saveWrites(writes: readonly Write[]): Promise<void> {
  const effectiveWrites = writes
    .map(removeUnchangedFields)
    .filter(
      ({ action, fields }) =>
        action !== 'update' || Object.keys(fields).length > 0
    );
  await getLocalStore().saveWrites(effectiveWrites);
  requestSync();
}

export async function createRecord<Type extends WritableRecordType>(
  recordType: Type,
  fields: RecordFields[Type]
): Promise<string> {
  const recordId = createRecordId();
  await saveWrites([buildCreate(recordType, recordId, fields)]);
  return recordId;
}

export function updateRecord<Type extends WritableRecordType>(
  recordType: Type,
  recordId: string,
  fields: Partial<RecordFields[Type]>
): Promise<void> {
  return saveWrites([buildUpdate(recordType, recordId, fields)]);
}

export function deleteRecord(
  recordType: WritableRecordType,
  recordId: string
): Promise<void> {
  return saveWrites([buildDelete(recordType, recordId)]);
}

/** Copies the image at `sourceUri` into the document directory, and returns the writes to save. */
export async function preparePhoto(
  sourceUri: string,
  owner: Pick<RecordFields['photo'], 'koiId' | 'testId'>
) {
  const photoId = createRecordId();
  await getServices().files.copyFrom(
    sourceUri,
    getLocalStore().getPhotoPath(photoId)
  );
  const writes: Write[] = [
    buildCreate('photo', photoId, {
      ...owner,
      takenAt: new Date().toISOString(),
    }),
    buildUpload(photoId),
  ];
  return { photoId, writes };
}

/** Removes the file of a prepared photo whose writes will not be saved. */
export function discardPreparedPhoto(photoId: string): Promise<void> {
  return getServices().files.removeFile(getLocalStore().getPhotoPath(photoId));
}

export async function retryOperations(
  operations: readonly Operation[]
): Promise<void> {
  await getLocalStore().retryOperations(operations.map(({ id }) => id));
  requestSync();
}

export async function discardOperation(operation: Operation): Promise<void> {
  await getLocalStore().discardOperation(operation);
  requestSync();
}

function removeUnchangedFields(write: Write): Write {
  const record: Fields | undefined =
    write.action === 'update'
      ? getRecordView().getRecord(write.recordType, write.recordId)
      : undefined;
  const entries = Object.entries(write.fields).filter(
    ([field, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(record?.[field])
  );
  return { ...write, fields: Object.fromEntries(entries) };
}
