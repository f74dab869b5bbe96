import { randomUUID } from 'node:crypto';
import { ApiError } from '@/lib/api/errors';
import { createMemoryDisk, openStore } from '@/testing/localStore';
import { buildDelete, buildUpload } from './operations';
import { synchronizeStore } from './synchronize';

const photoId = randomUUID();
const UPLOAD = buildUpload(photoId);
const EMPTY_PAGE = { changes: [], cursor: 0, epoch: 'epoch', hasMore: false };

async function createStore(writes) {
  const disk = createMemoryDisk();
  const store = await openStore(disk);
  await disk.files.copyFrom('file:///picked.jpg', store.getPhotoPath(photoId));
  await store.saveWrites(writes);
  return store;
}

function createTransport(uploadPhoto) {
  return { pullChanges: async () => EMPTY_PAGE, uploadPhoto };
}

test('a response that is not ours leaves the operation queued', async () => {
  const store = await createStore([buildDelete('pond', randomUUID())]);

  await expect(
    synchronizeStore(store, {
      pullChanges: async () => EMPTY_PAGE,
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

test('an acknowledged upload leaves the queue', async () => {
  const store = await createStore([UPLOAD]);

  await synchronizeStore(
    store,
    createTransport(async () => ({ id: photoId, url: '/media/1' }))
  );

  expect(store.queue.operations).toEqual([]);
});
