import type { FileStorage } from '@/lib/services/types';
import type { RecordChange, RecordType, StoredRecord } from './recordTypes';

const FORMAT_VERSION = 1;

export interface SyncPosition {
  cursor: number;
  /** Null until the first page has been pulled. */
  epoch: string | null;
}

interface Manifest extends SyncPosition {
  formatVersion: number;
  shardNames: string[];
}

/** A type is split by the first digit of the id, so that one save rewrites a sixteenth of it. */
function getShardName(recordType: RecordType, recordId: string): string {
  return `${recordType}-${recordId[0]}`;
}

/** The server's records as this phone last saw them, in memory and in files. */
export class RecordCache {
  position: SyncPosition = { cursor: 0, epoch: null };
  private readonly shards = new Map<string, Map<string, StoredRecord>>();
  private readonly unsavedShardNames = new Set<string>();

  constructor(
    private readonly files: FileStorage,
    private readonly directory: string
  ) {}

  /** Leaves the cache empty if any of its files is unreadable, which leads to a full pull. */
  async load(): Promise<void> {
    try {
      const { formatVersion, shardNames, ...position } =
        await this.readJson<Manifest>('manifest');
      if (formatVersion !== FORMAT_VERSION) return;
      const contents = await Promise.all(
        shardNames.map((name) => this.readJson<StoredRecord[]>(name))
      );
      shardNames.forEach((name, index) => {
        const shard = new Map<string, StoredRecord>();
        contents[index]?.forEach((record) => shard.set(record.id, record));
        this.shards.set(name, shard);
      });
      this.position = position;
    } catch {
      this.shards.clear();
    }
  }

  getRecord(
    recordType: RecordType,
    recordId: string
  ): StoredRecord | undefined {
    return this.shards.get(getShardName(recordType, recordId))?.get(recordId);
  }

  listRecords(recordType: RecordType): StoredRecord[] {
    return [...this.shards]
      .filter(([name]) => name.startsWith(`${recordType}-`))
      .flatMap(([, shard]) => [...shard.values()]);
  }

  /** Writes the manifest last, so that the cursor is never ahead of the records. */
  async save(
    changes: readonly RecordChange[],
    position = this.position
  ): Promise<void> {
    for (const { recordType, recordId, record } of changes) {
      const name = getShardName(recordType, recordId);
      const shard = this.shards.get(name) ?? new Map<string, StoredRecord>();
      if (record) shard.set(recordId, record);
      else shard.delete(recordId);
      this.shards.set(name, shard);
      this.unsavedShardNames.add(name);
    }
    for (const name of [...this.unsavedShardNames]) {
      await this.writeJson(name, [...(this.shards.get(name)?.values() ?? [])]);
      this.unsavedShardNames.delete(name);
    }
    const manifest: Manifest = {
      ...position,
      formatVersion: FORMAT_VERSION,
      shardNames: [...this.shards.keys()],
    };
    await this.writeJson('manifest', manifest);
    this.position = position;
  }

  private async readJson<Content>(name: string): Promise<Content> {
    const path = `${this.directory}/${name}.json`;
    const text = await this.files.readText(path);
    if (text === null) throw new Error(`${path} does not exist`);
    return JSON.parse(text) as Content;
  }

  private writeJson(name: string, content: unknown): Promise<void> {
    return this.files.writeText(
      `${this.directory}/${name}.json`,
      JSON.stringify(content)
    );
  }
}
