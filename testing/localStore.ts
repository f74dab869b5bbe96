import { randomUUID } from 'node:crypto';
import { LocalStore } from '@/lib/sync/localStore';
import { buildUpload } from '@/lib/sync/operations';
import {
  createMemoryFiles,
  createMemoryKeyValueStorage,
} from './memoryStorage';

export function createMemoryDisk() {
  return {
    files: createMemoryFiles(),
    keyValueStorage: createMemoryKeyValueStorage(),
  };
}

/** Opens the store as a start of the app does: it knows only what is on `disk`. */
export async function openStore(disk, accountId = 'account') {
  const store = new LocalStore({
    ...disk,
    accountId,
    createId: randomUUID,
    onChange: () => undefined,
  });
  await store.load();
  return store;
}

export function buildChange(recordType, record, revision = 1) {
  return { recordType, recordId: record.id, record, revision };
}

export function buildDeletion(recordType, record, revision = 1) {
  return { ...buildChange(recordType, record, revision), record: null };
}

/** Saves the file of `photo`, and the acknowledgement of its upload. */
export async function saveUploadedPhoto(store, disk, photo) {
  await disk.files.copyFrom('file:///picked.jpg', store.getPhotoPath(photo.id));
  await store.saveWrites([buildUpload(photo.id)]);
  const operation = store.queue.operations.at(-1);
  await store.saveOutcomes([{ operation, record: photo }]);
}
