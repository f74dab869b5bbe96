/** What the keeper was told is saved, kept apart from the phones and checked against the server. */
import assert from 'node:assert/strict';
import {
  listNamedRecordIds,
  type Operation,
  type Write,
} from '@/lib/sync/operations';
import { listReferences } from '@/lib/sync/recordDefinitions';
import type { StoredRecord } from '@/lib/sync/recordTypes';
import { EXCLUSIVE_FIELDS } from './workload';

/** By id. Null is a tombstone. */
export type ServerRecords = Map<string, StoredRecord | null>;

export class Expectations {
  private readonly creates = new Map<string, Write>();
  private readonly deletedIds = new Set<string>();
  private readonly discardedDeletionIds = new Set<string>();
  /** "<record id> <field>" -> the last saved value of an exclusive field. */
  private readonly values = new Map<string, unknown>();

  addWrites(writes: readonly Write[]): void {
    for (const write of writes) {
      const { action, recordType, recordId, fields } = write;
      if (action === 'create') this.creates.set(recordId, write);
      if (action === 'delete') this.deletedIds.add(recordId);
      for (const field of EXCLUSIVE_FIELDS[recordType] ?? []) {
        if (field in fields)
          this.values.set(`${recordId} ${field}`, fields[field]);
      }
    }
  }

  /** The keeper gave up a failed operation, so nothing is expected of it any more. */
  addDiscard({ action, recordId, fields }: Operation): void {
    if (action !== 'update') {
      this.deletedIds.add(recordId);
      this.discardedDeletionIds.add(recordId);
    }
    for (const field of Object.keys(fields))
      this.values.delete(`${recordId} ${field}`);
  }

  /** `unsent` are the operations that phones list as failed or waiting. */
  assertNothingIsLost(records: ServerRecords, unsent: Operation[]): void {
    const isUnsent = (recordId: string, matches: (write: Write) => boolean) =>
      unsent.some((write) => write.recordId === recordId && matches(write));

    for (const [id, { recordType, fields }] of this.creates) {
      const record = records.get(id);
      const hasUnsent = (action: Write['action']) =>
        isUnsent(id, (write) => write.action === action);
      if (!record) {
        const isExplained = this.wasDeleted(id) || hasUnsent('create');
        assert(
          isExplained,
          `The create of ${recordType} ${id} with ${JSON.stringify(fields)} was lost`
        );
      } else if (this.deletedIds.has(id)) {
        const isExplained =
          this.discardedDeletionIds.has(id) || hasUnsent('delete');
        assert(isExplained, `The delete of ${recordType} ${id} was lost`);
      } else if (recordType === 'photo' && !record.url) {
        assert(hasUnsent('upload'), `The upload of photo ${id} was lost`);
      }
    }

    for (const [key, expected] of this.values) {
      const [id, field] = key.split(' ') as [string, string];
      const record = records.get(id);
      if (record && !isUnsent(id, ({ fields }) => fields[field] === expected))
        assert.equal(record[field], expected, `The update of ${key} was lost`);
    }
  }

  /** A 404 that no deletion explains is an operation that can never be sent. */
  assertFailuresAreExplained(unsent: Operation[]): void {
    for (const operation of unsent) {
      if (operation.failure?.status !== 404) continue;
      assert(
        listNamedRecordIds(operation).some((id) => this.wasDeleted(id)),
        `No deletion explains the failure of ${JSON.stringify(operation)}`
      );
    }
  }

  private wasDeleted(recordId: unknown): boolean {
    const create = this.creates.get(recordId as string);
    if (!create) return false;
    return (
      this.deletedIds.has(create.recordId) ||
      listReferences(create.recordType).some(
        ([field, { onDelete }]) =>
          onDelete === 'delete' && this.wasDeleted(create.fields[field])
      )
    );
  }
}
