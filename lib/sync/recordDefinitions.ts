import type { Records, RecordType } from './recordTypes';

export interface Reference {
  recordType: RecordType;
  /** What happens to the referring record when the referenced one is deleted. */
  onDelete: 'delete' | 'clear';
}

interface RecordDefinition<Shape> {
  /** The date field by which lists are ordered, and the direction. */
  order: [
    field: keyof Shape & string,
    direction: 'oldestFirst' | 'newestFirst',
  ];
  /** The values of omitted fields, shown until the server returns the stored record. */
  defaults?: Partial<Shape>;
  /** Likewise, for the fields that a phone cannot write. */
  serverOwned?: Partial<Shape>;
  references?: { [Field in keyof Shape]?: Reference };
}

const belongsTo = (recordType: RecordType): Reference => ({
  recordType,
  onDelete: 'delete',
});
const pointsTo = (recordType: RecordType): Reference => ({
  recordType,
  onDelete: 'clear',
});

/** In dependency order: a record type comes after those that it belongs to. */
export const RECORD_DEFINITIONS: {
  [Type in RecordType]: RecordDefinition<Records[Type]>;
} = {
  pond: {
    order: ['createdAt', 'oldestFirst'],
    defaults: {
      lat: null,
      lng: null,
      timeZone: 'UTC',
      archivedAt: null,
      feedingPct: 100,
      alertTempHighC: 28,
      alertTempLowC: 4,
      alertLevelLowPct: 80,
    },
    serverOwned: { controllerId: null },
  },
  waterTest: {
    order: ['takenAt', 'newestFirst'],
    defaults: {
      tempC: null,
      pH: null,
      ammoniaMgL: null,
      nitriteMgL: null,
      nitrateMgL: null,
      khDh: null,
      ghDh: null,
      note: null,
      stripPhotoId: null,
    },
    serverOwned: { advisorReadId: null },
    references: { pondId: belongsTo('pond'), stripPhotoId: pointsTo('photo') },
  },
  feedingPlan: {
    order: ['computedAt', 'newestFirst'],
    defaults: { totalWeightG: null },
    references: { pondId: belongsTo('pond') },
  },
  pondEvent: {
    order: ['at', 'newestFirst'],
    defaults: { amount: null, text: null },
    references: { pondId: belongsTo('pond') },
  },
  reminder: {
    order: ['dueAt', 'oldestFirst'],
    defaults: { intervalDays: null },
    references: { pondId: belongsTo('pond') },
  },
  koi: {
    order: ['createdAt', 'oldestFirst'],
    defaults: {
      pondId: null,
      traits: [],
      sex: 'unknown',
      birthYear: null,
      breeder: null,
      acquiredOn: null,
      diedOn: null,
      coverPhotoId: null,
      motherId: null,
      fatherId: null,
      externalMother: null,
      externalFather: null,
    },
    serverOwned: { ancestors: [], lineageId: '', status: 'active' },
    references: {
      pondId: pointsTo('pond'),
      coverPhotoId: pointsTo('photo'),
      motherId: pointsTo('koi'),
      fatherId: pointsTo('koi'),
    },
  },
  measurement: {
    order: ['date', 'newestFirst'],
    defaults: { weightG: null, method: 'manual' },
    references: { koiId: belongsTo('koi') },
  },
  historyEvent: {
    order: ['date', 'newestFirst'],
    defaults: { text: '', pondId: null, fromPondId: null },
    references: {
      koiId: belongsTo('koi'),
      pondId: pointsTo('pond'),
      fromPondId: pointsTo('pond'),
    },
  },
  photo: {
    order: ['takenAt', 'newestFirst'],
    defaults: { koiId: null, testId: null },
    serverOwned: { url: null, thumbnailUrl: null },
    references: { koiId: belongsTo('koi'), testId: belongsTo('waterTest') },
  },
  transferredWaterTest: {
    order: ['takenAt', 'newestFirst'],
    references: { koiId: belongsTo('koi') },
  },
};

export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS) as RecordType[];

export function listReferences(
  recordType: RecordType
): [field: string, Reference][] {
  return Object.entries(RECORD_DEFINITIONS[recordType].references ?? {});
}
