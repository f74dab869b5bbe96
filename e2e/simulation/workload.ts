/** The writes of a keeper, chosen at random from what the phone's screens show. */
import {
  buildDelete,
  buildUpdate,
  buildUpload,
  type Write,
} from '@/lib/sync/operations';
import type { Fields, WritableRecordType } from '@/lib/sync/recordTypes';
import type { Phone } from './phone';
import type { Random } from './random';

const TIME = '2026-06-01T08:00:00Z';
const DAY = '2026-06-01';
const INVALID_VALUE_PROBABILITY = 0.03;

/** Phone n alone edits the nth field, so the server must end with that phone's last value. */
export const EXCLUSIVE_FIELDS: Partial<Record<WritableRecordType, string[]>> = {
  pond: ['alertTempHighC', 'alertTempLowC', 'alertLevelLowPct'],
  waterTest: ['tempC', 'nitrateMgL', 'khDh'],
};

const ACTION_WEIGHTS = {
  createPond: 2,
  createTest: 20,
  createKoi: 8,
  createPondChild: 6,
  createKoiChild: 12,
  addCoverPhoto: 3,
  editExclusiveField: 25,
  editKoi: 12,
  archivePond: 2,
  deleteRecord: 10,
};
const DELETION_WEIGHTS = {
  pond: 1,
  koi: 4,
  waterTest: 6,
  photo: 2,
  measurement: 3,
  historyEvent: 2,
  reminder: 2,
};

export class Workload {
  private readonly createdIds = new Map<WritableRecordType, string[]>();

  constructor(private readonly random: Random) {}

  /** Returns the writes of one save, or none if the phone shows no suitable record. */
  drawWrites(phone: Phone): Write[] {
    const pondId = this.drawId(phone, 'pond');
    const koiId = this.drawId(phone, 'koi');
    switch (this.random.drawWeighted(ACTION_WEIGHTS)) {
      case 'createPond':
        return [this.buildCreate('pond', { name: 'Garden', volumeL: 12_000 })];
      case 'createTest':
        return pondId ? this.drawTest(pondId) : [];
      case 'createKoi':
        return [
          this.buildCreate('koi', { name: 'Hana', variety: 'showa', pondId }),
        ];
      case 'createPondChild':
        return pondId ? [this.drawPondChild(pondId)] : [];
      case 'createKoiChild':
        return koiId ? this.drawKoiChild(koiId, pondId) : [];
      case 'addCoverPhoto':
        return koiId ? this.addPhoto('koi', koiId) : [];
      case 'editExclusiveField':
        return this.drawExclusiveEdit(phone);
      case 'editKoi':
        return koiId
          ? [buildUpdate('koi', koiId, this.drawKoiFields(phone))]
          : [];
      case 'archivePond': {
        const archivedAt = this.random.drawItem([TIME, null]);
        return pondId ? [buildUpdate('pond', pondId, { archivedAt })] : [];
      }
      case 'deleteRecord': {
        const recordType = this.random.drawWeighted(DELETION_WEIGHTS);
        const recordId = this.drawId(phone, recordType);
        return recordId ? [buildDelete(recordType, recordId)] : [];
      }
    }
  }

  /** Favours recent records, on which phones are most likely to conflict. */
  private drawId(phone: Phone, recordType: WritableRecordType): string | null {
    const ids = this.createdIds.get(recordType) ?? [];
    const candidates = this.random.drawChance(0.7) ? ids.slice(-8) : ids;
    const visibleIds = candidates.filter((id) =>
      phone.store.view.getRecord(recordType, id)
    );
    return this.random.drawItem(visibleIds) ?? null;
  }

  private buildCreate(recordType: WritableRecordType, fields: Fields): Write {
    const recordId = this.random.drawUuid();
    const ids = this.createdIds.get(recordType) ?? [];
    ids.push(recordId);
    this.createdIds.set(recordType, ids);
    return { action: 'create', recordType, recordId, fields };
  }

  private drawValue(): number {
    const isInvalid = this.random.drawChance(INVALID_VALUE_PROBABILITY);
    return isInvalid ? -100 : this.random.drawInteger(40_000) / 1000;
  }

  private drawTest(pondId: string): Write[] {
    const values = { pondId, takenAt: TIME, pH: 7.5, tempC: this.drawValue() };
    const test = this.buildCreate('waterTest', values);
    const hasPhoto = this.random.drawChance(0.1);
    return [
      test,
      ...(hasPhoto ? this.addPhoto('waterTest', test.recordId) : []),
    ];
  }

  private addPhoto(ownerType: 'koi' | 'waterTest', ownerId: string): Write[] {
    const [ownerField, photoField] =
      ownerType === 'koi'
        ? ['koiId', 'coverPhotoId']
        : ['testId', 'stripPhotoId'];
    const photo = this.buildCreate('photo', {
      [ownerField]: ownerId,
      takenAt: TIME,
    });
    return [
      photo,
      buildUpload(photo.recordId),
      buildUpdate(ownerType, ownerId, { [photoField]: photo.recordId }),
    ];
  }

  private drawPondChild(pondId: string): Write {
    const reminder = { pondId, title: 'Filter', type: 'other', dueAt: TIME };
    return this.random.drawChance(0.5)
      ? this.buildCreate('reminder', reminder)
      : this.buildCreate('pondEvent', {
          pondId,
          at: TIME,
          type: 'waterChange',
        });
  }

  private drawKoiChild(koiId: string, pondId: string | null): Write[] {
    if (this.random.drawChance(0.7))
      return [
        this.buildCreate('measurement', { koiId, date: DAY, lengthCm: 42 }),
      ];
    return [
      buildUpdate('koi', koiId, { pondId }),
      this.buildCreate('historyEvent', {
        koiId,
        date: DAY,
        type: 'move',
        pondId,
      }),
    ];
  }

  private drawExclusiveEdit(phone: Phone): Write[] {
    const recordType = this.random.drawWeighted({ pond: 1, waterTest: 3 });
    const recordId = this.drawId(phone, recordType);
    const field = EXCLUSIVE_FIELDS[recordType]?.[phone.index];
    if (!recordId || !field) return [];
    return [buildUpdate(recordType, recordId, { [field]: this.drawValue() })];
  }

  private drawKoiFields(phone: Phone): Fields {
    const choices = [
      { name: `Koi ${this.random.drawInteger(1000)}` },
      { sex: this.random.drawItem(['m', 'f', 'unknown']) },
      { diedOn: this.random.drawItem([DAY, null]) },
      { motherId: this.drawId(phone, 'koi') },
      { fatherId: this.drawId(phone, 'koi') },
      { externalMother: { name: 'Beni', variety: null, lineageId: null } },
    ];
    return this.random.drawItem(choices) ?? {};
  }
}
