/** Carries later edits into refused operations, so that a retry never sends outdated values. */
import { findWaitingOperations, type Operation } from './operations';
import { listReferences } from './recordDefinitions';
import type { Fields } from './recordTypes';
import { addReplacedParents } from './recordView';

/** Returns the failed and waiting operations of `queue` that `newOperations` change. */
export function correctHeldOperations(
  queue: readonly Operation[],
  newOperations: readonly Operation[]
): Operation[] {
  const waitingOperations = findWaitingOperations(queue);
  const extendedQueue = [...queue, ...newOperations];
  return queue
    .filter(
      (operation) => operation.failure ?? waitingOperations.has(operation)
    )
    .flatMap((operation) => correctOperation(operation, extendedQueue) ?? []);
}

/** Returns `operation`, ready to retry, if later updates in `queue` change its fields. */
export function correctOperation(
  operation: Operation,
  queue: readonly Operation[]
): Operation | undefined {
  const newValues: Fields = {};
  for (const { action, recordId, sequence, fields } of queue) {
    const isLater = sequence > operation.sequence;
    if (action === 'update' && recordId === operation.recordId && isLater)
      Object.assign(newValues, addReplacedParents(fields));
  }
  // A record that is created later does not exist yet; the update itself will make that link.
  for (const [field, { onDelete }] of listReferences(operation.recordType)) {
    if (
      onDelete === 'clear' &&
      isCreatedFrom(queue, operation, newValues[field])
    )
      newValues[field] = null;
  }

  const acceptsNewFields = operation.action === 'create' && operation.failure;
  const changes = Object.entries(newValues).filter(
    ([field, value]) =>
      (acceptsNewFields || field in operation.fields) &&
      JSON.stringify(value) !== JSON.stringify(operation.fields[field])
  );
  if (changes.length === 0) return undefined;
  const fields = { ...operation.fields, ...Object.fromEntries(changes) };
  return { ...operation, fields, failure: undefined };
}

/** Whether `first`, or an operation after it, creates `recordId`. */
function isCreatedFrom(
  queue: readonly Operation[],
  first: Operation,
  recordId: unknown
): boolean {
  return queue.some(
    (operation) =>
      operation.action === 'create' &&
      operation.recordId === recordId &&
      operation.sequence >= first.sequence
  );
}
