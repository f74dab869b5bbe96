import { RECORD_DEFINITIONS } from './recordDefinitions';
import type { RecordType, StoredRecord } from './recordTypes';

const NO_RECORDS: readonly StoredRecord[] = [];

/** Records and their sorted list, which keeps its identity until one of them changes. */
class RecordGroup {
  readonly records = new Map<string, StoredRecord>();
  private sortedRecords?: readonly StoredRecord[];

  constructor(private readonly recordType: RecordType) {}

  setRecord(id: string, record: StoredRecord | undefined): void {
    if (record) this.records.set(id, record);
    else this.records.delete(id);
    this.sortedRecords = undefined;
  }

  listRecords(): readonly StoredRecord[] {
    return (this.sortedRecords ??= this.sortRecords());
  }

  private sortRecords(): StoredRecord[] {
    const [field, direction] = RECORD_DEFINITIONS[this.recordType].order;
    const sign = direction === 'oldestFirst' ? 1 : -1;
    return Array.from(this.records.values(), (record) => ({
      record,
      time: Date.parse(record[field] as string),
    }))
      .sort(
        (a, b) =>
          sign *
          (a.time - b.time ||
            Date.parse(a.record.createdAt) - Date.parse(b.record.createdAt) ||
            (a.record.id < b.record.id ? -1 : 1))
      )
      .map(({ record }) => record);
  }
}

/**
 * The records of one type, indexed by any field on first use. A change costs as much as its own
 * group, so one new test does not re-sort or re-render those of other ponds.
 */
export class RecordTable {
  private readonly allRecords: RecordGroup;
  private readonly indexes = new Map<string, Map<unknown, RecordGroup>>();

  constructor(private readonly recordType: RecordType) {
    this.allRecords = new RecordGroup(recordType);
  }

  getRecord(id: string): StoredRecord | undefined {
    return this.allRecords.records.get(id);
  }

  listRecords(): readonly StoredRecord[] {
    return this.allRecords.listRecords();
  }

  listRecordsBy(field: string, value: unknown): readonly StoredRecord[] {
    return this.getIndex(field).get(value)?.listRecords() ?? NO_RECORDS;
  }

  /** Stores `record` under `id`, or removes `id` when `record` is undefined. */
  setRecord(id: string, record: StoredRecord | undefined): void {
    const previous = this.getRecord(id);
    if (previous === record) return;
    this.allRecords.setRecord(id, record);
    for (const [field, index] of this.indexes) {
      if (previous)
        this.getGroup(index, previous[field]).setRecord(id, undefined);
      if (record) this.getGroup(index, record[field]).setRecord(id, record);
    }
  }

  private getIndex(field: string): Map<unknown, RecordGroup> {
    const existingIndex = this.indexes.get(field);
    if (existingIndex) return existingIndex;
    const index = new Map<unknown, RecordGroup>();
    this.allRecords.records.forEach((record, id) =>
      this.getGroup(index, record[field]).setRecord(id, record)
    );
    this.indexes.set(field, index);
    return index;
  }

  private getGroup(
    index: Map<unknown, RecordGroup>,
    value: unknown
  ): RecordGroup {
    const group = index.get(value) ?? new RecordGroup(this.recordType);
    index.set(value, group);
    return group;
  }
}
