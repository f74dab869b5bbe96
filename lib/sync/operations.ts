import type { Schemas } from '@/lib/api/types';
import { listReferences } from './recordDefinitions';
import type { Fields, RecordFields, WritableRecordType } from './recordTypes';

export interface OperationFailure {
  status: number;
  code: string;
  details: Fields;
}

/** A write that the app asks for. `upload` sends the local file of a photo. */
export interface Write {
  action: 'create' | 'update' | 'delete' | 'upload';
  recordType: WritableRecordType;
  recordId: string;
  fields: Fields;
  /** Set when `fields` are returned after a restore: the revision at which they were current. */
  revision?: number;
}

/** A write in the queue. This is the stored format: migrate it when it changes. */
export interface Operation extends Write {
  id: string;
  sequence: number;
  queuedAt: string;
  failure?: OperationFailure;
}

export function buildCreate<Type extends WritableRecordType>(
  recordType: Type,
  recordId: string,
  fields: RecordFields[Type]
): Write {
  return { action: 'create', recordType, recordId, fields };
}

export function buildUpdate<Type extends WritableRecordType>(
  recordType: Type,
  recordId: string,
  fields: Partial<RecordFields[Type]>
): Write {
  return { action: 'update', recordType, recordId, fields };
}

export function buildDelete(
  recordType: WritableRecordType,
  recordId: string
): Write {
  return { action: 'delete', recordType, recordId, fields: {} };
}

export function buildUpload(photoId: string): Write {
  return {
    action: 'upload',
    recordType: 'photo',
    recordId: photoId,
    fields: {},
  };
}

/** Returns the options of `POST /sync`. */
export function buildPushRequest(
  operations: readonly Operation[],
  epoch: string | null
) {
  const body = {
    operations: operations.map(
      ({ id, action, recordType, recordId, fields, revision }) => ({
        id,
        action,
        recordType,
        recordId,
        revision,
        ...(action !== 'delete' && { fields }),
      })
    ),
  } as Schemas['PushRequest'];
  return { body, params: { query: { epoch } } };
}

export function listNamedRecordIds(operation: Write): unknown[] {
  const referencedIds = listReferences(operation.recordType).map(
    ([field]) => operation.fields[field]
  );
  return [operation.recordId, ...referencedIds];
}

/** Returns the operations that name the record of a failed create, directly or through another. */
export function findWaitingOperations(
  operations: readonly Operation[]
): Set<Operation> {
  const missingRecordIds = new Set<unknown>();
  const waitingOperations = new Set<Operation>();
  for (const operation of operations) {
    const isWaiting =
      !operation.failure &&
      listNamedRecordIds(operation).some((id) => missingRecordIds.has(id));
    if (isWaiting) waitingOperations.add(operation);
    if (operation.action === 'create' && (isWaiting || operation.failure))
      missingRecordIds.add(operation.recordId);
  }
  return waitingOperations;
}

export function listSendableOperations(
  operations: readonly Operation[]
): Operation[] {
  const waitingOperations = findWaitingOperations(operations);
  return operations.filter(
    (operation) => !operation.failure && !waitingOperations.has(operation)
  );
}
