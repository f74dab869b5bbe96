import {
  buildDeletion,
  createMemoryDisk,
  openStore,
  saveUploadedPhoto,
} from '@/testing/localStore';
import { buildRecord } from '@/testing/records';
import { buildUpload } from './operations';
import { MAX_UPLOADED_FILE_COUNT } from './photoFiles';

const photo = buildRecord('photo', { url: '/media/1' });

let disk;
let store;

beforeEach(async () => {
  disk = createMemoryDisk();
  await saveUploadedPhoto(await openStore(disk), disk, photo);
  store = await openStore(disk);
});

test.each([
  [MAX_UPLOADED_FILE_COUNT - 1, true],
  [MAX_UPLOADED_FILE_COUNT, false],
])(
  'after %i later uploads, the file is kept: %s',
  async (uploadCount, isKept) => {
    for (let index = 0; index < uploadCount; index++)
      await saveUploadedPhoto(store, disk, buildRecord('photo', {}));

    expect((await store.readPhoto(photo.id)) !== null).toBe(isKept);
  }
);

test('the file of a photo that another phone deleted is removed', async () => {
  await store.saveChanges([buildDeletion('photo', photo)], {
    cursor: 1,
    epoch: 'epoch',
  });

  expect(await store.readPhoto(photo.id)).toBeNull();
});

test('signing out removes an uploaded file', async () => {
  await store.removeCache();

  expect(await store.readPhoto(photo.id)).toBeNull();
});

test('signing out keeps an uploaded file that is queued again', async () => {
  await store.saveWrites([buildUpload(photo.id)]);

  await store.removeCache();

  expect(await store.readPhoto(photo.id)).not.toBeNull();
});
