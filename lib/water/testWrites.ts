import { buildTestCompletions } from '@/lib/journal/writes';
import type { RecordFields, WaterTest } from '@/lib/sync/recordTypes';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  type Write,
} from '@/lib/sync/writes';
import type { StripPhoto, WaterTestOutput } from './testForm';

/** The photo is created after its test, and named by it last, so that every id exists when sent. */
function buildStripPhotoWrites(
  testId: string,
  previousPhotoId: string | null,
  photo: StripPhoto | null
): Write[] {
  if ((photo?.photoId ?? null) === previousPhotoId) return [];
  return [
    ...(previousPhotoId ? [buildDelete('photo', previousPhotoId)] : []),
    ...(photo
      ? [
          ...photo.writes,
          buildUpdate('waterTest', testId, { stripPhotoId: photo.photoId }),
        ]
      : []),
  ];
}

export function buildNewTestWrites(
  pondId: string,
  testId: string,
  { stripPhoto, takenAt, ...values }: WaterTestOutput
): Write[] {
  const fields: RecordFields['waterTest'] = {
    ...values,
    pondId,
    takenAt: takenAt ?? new Date().toISOString(),
  };
  return [
    buildCreate('waterTest', testId, fields),
    ...buildStripPhotoWrites(testId, null, stripPhoto),
    ...buildTestCompletions(fields),
  ];
}

export function buildEditedTestWrites(
  test: WaterTest,
  { stripPhoto, takenAt, ...values }: Partial<WaterTestOutput>
): Write[] {
  return [
    buildUpdate('waterTest', test.id, {
      ...values,
      takenAt: takenAt ?? undefined,
    }),
    ...(stripPhoto === undefined
      ? []
      : buildStripPhotoWrites(test.id, test.stripPhotoId, stripPhoto)),
  ];
}
