import { randomUUID } from 'node:crypto';
import { buildChange, createMemoryDisk, openStore } from '@/testing/localStore';
import { buildPond } from '@/testing/records';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  listSendableOperations,
} from './operations';

const pond = buildPond();
const POSITION = { cursor: 7, epoch: 'epoch' };
const REFUSAL = { status: 422, code: 'invalidInput', details: {} };
const createPond = buildCreate('pond', pond.id, {
  name: 'Garden',
  volumeL: 12000,
});
const createTest = buildCreate('waterTest', randomUUID(), {
  pondId: pond.id,
  takenAt: pond.createdAt,
  pH: 7,
});

let disk;

beforeEach(() => {
  disk = createMemoryDisk();
});

async function openStoreWithPond() {
  const store = await openStore(disk);
  await store.saveChanges([buildChange('pond', pond)], POSITION);
  return store;
}

function refuseAll(store) {
  return store.saveOutcomes(
    store.queue.operations.map((operation) => ({ operation, failure: REFUSAL }))
  );
}

const listSendableTypes = (store) =>
  listSendableOperations(store.queue.operations).map(
    ({ recordType }) => recordType
  );

test('a write is visible after a restart', async () => {
  await (await openStore(disk)).saveWrites([createPond]);

  expect((await openStore(disk)).view.listRecords('pond')).toMatchObject([
    { name: 'Garden' },
  ]);
});

test('another account does not see the queue', async () => {
  await (await openStore(disk)).saveWrites([createPond]);

  expect((await openStore(disk, 'other')).queue.operations).toEqual([]);
});

test('an unsent edit stays on top of a pulled change to another field', async () => {
  const store = await openStoreWithPond();
  await store.saveWrites([buildUpdate('pond', pond.id, { name: 'Courtyard' })]);

  await store.saveChanges(
    [buildChange('pond', { ...pond, volumeL: 500 })],
    POSITION
  );

  expect(store.view.getRecord('pond', pond.id)).toMatchObject({
    name: 'Courtyard',
    volumeL: 500,
  });
});

test('an unreadable cache restarts the pull and keeps the queue', async () => {
  await (await openStoreWithPond()).saveWrites([createTest]);
  const shardPath = [...disk.files.contents.keys()].find((path) =>
    path.includes('pond-')
  );
  disk.files.contents.set(shardPath, '[{"id":');

  const store = await openStore(disk);

  expect([store.cache.position.cursor, store.queue.operations.length]).toEqual([
    0, 1,
  ]);
});

test('an unsent deletion hides the records that belong to it', async () => {
  const store = await openStoreWithPond();

  await store.saveWrites([createTest, buildDelete('pond', pond.id)]);

  expect(store.view.listRecords('waterTest')).toEqual([]);
});

test('a refused edit is no longer shown as applied', async () => {
  const store = await openStoreWithPond();
  await store.saveWrites([buildUpdate('pond', pond.id, { name: 'Courtyard' })]);

  await refuseAll(store);

  expect(store.view.getRecord('pond', pond.id).name).toBe('Garden');
});

test('a refused create that a queued edit corrects is sent again with what followed it', async () => {
  const store = await openStore(disk);
  const edit = buildUpdate('pond', pond.id, { volumeL: 500 });
  await store.saveWrites([createPond, createTest, edit]);

  await refuseAll(store);

  expect(listSendableTypes(store)).toEqual(['pond', 'waterTest', 'pond']);
});

describe('after a refused create', () => {
  let store;

  beforeEach(async () => {
    store = await openStore(disk);
    await store.saveWrites([createPond, createTest]);
    await refuseAll(store);
  });

  test('an operation that names its record waits instead of failing', () => {
    expect(store.queue.operations.map(({ failure }) => failure)).toEqual([
      REFUSAL,
      undefined,
    ]);
    expect(listSendableTypes(store)).toEqual([]);
  });

  test('an unrelated operation is still sent', async () => {
    await store.saveWrites([
      buildCreate('koi', randomUUID(), { name: 'Hana', variety: 'kohaku' }),
    ]);

    expect(listSendableTypes(store)).toEqual(['koi']);
  });

  test('an edit corrects the create and releases what waited', async () => {
    await store.saveWrites([buildUpdate('pond', pond.id, { volumeL: 500 })]);

    expect(store.queue.operations[0].fields).toEqual({
      name: 'Garden',
      volumeL: 500,
    });
    expect(listSendableTypes(store)).toEqual(['pond', 'waterTest', 'pond']);
  });

  test('deleting the record empties the queue', async () => {
    await store.saveWrites([buildDelete('pond', pond.id)]);

    expect(store.queue.operations).toEqual([]);
  });
});

describe('after a record that was returned to a restored server is refused', () => {
  let store;

  beforeEach(async () => {
    store = await openStore(disk);
    await store.saveWritesFirst([{ ...createPond, revision: 7 }]);
    await refuseAll(store);
  });

  test('its deletion is sent', async () => {
    await store.saveWrites([buildDelete('pond', pond.id)]);

    expect(listSendableOperations(store.queue.operations)).toMatchObject([
      { action: 'delete' },
    ]);
  });

  test('discarding it sends nothing', async () => {
    await store.discardOperation(store.queue.operations[0]);

    expect(store.queue.operations).toEqual([]);
  });
});
