import type { FileStorage } from '@/lib/services/types';

const STORE_NAME = 'files';
let database: Promise<IDBDatabase> | undefined;

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('ikemori');
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runTransaction<Result>(
  mode: IDBTransactionMode,
  createRequest: (store: IDBObjectStore) => IDBRequest
): Promise<Result> {
  database ??= openDatabase();
  const transaction = (await database).transaction(STORE_NAME, mode);
  const request = createRequest(transaction.objectStore(STORE_NAME));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result ?? null);
    transaction.onabort = () => reject(transaction.error);
  });
}

function readValue<Value>(path: string): Promise<Value | null> {
  return runTransaction('readonly', (store) => store.get(path));
}

function writeValue(path: string, value: string | Blob): Promise<void> {
  return runTransaction('readwrite', (store) => store.put(value, path));
}

function removeKeys(keys: string | IDBKeyRange): Promise<void> {
  return runTransaction('readwrite', (store) => store.delete(keys));
}

/** The document directory, kept in IndexedDB. */
export const browserFiles: FileStorage = {
  readText: readValue,
  readBlob: readValue,
  writeText: writeValue,
  removeFile: removeKeys,
  removeDirectory: (path) =>
    removeKeys(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`)),
  copyFrom: async (sourceUri, path) =>
    writeValue(path, await (await fetch(sourceUri)).blob()),
  async getUri(path) {
    const blob = await readValue<Blob>(path);
    return blob && URL.createObjectURL(blob);
  },
};
