import type { FileStorage } from '@/lib/services/types';
import { correctHeldOperations, correctOperation } from './corrections';
import { OperationQueue, type KeyValueStorage } from './operationQueue';
import {
  buildDelete,
  findWaitingOperations,
  type Operation,
  type OperationFailure,
  type Write,
} from './operations';
import { PhotoFiles } from './photoFiles';
import { RecordCache, type SyncPosition } from './recordCache';
import { RECORD_TYPES } from './recordDefinitions';
import type { RecordChange } from './recordTypes';
import { RecordView } from './recordView';

export interface LocalStoreOptions {
  accountId: string;
  keyValueStorage: KeyValueStorage;
  files: FileStorage;
  createId(): string;
  /** Called after the view or the queue has changed, with the records that the server sent. */
  onChange(serverChanges: readonly RecordChange[]): void;
}

export type OperationOutcome = { operation: Operation } & (
  Pick<RecordChange, 'record' | 'revision'> | { failure: OperationFailure }
);

/** One account's records and unsent writes on this phone. Every method is durable on return. */
export class LocalStore {
  readonly view = new RecordView();
  readonly queue: OperationQueue;
  readonly cache: RecordCache;
  readonly photos: PhotoFiles;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: LocalStoreOptions) {
    this.queue = new OperationQueue(options.keyValueStorage, options.accountId);
    this.cache = new RecordCache(options.files, this.getDirectory('records'));
    this.photos = new PhotoFiles(
      options.files,
      this.getDirectory('photos'),
      this.queue
    );
  }

  async load(): Promise<void> {
    await Promise.all([
      this.queue.load(),
      this.cache.load(),
      this.photos.load(),
    ]);
    this.view.loadCache(this.cache);
    this.publishChanges([]);
  }

  /** Returns the path of a file that `removeCache` removes with the records. */
  getCachePath(fileName: string): string {
    return `${this.getDirectory('records')}/${fileName}`;
  }

  getPhotoPath(photoId: string): string {
    return this.photos.getPath(photoId);
  }

  readPhoto(photoId: string): Promise<Blob | null> {
    return this.options.files.readBlob(this.getPhotoPath(photoId));
  }

  /** Queues `writes` in one storage transaction. */
  saveWrites(writes: readonly Write[]): Promise<void> {
    return this.runTask(async () => {
      for (const operation of await this.queueWrites(writes)) {
        // Another phone can return the same record after a restore, so its deletion is sent.
        if (operation.action === 'delete')
          await this.cancelUnsentCreate(operation, {
            keepsDeletion: this.isReturned(operation.recordId),
          });
      }
    });
  }

  /** Queues `writes` ahead of everything else, and retries what failed for lack of them. */
  saveWritesFirst(writes: readonly Write[]): Promise<void> {
    return this.runTask(async () => {
      const firstSequence = this.queue.operations[0]?.sequence ?? 0;
      const retries = this.queue.operations
        .filter(({ failure }) => failure?.status === 404)
        .map(clearFailure);
      await this.queue.save([
        ...this.buildOperations(writes, firstSequence - writes.length - 1),
        ...retries,
      ]);
    });
  }

  retryOperations(operationIds: readonly string[]): Promise<void> {
    return this.runTask(() => {
      const operations = this.queue.operations.filter(({ id }) =>
        operationIds.includes(id)
      );
      return this.queue.save(operations.map(clearFailure));
    });
  }

  /** Discarding a create deletes its record, with the unsent records that belong to it. */
  discardOperation(operation: Operation): Promise<void> {
    const { action, recordType, recordId } = operation;
    const writes =
      action === 'create' || action === 'upload'
        ? [buildDelete(recordType, recordId)]
        : [];
    return this.runTask(async () => {
      for (const deletion of await this.queueWrites(writes))
        await this.cancelUnsentCreate(deletion, { keepsDeletion: false });
      await this.removeOperations([operation]);
    });
  }

  /** Saves each stored record before removing its operation, so that a crash only replays. */
  async saveOutcomes(outcomes: readonly OperationOutcome[]): Promise<void> {
    const successes = outcomes.filter((outcome) => 'record' in outcome);
    const changes: RecordChange[] = [];
    const finished: Operation[] = [];
    for (const { operation, record, revision } of successes) {
      const { recordType, recordId } = operation;
      const deletions = this.view.listDeletions(operation);
      changes.push({ recordType, recordId, record, revision }, ...deletions);
      finished.push(
        operation,
        ...this.listOperationsBefore(operation, deletions)
      );
    }
    await this.cache.save(changes);
    await this.runTask(async () => {
      await this.saveFailures(outcomes);
      await this.photos.markUploaded(
        successes.map(({ operation }) => operation)
      );
      await this.removeOperations(finished);
      await this.photos.pruneUploadedFiles(this.cache);
    }, changes);
  }

  async saveChanges(
    changes: readonly RecordChange[],
    position: SyncPosition
  ): Promise<void> {
    await this.cache.save(changes, position);
    await this.runTask(
      () => this.photos.pruneUploadedFiles(this.cache),
      changes
    );
  }

  /** Empties the cache first, so that a crash cannot leave a mix of old and new records. */
  async replaceRecords(
    changes: readonly RecordChange[],
    position: SyncPosition
  ): Promise<void> {
    const removals = RECORD_TYPES.flatMap((recordType) =>
      this.cache
        .listRecords(recordType)
        .map(({ id }) => ({ recordType, recordId: id, record: null }))
    );
    await this.cache.clear();
    await this.saveChanges([...removals, ...changes], position);
  }

  /** Removes what the server can send again. The queue and unsent photos stay. */
  async removeCache(): Promise<void> {
    await this.photos.removeUploadedFiles();
    await this.options.files.removeDirectory(this.getDirectory('records'));
  }

  async removeEverything(): Promise<void> {
    await this.queue.remove(this.queue.operations);
    await this.options.files.removeDirectory(this.getDirectory(''));
  }

  private getDirectory(name: string): string {
    return ['accounts', this.options.accountId, name].filter(Boolean).join('/');
  }

  /** Runs queue changes one at a time, and publishes the result of each. */
  private runTask(
    task: () => Promise<void>,
    serverChanges: readonly RecordChange[] = []
  ): Promise<void> {
    const result = this.lastTask
      .then(task)
      .finally(() => this.publishChanges(serverChanges));
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  private publishChanges(serverChanges: readonly RecordChange[]): void {
    this.view.refresh(this.cache, this.queue.operations, serverChanges);
    this.options.onChange(serverChanges);
  }

  private async queueWrites(writes: readonly Write[]): Promise<Operation[]> {
    const { operations: queued } = this.queue;
    const operations = this.buildOperations(
      writes,
      queued.at(-1)?.sequence ?? 0
    );
    await this.queue.save([
      ...correctHeldOperations(queued, operations),
      ...operations,
    ]);
    return operations;
  }

  private isReturned(recordId: string): boolean {
    return this.queue.operations.some(
      (operation) =>
        operation.recordId === recordId && operation.revision !== undefined
    );
  }

  private buildOperations(
    writes: readonly Write[],
    previousSequence: number
  ): Operation[] {
    const queuedAt = new Date().toISOString();
    return writes.map((write, index) => ({
      ...write,
      id: this.options.createId(),
      sequence: previousSequence + index + 1,
      queuedAt,
    }));
  }

  /** An operation that failed only because an earlier create did is left waiting instead. */
  private saveFailures(outcomes: readonly OperationOutcome[]): Promise<void> {
    let { operations } = this.queue;
    const failedOperations: Operation[] = [];
    for (const outcome of outcomes) {
      if (!('failure' in outcome)) continue;
      const operation = operations.find(
        ({ id }) => id === outcome.operation.id
      );
      if (!operation || findWaitingOperations(operations).has(operation))
        continue;
      const failed = { ...operation, failure: outcome.failure };
      failedOperations.push(failed);
      operations = operations.map((item) =>
        item === operation ? failed : item
      );
    }
    // A correction clears the failure, so it comes after the search for what waited.
    return this.queue.save(
      failedOperations.map(
        (failed) => correctOperation(failed, operations) ?? failed
      )
    );
  }

  /** Removes the unsent operations of a deleted record that the server refused. */
  private async cancelUnsentCreate(
    deletion: Operation,
    { keepsDeletion }: { keepsDeletion: boolean }
  ): Promise<void> {
    if (!findWaitingOperations(this.queue.operations).has(deletion)) return;
    this.view.refresh(this.cache, this.queue.operations, []);
    await this.removeOperations([
      ...this.listOperationsBefore(deletion, this.view.listDeletions(deletion)),
      ...(keepsDeletion ? [] : [deletion]),
    ]);
  }

  private listOperationsBefore(
    deletion: Operation,
    deletions: RecordChange[]
  ): Operation[] {
    if (deletions.length === 0) return [];
    const deletedIds = new Set(deletions.map(({ recordId }) => recordId));
    return this.queue.operations.filter(
      ({ recordId, sequence }) =>
        deletedIds.has(recordId) && sequence < deletion.sequence
    );
  }

  private async removeOperations(
    operations: readonly Operation[]
  ): Promise<void> {
    await this.queue.remove(operations);
    await this.photos.removeCancelledFiles(operations);
  }
}

function clearFailure(operation: Operation): Operation {
  return { ...operation, failure: undefined };
}
