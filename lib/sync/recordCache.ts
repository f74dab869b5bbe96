import type { FileStorage } from '@/lib/services/types';
import type { RecordChange, RecordType, StoredRecord } from './recordTypes';

const FORMAT_VERSION = 1;
const INITIAL_POSITION: SyncPosition = { cursor: 0, epoch: null };

export interface SyncPosition {
  cursor: number;
  /** Null until the first page has been pulled. */
  epoch: string | null;
}

export interface CacheEntry {
  record: StoredRecord;
  /** Absent after an upload, and in a cache that version 1.0 wrote. */
  revision?: number;
}

interface Shard {
  entries: Map<string, CacheEntry>;
  deletedIds: Set<string>;
}

/** Version 1.0 wrote a list of records. */
type ShardFile =
  { entries: CacheEntry[]; deletedIds: string[] } | StoredRecord[];

interface Manifest extends SyncPosition {
  formatVersion: number;
  shardNames: string[];
}

/** A type is split by the first digit of the id, so that one save rewrites a sixteenth of it. */
function getShardName(recordType: RecordType, recordId: string): string {
  return `${recordType}-${recordId[0]}`;
}

function parseShard(file: ShardFile): Shard {
  const { entries, deletedIds } = Array.isArray(file)
    ? { entries: file.map((record) => ({ record })), deletedIds: [] }
    : file;
  const shard: Shard = { entries: new Map(), deletedIds: new Set(deletedIds) };
  for (const entry of entries) shard.entries.set(entry.record.id, entry);
  return shard;
}

function serializeShard({ entries, deletedIds }: Shard): ShardFile {
  return { entries: [...entries.values()], deletedIds: [...deletedIds] };
}

/** The server's records and deletions as this phone last saw them, in memory and in files. */
export class RecordCache {
  position = INITIAL_POSITION;
  private readonly shards = new Map<string, Shard>();
  private readonly unsavedShards = new Map<string, Shard>();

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
      const shards = await Promise.all(
        shardNames.map(async (name) => ({
          name,
          shard: parseShard(await this.readJson<ShardFile>(name)),
        }))
      );
      for (const { name, shard } of shards) this.shards.set(name, shard);
      this.position = position;
    } catch {
      this.shards.clear();
    }
  }

  getRecord(
    recordType: RecordType,
    recordId: string
  ): StoredRecord | undefined {
    const shard = this.shards.get(getShardName(recordType, recordId));
    return shard?.entries.get(recordId)?.record;
  }

  isDeleted(recordType: RecordType, recordId: string): boolean {
    const shard = this.shards.get(getShardName(recordType, recordId));
    return shard?.deletedIds.has(recordId) ?? false;
  }

  listRecords(recordType: RecordType): StoredRecord[] {
    return this.listEntries(recordType).map(({ record }) => record);
  }

  listEntries(recordType: RecordType): CacheEntry[] {
    return this.listShards(recordType).flatMap(({ entries }) => [
      ...entries.values(),
    ]);
  }

  listDeletedIds(recordType: RecordType): string[] {
    return this.listShards(recordType).flatMap(({ deletedIds }) => [
      ...deletedIds,
    ]);
  }

  /** Writes the manifest last, so that the cursor is never ahead of the records. */
  async save(
    changes: readonly RecordChange[],
    position = this.position
  ): Promise<void> {
    for (const change of changes) this.applyChange(change);
    for (const [name, shard] of [...this.unsavedShards]) {
      await this.writeJson(name, serializeShard(shard));
      this.unsavedShards.delete(name);
    }
    await this.writeManifest(position, [...this.shards.keys()]);
  }

  async clear(): Promise<void> {
    await this.writeManifest(INITIAL_POSITION, []);
    this.shards.clear();
    this.unsavedShards.clear();
  }

  private applyChange(change: RecordChange): void {
    const { recordType, recordId, record, revision } = change;
    const name = getShardName(recordType, recordId);
    const shard = this.shards.get(name) ?? parseShard([]);
    if (record) shard.entries.set(recordId, { record, revision });
    else shard.entries.delete(recordId);
    // A deletion without a revision is only this phone's prediction of a cascade.
    if (!record && revision !== undefined) shard.deletedIds.add(recordId);
    this.shards.set(name, shard);
    this.unsavedShards.set(name, shard);
  }

  private listShards(recordType: RecordType): Shard[] {
    return [...this.shards]
      .filter(([name]) => name.startsWith(`${recordType}-`))
      .map(([, shard]) => shard);
  }

  private async writeManifest(
    position: SyncPosition,
    shardNames: string[]
  ): Promise<void> {
    const manifest: Manifest = {
      ...position,
      formatVersion: FORMAT_VERSION,
      shardNames,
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
