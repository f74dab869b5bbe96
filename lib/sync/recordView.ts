import type { Operation } from './operations';
import type { RecordCache } from './recordCache';
import {
  listReferences,
  RECORD_DEFINITIONS,
  RECORD_TYPES,
} from './recordDefinitions';
import { RecordTable } from './recordTable';
import type {
  Fields,
  RecordChange,
  Records,
  RecordType,
  StoredRecord,
} from './recordTypes';

type RecordKey = Pick<RecordChange, 'recordType' | 'recordId'>;
export type ReferenceField<Type extends RecordType> = keyof Records[Type] &
  `${string}Id`;

/** What screens see: the cached records with the queued operations applied. */
export class RecordView {
  private readonly tables = Object.fromEntries(
    RECORD_TYPES.map((recordType) => [recordType, new RecordTable(recordType)])
  ) as Record<RecordType, RecordTable>;
  /** Operation id -> the changes that applying it made, cascades included. */
  private effects = new Map<string, RecordChange[]>();

  getRecord<Type extends RecordType>(
    recordType: Type,
    id: string | null | undefined
  ) {
    return (id ? this.tables[recordType].getRecord(id) : undefined) as
      Records[Type] | undefined;
  }

  listRecords<Type extends RecordType>(recordType: Type) {
    return this.tables[recordType].listRecords() as readonly Records[Type][];
  }

  listRecordsBy<Type extends RecordType>(
    recordType: Type,
    field: ReferenceField<Type>,
    id: string | null | undefined
  ) {
    return this.tables[recordType].listRecordsBy(
      field,
      id
    ) as readonly Records[Type][];
  }

  /** Returns the records that the queued `operation` deletes. */
  listDeletions(operation: Operation): RecordChange[] {
    return (
      this.effects.get(operation.id)?.filter(({ record }) => record === null) ??
      []
    );
  }

  loadCache(cache: RecordCache): void {
    for (const recordType of RECORD_TYPES) {
      for (const record of cache.listRecords(recordType))
        this.tables[recordType].setRecord(record.id, record);
    }
  }

  /** Takes the `changed` records from `cache`, then applies `operations` again from the start. */
  refresh(
    cache: RecordCache,
    operations: readonly Operation[],
    changed: readonly RecordKey[]
  ): void {
    for (const { recordType, recordId } of [
      ...changed,
      ...[...this.effects.values()].flat(),
    ]) {
      this.tables[recordType].setRecord(
        recordId,
        cache.getRecord(recordType, recordId)
      );
    }
    this.effects = new Map();
    for (const operation of operations) {
      const changes: RecordChange[] = [];
      this.applyOperation(operation, changes);
      this.effects.set(operation.id, changes);
    }
  }

  private applyOperation(operation: Operation, changes: RecordChange[]): void {
    const { action, recordType, recordId, fields } = operation;
    const record = this.tables[recordType].getRecord(recordId);
    if (action === 'create' && !record) {
      // A failed create stays visible, so that the keeper can correct it.
      const { defaults, serverOwned } = RECORD_DEFINITIONS[recordType];
      const blankRecord = {
        ...defaults,
        ...serverOwned,
        id: recordId,
        createdAt: operation.queuedAt,
      };
      this.setRecord(
        recordType,
        recordId,
        mergeFields(recordType, blankRecord, fields),
        changes
      );
    }
    if (!record || operation.failure) return;
    if (action === 'update')
      this.setRecord(
        recordType,
        recordId,
        mergeFields(recordType, record, fields),
        changes
      );
    if (action === 'delete') this.deleteRecord(recordType, record, changes);
  }

  private deleteRecord(
    deletedType: RecordType,
    deleted: StoredRecord,
    changes: RecordChange[]
  ): void {
    this.setRecord(deletedType, deleted.id, null, changes);
    for (const recordType of RECORD_TYPES) {
      for (const [field, reference] of listReferences(recordType)) {
        if (reference.recordType !== deletedType) continue;
        for (const record of this.tables[recordType].listRecordsBy(
          field,
          deleted.id
        )) {
          if (reference.onDelete === 'delete')
            this.deleteRecord(recordType, record, changes);
          else
            this.setRecord(
              recordType,
              record.id,
              { ...record, ...unlinkField(field, deleted) },
              changes
            );
        }
      }
    }
  }

  private setRecord(
    recordType: RecordType,
    recordId: string,
    record: StoredRecord | null,
    changes: RecordChange[]
  ): void {
    this.tables[recordType].setRecord(recordId, record ?? undefined);
    changes.push({ recordType, recordId, record });
  }
}

/** Applies `fields`, and what the server derives from them. */
function mergeFields(
  recordType: RecordType,
  record: StoredRecord,
  fields: Fields
): StoredRecord {
  const merged = { ...record, ...addReplacedParents(fields) };
  if (recordType !== 'koi') return merged;
  if (fields.diedOn) merged.status = 'deceased';
  else if (fields.diedOn === null && record.status === 'deceased')
    merged.status = 'active';
  return merged;
}

/** An own parent replaces the external one in the same role, and the reverse. */
export function addReplacedParents(fields: Fields): Fields {
  const result = { ...fields };
  if (fields.motherId) result.externalMother = null;
  if (fields.fatherId) result.externalFather = null;
  if (fields.externalMother) result.motherId = null;
  if (fields.externalFather) result.fatherId = null;
  return result;
}

/** A deleted parent leaves its name on its offspring; any other reference becomes null. */
function unlinkField(field: string, { name, variety }: StoredRecord): Fields {
  const parent = { name, variety, lineageId: null };
  if (field === 'motherId') return { motherId: null, externalMother: parent };
  if (field === 'fatherId') return { fatherId: null, externalFather: parent };
  return { [field]: null };
}
