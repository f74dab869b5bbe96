import { randomUUID } from 'node:crypto';
import { ApiError } from '@/lib/api/errors';
import {
  createMemoryFiles,
  createMemoryKeyValueStorage,
} from '@/testing/memoryStorage';
import { LocalStore } from './localStore';
import { RetryScheduler } from './scheduler';
import { synchronizeStore } from './synchronize';

const photoId = randomUUID();
const UPLOAD = {
  action: 'upload',
  recordType: 'photo',
  recordId: photoId,
  fields: {},
};
const EMPTY_PAGE = { changes: [], cursor: 0, epoch: 'epoch', hasMore: false };

async function createStore(writes) {
  const files = createMemoryFiles();
  const store = new LocalStore({
    accountId: 'account',
    files,
    keyValueStorage: createMemoryKeyValueStorage(),
    createId: randomUUID,
    onChange: () => undefined,
  });
  await files.copyFrom('file:///picked.jpg', store.getPhotoPath(photoId));
  await store.saveWrites(writes);
  return store;
}

function createTransport(uploadPhoto) {
  return { pullChanges: async () => EMPTY_PAGE, uploadPhoto };
}

test('a response that is not ours leaves the operation queued', async () => {
  const store = await createStore([
    {
      action: 'delete',
      recordType: 'pond',
      recordId: randomUUID(),
      fields: {},
    },
  ]);

  await expect(
    synchronizeStore(store, {
      pushOperations: async () => ({ login: 'required' }),
    })
  ).rejects.toMatchObject({ code: 'network' });

  expect(store.queue.operations).toEqual([
    expect.not.objectContaining({ failure: expect.anything() }),
  ]);
});

test('a refused upload fails and keeps the local file', async () => {
  const store = await createStore([UPLOAD]);

  await synchronizeStore(
    store,
    createTransport(() =>
      Promise.reject(new ApiError(413, 'imageTooLarge', ''))
    )
  );

  expect(store.queue.operations).toMatchObject([
    { failure: { code: 'imageTooLarge' } },
  ]);
  expect(await store.readPhoto(photoId)).not.toBeNull();
});

test('an acknowledged upload removes the local file', async () => {
  const store = await createStore([UPLOAD]);

  await synchronizeStore(
    store,
    createTransport(async () => ({ id: photoId, url: '/media/1' }))
  );

  expect(await store.readPhoto(photoId)).toBeNull();
});

test('a failing task is retried with growing delays', async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startTime = Date.now();
  const attemptTimes = [];
  const scheduler = new RetryScheduler(async () => {
    attemptTimes.push(Date.now() - startTime);
    throw new Error('unreachable');
  });

  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(8000);
  scheduler.stop();
  jest.useRealTimers();

  expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
});
