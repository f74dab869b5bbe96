import { randomUUID } from 'node:crypto';
import { ApiError } from '@/lib/api/errors';
import {
  buildChange,
  buildDeletion,
  createMemoryDisk,
  openStore,
  saveUploadedPhoto,
} from '@/testing/localStore';
import { buildKoi, buildPond, buildRecord } from '@/testing/records';
import { buildUpdate } from './operations';
import { synchronizeStore } from './synchronize';

const BACKUP_REVISION = 10;
const POSITION = { cursor: 20, epoch: 'before' };
const pond = buildPond();
const renamedPond = { ...pond, name: 'Courtyard' };
const koi = buildKoi();

let disk;

beforeEach(() => {
  disk = createMemoryDisk();
});

async function saveCache(...changes) {
  const store = await openStore(disk);
  await store.saveChanges(changes, POSITION);
  return store;
}

/** Syncs with a server that holds `changes`, up to the first request that it would accept. */
async function listReturnedWrites(...changes) {
  const page = {
    changes,
    cursor: 1000,
    epoch: 'after',
    hasMore: false,
    backupRevision: BACKUP_REVISION,
  };
  const offline = new ApiError(0, 'network', '');
  const store = await openStore(disk);
  await synchronizeStore(store, {
    pullChanges: async () => page,
    pushOperations: (_operations, epoch) =>
      Promise.reject(
        epoch === page.epoch ? offline : new ApiError(409, 'epochChanged', '')
      ),
    uploadPhoto: () => Promise.reject(offline),
  }).catch((error) => expect(error).toBe(offline));
  return store.queue.operations;
}

test('a record that the backup lacks is created', async () => {
  await saveCache(buildChange('pond', pond, 11));

  expect(await listReturnedWrites()).toMatchObject([
    {
      action: 'create',
      recordId: pond.id,
      fields: { name: 'Garden' },
      revision: 11,
    },
  ]);
});

test('an edit after the backup is returned with its revision', async () => {
  await saveCache(buildChange('pond', renamedPond, 11));

  expect(await listReturnedWrites(buildChange('pond', pond))).toMatchObject([
    { action: 'update', fields: { name: 'Courtyard' }, revision: 11 },
  ]);
});

test('a copy that is no newer than the backup is not returned', async () => {
  await saveCache(buildChange('pond', renamedPond, BACKUP_REVISION));

  expect(await listReturnedWrites(buildChange('pond', pond))).toEqual([]);
});

test('a deletion after the backup is returned', async () => {
  await saveCache(buildDeletion('pond', pond, 11));

  expect(await listReturnedWrites(buildChange('pond', pond))).toMatchObject([
    { action: 'delete', recordId: pond.id },
  ]);
});

test('a record that was deleted after the restore is not returned', async () => {
  await saveCache(buildChange('pond', pond, 11));

  expect(await listReturnedWrites(buildDeletion('pond', pond))).toEqual([]);
});

test('a reminder leaves its pond before the deletion of that pond is returned', async () => {
  const reminder = buildRecord('reminder', { pondId: pond.id });
  await saveCache(
    buildDeletion('pond', pond, 12),
    buildChange('reminder', { ...reminder, pondId: randomUUID() }, 11)
  );

  const writes = await listReturnedWrites(
    buildChange('pond', pond),
    buildChange('reminder', reminder)
  );

  expect(writes.map(({ action }) => action)).toEqual(['update', 'delete']);
});

test('a link to a record that is created later is returned after it', async () => {
  const mother = buildKoi();
  await saveCache(
    buildChange('koi', { ...koi, motherId: mother.id }, 12),
    buildChange('koi', mother, 11)
  );

  expect(await listReturnedWrites()).toMatchObject([
    {
      recordId: koi.id,
      fields: expect.not.objectContaining({ motherId: mother.id }),
    },
    { recordId: mother.id },
    { recordId: koi.id, fields: { motherId: mother.id } },
  ]);
});

test('an unsent edit follows the returned copy', async () => {
  const store = await saveCache(buildChange('pond', renamedPond, 11));
  await store.saveWrites([buildUpdate('pond', pond.id, { name: 'Terrace' })]);

  const writes = await listReturnedWrites(buildChange('pond', pond));

  expect(writes.map(({ fields }) => fields.name)).toEqual([
    'Courtyard',
    'Terrace',
  ]);
});

test('a photo that the backup lacks is uploaded again', async () => {
  const photo = buildRecord('photo', { url: '/media/1' });
  await saveUploadedPhoto(await saveCache(), disk, photo);

  const writes = await listReturnedWrites();

  expect(writes.map(({ action }) => action)).toEqual(['create', 'upload']);
});

describe('a cache that version 1.0 wrote', () => {
  async function writeCache(cursor) {
    const shardName = `pond-${pond.id[0]}`;
    const manifest = {
      cursor,
      epoch: 'before',
      formatVersion: 1,
      shardNames: [shardName],
    };
    const writeJson = (name, content) =>
      disk.files.writeText(
        `accounts/account/records/${name}.json`,
        JSON.stringify(content)
      );
    await writeJson(shardName, [renamedPond]);
    await writeJson('manifest', manifest);
  }

  test('opens with its records', async () => {
    await writeCache(1);

    expect((await openStore(disk)).view.listRecords('pond')).toEqual([
      renamedPond,
    ]);
  });

  test.each([
    [BACKUP_REVISION, []],
    [
      BACKUP_REVISION + 1,
      [{ fields: { name: 'Courtyard' }, revision: BACKUP_REVISION + 1 }],
    ],
  ])('at cursor %i returns %j', async (cursor, expected) => {
    await writeCache(cursor);

    expect(await listReturnedWrites(buildChange('pond', pond))).toMatchObject(
      expected
    );
  });
});
