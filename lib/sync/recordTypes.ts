import type { Schemas } from '@/lib/api/types';

export interface Records {
  pond: Schemas['PondRecord'];
  waterTest: Schemas['WaterTestRecord'];
  feedingPlan: Schemas['FeedingPlanRecord'];
  pondEvent: Schemas['PondEventRecord'];
  reminder: Schemas['ReminderRecord'];
  koi: Schemas['KoiRecord'];
  measurement: Schemas['MeasurementRecord'];
  historyEvent: Schemas['HistoryEventRecord'];
  photo: Schemas['PhotoRecord'];
  transferredWaterTest: Schemas['TransferredWaterTestRecord'];
}

export interface RecordFields {
  pond: Schemas['PondFields'];
  waterTest: Schemas['WaterTestFields'];
  feedingPlan: Schemas['FeedingPlanFields'];
  pondEvent: Schemas['PondEventFields'];
  reminder: Schemas['ReminderFields'];
  koi: Schemas['KoiFields'];
  measurement: Schemas['MeasurementFields'];
  historyEvent: Schemas['HistoryEventFields'];
  photo: Schemas['PhotoFields'];
}

export type RecordType = keyof Records;
export type WritableRecordType = keyof RecordFields;
export type Fields = Record<string, unknown>;
export type StoredRecord = Fields & { id: string; createdAt: string };

/** A record's new state; `record` is null when it was deleted. */
export interface RecordChange {
  recordType: RecordType;
  recordId: string;
  record: StoredRecord | null;
  /** A revision of the account at which the server held this state. */
  revision?: number;
}

export type Pond = Records['pond'];
export type WaterTest = Records['waterTest'];
export type Koi = Records['koi'];
export type Measurement = Records['measurement'];
export type Photo = Records['photo'];
