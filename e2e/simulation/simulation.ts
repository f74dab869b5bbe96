/** Three phones of one account that write, sync and fail in a seeded order. */
import assert from 'node:assert/strict';
import { callApi, createEmail } from '@/e2e/support/accounts';
import { API_URL } from '@/e2e/support/environment';
import type { Operation } from '@/lib/sync/operations';
import { RECORD_TYPES } from '@/lib/sync/recordDefinitions';
import { Expectations, type ServerRecords } from './expectations';
import { FaultyNetwork } from './network';
import { Phone } from './phone';
import { Random } from './random';
import { Workload } from './workload';

const PHONE_COUNT = 3;
const WRITE_DURING_SYNC_PROBABILITY = 0.2;
const STEP_WEIGHTS = {
  save: 300,
  synchronize: 80,
  handleFailure: 16,
  deliverLateDuplicates: 6,
  changePlan: 4,
  revokeTokens: 2,
  corruptCache: 1,
};

export class Simulation {
  readonly phones: Phone[];
  readonly network: FaultyNetwork;
  readonly expectations = new Expectations();
  operationCount = 0;
  /** A cache that is lost around a restore may hold the only copy of a save. */
  canCorruptCache = true;
  private readonly email = createEmail();
  private readonly random: Random;
  private readonly workload: Workload;

  constructor(
    seed: string,
    private readonly image: Uint8Array
  ) {
    this.random = new Random(seed);
    this.network = new FaultyNetwork(this.random);
    this.workload = new Workload(this.random);
    this.phones = Array.from(
      { length: PHONE_COUNT },
      (_, index) => new Phone(index, this.email, this.random, this.network)
    );
  }

  /** Sets the plan and returns a new token. */
  async setPlan(plan: 'free' | 'premium'): Promise<string> {
    const body = { email: this.email, plan };
    return (await callApi('POST', '/dev/sessions', { body })).token;
  }

  async runOperations(operationCount: number): Promise<void> {
    const finalCount = this.operationCount + operationCount;
    while (this.operationCount < finalCount) {
      const phone = this.random.drawItem(this.phones) as Phone;
      await this.runStep(phone);
      await phone.restartIfCrashed();
    }
  }

  async saveWhileOffline(saveCount: number): Promise<void> {
    for (let index = 0; index < saveCount; index++) {
      const phone = this.random.drawItem(this.phones) as Phone;
      await this.saveWrites(phone);
      await phone.restartIfCrashed();
    }
  }

  /** Syncs every phone, still with faults, until each has seen what the others sent. */
  async synchronizeAll(): Promise<void> {
    await this.network.deliverLateDuplicates();
    for (const phone of this.phones) while (!(await phone.synchronize()));
    await this.network.deliverLateDuplicates();
    for (const phone of this.phones) while (!(await phone.synchronize()));
  }

  /** Ends the faults, and retries failed operations until no more of them succeed. */
  async retryFailures(): Promise<void> {
    await this.setPlan('premium');
    this.setReliable(true);
    for (let count = Infinity; this.listUnsent().length < count;) {
      count = this.listUnsent().length;
      for (const { store } of this.phones)
        await store.retryOperations(store.queue.operations.map(({ id }) => id));
      await this.synchronizeAll();
    }
  }

  async discardFailures(): Promise<void> {
    while (this.listUnsent().length > 0) {
      for (const phone of this.phones) {
        for (let failed; (failed = findFailed(phone)[0]);)
          await this.discardOperation(phone, failed);
      }
      await this.synchronizeAll();
    }
  }

  setReliable(isReliable: boolean): void {
    for (const part of [this.network, ...this.phones])
      part.isReliable = isReliable;
  }

  listUnsent(): Operation[] {
    return this.phones.flatMap(({ store }) => store.queue.operations);
  }

  async readServerRecords(): Promise<ServerRecords> {
    const token = await this.setPlan('premium');
    const records: ServerRecords = new Map();
    for (let page = { cursor: 0, hasMore: true, changes: [] }; page.hasMore;) {
      page = await callApi('GET', `/sync?cursor=${page.cursor}`, { token });
      for (const { recordId, record } of page.changes)
        records.set(recordId, record);
    }
    return records;
  }

  /** Compares the screens of each phone with the server, before and after a restart. */
  async assertConverged(): Promise<void> {
    const serverRecords = await this.readServerRecords();
    const expected = new Map([...serverRecords].filter(([, record]) => record));
    for (const phone of this.phones) {
      assert.deepEqual(readVisibleRecords(phone), expected);
      await phone.startApp();
      assert.deepEqual(readVisibleRecords(phone), expected);
    }
  }

  async assertImagesExist(): Promise<void> {
    const headers = {
      Authorization: `Bearer ${await this.setPlan('premium')}`,
    };
    for (const record of (await this.readServerRecords()).values()) {
      if (!record?.url) continue;
      const response = await fetch(API_URL + record.url, {
        method: 'HEAD',
        headers,
      });
      assert(response.ok, `The image of photo ${record.id} was lost`);
    }
  }

  private async runStep(phone: Phone): Promise<unknown> {
    switch (this.random.drawWeighted(STEP_WEIGHTS)) {
      case 'save':
        return this.saveWrites(phone);
      case 'synchronize':
        return phone.synchronize(async () => {
          if (this.random.drawChance(WRITE_DURING_SYNC_PROBABILITY))
            await this.saveWrites(phone);
        });
      case 'handleFailure':
        return this.handleFailure(phone);
      case 'deliverLateDuplicates':
        return this.network.deliverLateDuplicates();
      case 'changePlan':
        return this.setPlan(this.random.drawWeighted({ free: 1, premium: 3 }));
      case 'revokeTokens':
        return callApi('DELETE', `/dev/sessions?email=${this.email}`);
      case 'corruptCache':
        if (!this.canCorruptCache) return;
        phone.files.contents.set('accounts/account/records/manifest.json', '{');
        return phone.startApp();
    }
  }

  private async saveWrites(phone: Phone): Promise<void> {
    const writes = this.workload.drawWrites(phone);
    const { store } = phone;
    for (const { action, recordId } of writes) {
      if (action === 'upload')
        phone.files.contents.set(store.getPhotoPath(recordId), this.image);
    }
    const { storageWriteCount } = phone;
    const isConfirmed = await phone.runUnlessCrashed(() =>
      store.saveWrites(writes)
    );
    // The first storage write queues the writes, so they take effect despite a later crash.
    if (!isConfirmed && phone.storageWriteCount === storageWriteCount) return;
    this.expectations.addWrites(writes);
    this.operationCount += writes.length;
  }

  private async handleFailure(phone: Phone): Promise<unknown> {
    const operation = this.random.drawItem(findFailed(phone));
    if (!operation) return;
    return this.random.drawChance(0.5)
      ? phone.runUnlessCrashed(() =>
          phone.store.retryOperations([operation.id])
        )
      : this.discardOperation(phone, operation);
  }

  private discardOperation(phone: Phone, operation: Operation) {
    this.expectations.addDiscard(operation);
    return phone.runUnlessCrashed(() =>
      phone.store.discardOperation(operation)
    );
  }
}

function findFailed({ store }: Phone): Operation[] {
  return store.queue.operations.filter(({ failure }) => failure);
}

function readVisibleRecords({ store }: Phone) {
  const records = RECORD_TYPES.flatMap((type) => [
    ...store.view.listRecords(type),
  ]);
  return new Map(records.map((record) => [record.id, record]));
}
