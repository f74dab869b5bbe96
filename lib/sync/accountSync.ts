import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '@/lib/api/errors';
import { prefetchThumbnails } from '@/lib/api/images';
import { createSyncTransport } from '@/lib/api/services/sync';
import { getServices } from '@/lib/services/registry';
import { openUpgradeSheetForError } from '@/lib/store/upgrade';
import { LocalStore } from './localStore';
import type { Operation } from './operations';
import { EMPTY_RECORD_STATE, useRecordStore } from './recordStore';
import type { RecordChange } from './recordTypes';
import { RetryScheduler } from './scheduler';
import { synchronizeStore } from './synchronize';

let current: { store: LocalStore; scheduler: RetryScheduler } | undefined;

/** Loads the records of `accountId` from disk and publishes them to the screens. */
export async function openAccount(accountId: string): Promise<void> {
  closeAccount();
  const store: LocalStore = new LocalStore({
    accountId,
    keyValueStorage: AsyncStorage,
    files: getServices().files,
    createId: randomUUID,
    onChange: (serverChanges) =>
      current?.store === store && publishStore(store, serverChanges),
  });
  await store.load();
  const transport = createSyncTransport(accountId);
  const scheduler = new RetryScheduler(async () => {
    await synchronizeStore(store, transport).catch(reportUnexpectedError);
    if (current?.store === store) useRecordStore.setState({ hasPulled: true });
  });
  current = { store, scheduler };
  const hasPulled = store.cache.position.epoch !== null;
  useRecordStore.setState({
    view: store.view,
    operations: store.queue.operations,
    hasPulled,
  });
}

/** Stops syncing, hides the account's records, and returns its store for clean-up. */
export function closeAccount(): LocalStore | undefined {
  const closed = current;
  closed?.scheduler.stop();
  current = undefined;
  useRecordStore.setState(EMPTY_RECORD_STATE);
  return closed?.store;
}

export function getLocalStore(): LocalStore {
  if (!current) throw new Error('No account is open');
  return current.store;
}

/** Starts a sync in the background. A failure is retried with backoff. */
export function requestSync(): void {
  current?.scheduler.requestRun();
}

/** Syncs now and throws `ApiError` if that fails: call it before a request that names a record. */
export async function syncNow(): Promise<void> {
  await current?.scheduler.runTask();
}

function publishStore(
  store: LocalStore,
  serverChanges: readonly RecordChange[]
): void {
  const { operations } = store.queue;
  const refusal = findNewPlanRefusal(
    useRecordStore.getState().operations,
    operations
  );
  useRecordStore.setState({ operations });
  if (refusal) openUpgradeSheetForError(refusal);
  prefetchThumbnails(serverChanges);
}

function findNewPlanRefusal(
  before: readonly Operation[],
  after: readonly Operation[]
) {
  const knownFailures = new Set(before.map(({ failure }) => failure));
  return after.find(
    ({ failure }) => failure?.status === 402 && !knownFailures.has(failure)
  )?.failure;
}

function reportUnexpectedError(error: unknown): never {
  if (!(error instanceof ApiError)) getServices().reportError(error);
  throw error;
}
