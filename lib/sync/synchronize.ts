import { ApiError, createNetworkError, hasErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { LocalStore, OperationOutcome } from './localStore';
import { listSendableOperations, type Operation } from './operations';
import type { RecordChange } from './recordTypes';
import { buildRestoreWrites, RestoredServer } from './restore';

/** Keeps a batch of the longest notes under the server's 2 MB body limit. */
const PUSH_BATCH_SIZE = 100;

/** The three requests of sync. Each throws `ApiError`. */
export interface SyncTransport {
  pushOperations(
    operations: readonly Operation[],
    epoch: string | null
  ): Promise<Schemas['PushResponse']>;
  pullChanges(cursor: number): Promise<Schemas['PullResponse']>;
  uploadPhoto(photoId: string, file: Blob): Promise<Schemas['PhotoRecord']>;
}

/**
 * Pushes, pulls and uploads until nothing sendable is left. Throws if the server cannot be reached;
 * the caller retries later, and never runs two calls at once.
 */
export async function synchronizeStore(
  store: LocalStore,
  transport: SyncTransport
): Promise<void> {
  // The results of a push can be cached only under a known epoch.
  if (store.cache.position.epoch === null) await pullChanges(store, transport);
  do {
    await pushOperations(store, transport).catch(ignoreEpochChange);
    await pullChanges(store, transport);
    // One upload at a time, so that a new water test never waits behind many photos.
    await uploadNextPhoto(store, transport);
  } while (listPushableOperations(store).length > 0 || findNextUpload(store));
}

/** The pull that follows handles a restore, after which the push is repeated. */
function ignoreEpochChange(error: unknown): void {
  if (!hasErrorCode(error, 'epochChanged')) throw error;
}

function listPushableOperations(store: LocalStore): Operation[] {
  return listSendableOperations(store.queue.operations).filter(
    ({ action }) => action !== 'upload'
  );
}

function findNextUpload(store: LocalStore): Operation | undefined {
  const operations = listSendableOperations(store.queue.operations);
  const isRecordUnsent = (photoId: string) =>
    operations.some(
      ({ action, recordId }) => action !== 'upload' && recordId === photoId
    );
  return operations.find(
    ({ action, recordId }) => action === 'upload' && !isRecordUnsent(recordId)
  );
}

async function pushOperations(
  store: LocalStore,
  transport: SyncTransport
): Promise<void> {
  const operations = listPushableOperations(store).slice(0, PUSH_BATCH_SIZE);
  if (operations.length === 0) return;
  const response = await transport.pushOperations(
    operations,
    store.cache.position.epoch
  );
  const outcomes = operations.map((operation, index): OperationOutcome => {
    const result = response?.results?.[index];
    if (result?.id !== operation.id)
      throw createNetworkError(`no result for operation ${operation.id}`);
    if (!result.error)
      return { operation, record: result.record, revision: response.revision };
    const { code, message, details } = result.error;
    return convertRefusal(
      operation,
      new ApiError(result.status, code, message, details)
    );
  });
  await store.saveOutcomes(outcomes);
  await pushOperations(store, transport);
}

async function uploadNextPhoto(
  store: LocalStore,
  transport: SyncTransport
): Promise<void> {
  const operation = findNextUpload(store);
  if (!operation) return;
  let outcome: OperationOutcome;
  try {
    const file = await store.readPhoto(operation.recordId);
    if (!file)
      throw new ApiError(
        410,
        'photoFileMissing',
        `Photo ${operation.recordId} has no local file`
      );
    const record = await transport.uploadPhoto(operation.recordId, file);
    if (record?.id !== operation.recordId)
      throw createNetworkError('the upload returned no photo');
    outcome = { operation, record };
  } catch (error) {
    outcome = convertRefusal(operation, error);
  }
  await store.saveOutcomes([outcome]);
}

/** Returns a failed outcome for a final refusal, and rethrows what a retry can cure. */
function convertRefusal(
  operation: Operation,
  error: unknown
): OperationOutcome {
  if (!(error instanceof ApiError) || error.isTransient || error.status === 401)
    throw error;
  const { status, code, details } = error;
  return { operation, failure: { status, code, details } };
}

async function pullPage(transport: SyncTransport, cursor: number) {
  const page = await transport.pullChanges(cursor);
  if (!Array.isArray(page?.changes))
    throw createNetworkError('the pull returned no changes');
  return { ...page, changes: page.changes as RecordChange[] };
}

async function pullChanges(
  store: LocalStore,
  transport: SyncTransport
): Promise<void> {
  const { position } = store.cache;
  const { changes, cursor, epoch, hasMore } = await pullPage(
    transport,
    position.cursor
  );
  if (position.epoch !== null && epoch !== position.epoch)
    return recoverFromRestore(store, transport);
  if (cursor !== position.cursor || epoch !== position.epoch)
    await store.saveChanges(changes, { cursor, epoch });
  if (hasMore) await pullChanges(store, transport);
}

/** The server was restored from a backup: take its state, and queue what it has lost. */
async function recoverFromRestore(
  store: LocalStore,
  transport: SyncTransport
): Promise<void> {
  let page = await pullPage(transport, 0);
  const { epoch } = page;
  const changes = [...page.changes];
  while (page.hasMore) {
    page = await pullPage(transport, page.cursor);
    changes.push(...page.changes);
  }
  const server = new RestoredServer(changes, page.backupRevision);
  await store.saveWritesFirst(
    buildRestoreWrites(store.cache, server, store.photos.uploadedIds)
  );
  await store.replaceRecords(changes, { cursor: page.cursor, epoch });
}
