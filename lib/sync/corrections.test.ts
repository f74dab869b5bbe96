import { correctHeldOperations, correctOperation } from './corrections';
import type { Operation } from './operations';

const failure = { status: 402, code: 'planLimit', details: {} };

function buildQueue(...operations: Partial<Operation>[]): Operation[] {
  return operations.map((operation, sequence) => ({
    id: `operation-${sequence}`,
    sequence,
    queuedAt: '2026-06-01T08:00:00Z',
    action: 'update',
    recordType: 'koi',
    recordId: 'hana',
    fields: {},
    ...operation,
  }));
}

test('a failed update takes the value of a later one and is retried', () => {
  const queue = buildQueue(
    { fields: { name: 'Old' }, failure },
    { fields: { name: 'New', sex: 'f' } }
  );

  expect(correctHeldOperations(queue.slice(0, 1), queue.slice(1))).toEqual([
    { ...queue[0], fields: { name: 'New' }, failure: undefined },
  ]);
});

test('an operation that may already have been sent is left alone', () => {
  const queue = buildQueue(
    { fields: { name: 'Old' } },
    { fields: { name: 'New' } }
  );

  expect(correctHeldOperations(queue.slice(0, 1), queue.slice(1))).toEqual([]);
});

test('a failed create does not name a photo that is created after it', () => {
  const queue = buildQueue(
    { action: 'create', fields: { name: 'Hana' }, failure },
    { action: 'create', recordType: 'photo', recordId: 'photo' },
    { fields: { coverPhotoId: 'photo' } }
  );

  expect(correctOperation(queue[0]!, queue)?.fields).toEqual({
    name: 'Hana',
    coverPhotoId: null,
  });
});

test('an own mother replaces the external mother of a failed create', () => {
  const queue = buildQueue(
    { action: 'create', fields: { externalMother: { name: 'Beni' } }, failure },
    { fields: { motherId: 'momiji' } }
  );

  expect(correctOperation(queue[0]!, queue)?.fields).toEqual({
    motherId: 'momiji',
    externalMother: null,
  });
});

test('an operation that already has the later values stays failed', () => {
  const queue = buildQueue(
    { fields: { name: 'New' }, failure },
    { fields: { name: 'New' } }
  );

  expect(correctOperation(queue[0]!, queue)).toBeUndefined();
});
