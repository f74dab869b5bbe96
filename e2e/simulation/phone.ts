/** One installation of the app: the real sync code on storage that can crash before any write. */
import { callApi } from '@/e2e/support/accounts';
import { ApiError } from '@/lib/api/errors';
import { LocalStore } from '@/lib/sync/localStore';
import { synchronizeStore } from '@/lib/sync/synchronize';
import {
  createMemoryFiles,
  createMemoryKeyValueStorage,
} from '@/testing/memoryStorage';
import type { FaultyNetwork } from './network';
import type { Random } from './random';

const CRASH_PROBABILITY = 0.01;

class CrashError extends Error {}

export class Phone {
  store!: LocalStore;
  readonly files = createMemoryFiles();
  isReliable = false;
  crashCount = 0;
  refusedTokenCount = 0;
  storageWriteCount = 0;
  private readonly keyValueStorage = createMemoryKeyValueStorage();
  private hasCrashed = false;
  private token = '';

  constructor(
    readonly index: number,
    private readonly email: string,
    private readonly random: Random,
    private readonly network: FaultyNetwork
  ) {}

  /** Starts the app, which then knows only what is in its storage. */
  async startApp(): Promise<void> {
    const { files, keyValueStorage } = this;
    this.hasCrashed = false;
    this.store = new LocalStore({
      accountId: 'account',
      keyValueStorage: {
        ...keyValueStorage,
        multiSet: this.addCrashPoint(keyValueStorage.multiSet),
        multiRemove: this.addCrashPoint(keyValueStorage.multiRemove),
      },
      files: {
        ...files,
        writeText: this.addCrashPoint(files.writeText),
        removeFile: this.addCrashPoint(files.removeFile),
      },
      createId: () => this.random.drawUuid(),
      onChange: () => undefined,
    });
    await this.store.load();
  }

  async restartIfCrashed(): Promise<void> {
    if (this.hasCrashed) await this.startApp();
  }

  /** Returns whether `task` finished, which it does not if the app crashes. */
  async runUnlessCrashed(task: () => Promise<void>): Promise<boolean> {
    if (this.hasCrashed) return false;
    try {
      await task();
      return true;
    } catch (error) {
      if (error instanceof CrashError) return false;
      throw error;
    }
  }

  /** Returns whether the sync finished. A refused token leads to a new sign-in. */
  async synchronize(onResponseInFlight = async () => {}): Promise<boolean> {
    const transport = this.network.createTransport(this.token, async () => {
      await onResponseInFlight();
      if (this.hasCrashed) throw new CrashError();
    });
    try {
      return await this.runUnlessCrashed(() =>
        synchronizeStore(this.store, transport)
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.status === 401) await this.signIn();
      else if (!error.isTransient) throw error;
      return false;
    } finally {
      await this.restartIfCrashed();
    }
  }

  private async signIn(): Promise<void> {
    this.refusedTokenCount += 1;
    const body = { email: this.email };
    this.token = (await callApi('POST', '/dev/sessions', { body })).token;
  }

  private addCrashPoint<Arguments extends unknown[]>(
    write: (...writeArguments: Arguments) => Promise<void>
  ) {
    return async (...writeArguments: Arguments) => {
      const canCrash = !this.isReliable && !this.hasCrashed;
      if (canCrash && this.random.drawChance(CRASH_PROBABILITY)) {
        this.hasCrashed = true;
        this.crashCount += 1;
      }
      if (this.hasCrashed) throw new CrashError();
      await write(...writeArguments);
      this.storageWriteCount += 1;
    };
  }
}
