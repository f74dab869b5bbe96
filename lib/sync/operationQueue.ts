import type { Operation } from './operations';

/** The part of AsyncStorage that the queue uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: readonly string[]
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The unsent operations of one account, one storage key each. Memory follows the disk. */
export class OperationQueue {
  operations: readonly Operation[] = [];
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    accountId: string
  ) {
    this.keyPrefix = `queue:v1:${accountId}:`;
  }

  async load(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) =>
      key.startsWith(this.keyPrefix)
    );
    const entries = keys.length > 0 ? await this.storage.multiGet(keys) : [];
    this.setOperations(
      entries.flatMap(([, json]) =>
        json ? [JSON.parse(json) as Operation] : []
      )
    );
  }

  /** Adds `operations`, replacing any with the same id. */
  async save(operations: Operation[]): Promise<void> {
    if (operations.length === 0) return;
    await this.storage.multiSet(
      operations.map((operation) => [
        this.keyPrefix + operation.id,
        JSON.stringify(operation),
      ])
    );
    this.setOperations([...this.listOthers(operations), ...operations]);
  }

  async remove(operations: readonly Operation[]): Promise<void> {
    if (operations.length === 0) return;
    await this.storage.multiRemove(
      operations.map(({ id }) => this.keyPrefix + id)
    );
    this.setOperations(this.listOthers(operations));
  }

  private listOthers(operations: readonly Operation[]): Operation[] {
    const ids = new Set(operations.map(({ id }) => id));
    return this.operations.filter(({ id }) => !ids.has(id));
  }

  private setOperations(operations: Operation[]): void {
    this.operations = operations.sort((a, b) => a.sequence - b.sequence);
  }
}
