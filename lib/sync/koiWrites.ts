/** Changes to a koi that span several records. */
import { formatIsoDay } from '@/lib/format/dates';
import type { KoiFormOutput } from '@/lib/forms/koiSchemas';
import { relinkMoves, type MoveLinks } from '@/lib/rules/pondStays';
import type { PickedPhoto } from '@/lib/services/types';
import { getRecordView } from './recordStore';
import type { Koi } from './recordTypes';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  createRecordId,
  preparePhoto,
  saveWrites,
  type Write,
} from './writes';

export interface Move {
  date: string;
  pondId: string | null;
}

/** The first of `photos` becomes the cover unless `hasCover` is set. */
async function buildPhotoWrites(
  koiId: string,
  photos: readonly PickedPhoto[],
  hasCover: boolean
): Promise<Write[]> {
  const prepared = await Promise.all(
    photos.map(({ uri }) => preparePhoto(uri, { koiId }))
  );
  const writes = prepared.flatMap((photo) => photo.writes);
  if (prepared[0] && !hasCover)
    writes.push(
      buildUpdate('koi', koiId, { coverPhotoId: prepared[0].photoId })
    );
  return writes;
}

function hasPhoto(koi: Koi): boolean {
  return getRecordView().listRecordsBy('photo', 'koiId', koi.id).length > 0;
}

function getMoveLinks(koi: Koi, moveId: string, move: Move | null): MoveLinks {
  const view = getRecordView();
  const createdAt =
    view.getRecord('historyEvent', moveId)?.createdAt ??
    new Date().toISOString();
  const events = view.listRecordsBy('historyEvent', 'koiId', koi.id);
  return relinkMoves(koi, events, moveId, move && { ...move, createdAt });
}

/** Returns the pond that `koi` would leave if the move `moveId` were `move`. */
export function getMoveOrigin(
  koi: Koi,
  moveId: string,
  move: Move
): string | null {
  return getMoveLinks(koi, moveId, move).fromPondIds.get(moveId) ?? null;
}

/** Creates, changes or (when `move` is null) deletes the move `moveId`, and relinks the others. */
export function buildMoveWrites(
  koi: Koi,
  moveId: string,
  move: Move | null
): Write[] {
  const view = getRecordView();
  const { pondId, fromPondIds } = getMoveLinks(koi, moveId, move);
  const writes = [...fromPondIds]
    .filter(([id]) => id !== moveId)
    .map(([id, fromPondId]) => buildUpdate('historyEvent', id, { fromPondId }));
  writes.push(buildUpdate('koi', koi.id, { pondId }));
  if (!move) return [...writes, buildDelete('historyEvent', moveId)];

  const fields = {
    ...move,
    fromPondId: fromPondIds.get(moveId),
    text: view.getRecord('pond', move.pondId)?.name ?? '',
  };
  writes.push(
    view.getRecord('historyEvent', moveId)
      ? buildUpdate('historyEvent', moveId, fields)
      : buildCreate('historyEvent', moveId, {
          ...fields,
          koiId: koi.id,
          type: 'move',
        })
  );
  return writes;
}

function buildSizeWrites(
  koiId: string,
  { lengthCm, weightG, sizeMethod }: Partial<KoiFormOutput>
): Write[] {
  if (!lengthCm) return [];
  const date = formatIsoDay(new Date());
  return [
    buildCreate('measurement', createRecordId(), {
      koiId,
      date,
      lengthCm,
      weightG,
      method: sizeMethod,
    }),
  ];
}

/** Saves a new koi with its photos and first measurement, and returns its id. */
export async function createKoi(values: KoiFormOutput): Promise<string> {
  const { photos, lengthCm, weightG, sizeMethod, ...fields } = values;
  const koiId = createRecordId();
  await saveWrites([
    buildCreate('koi', koiId, fields),
    ...buildSizeWrites(koiId, { lengthCm, weightG, sizeMethod }),
    ...(await buildPhotoWrites(koiId, photos, false)),
  ]);
  return koiId;
}

/** Saves the edited fields of `koi`. A change of pond is recorded as a move today. */
export async function updateKoi(
  koi: Koi,
  changes: Partial<KoiFormOutput>
): Promise<void> {
  const {
    photos = [],
    pondId,
    lengthCm,
    weightG,
    sizeMethod,
    ...fields
  } = changes;
  const hasMoved = pondId !== undefined && pondId !== koi.pondId;
  await saveWrites([
    buildUpdate('koi', koi.id, fields),
    ...buildSizeWrites(koi.id, { lengthCm, weightG, sizeMethod }),
    ...(hasMoved
      ? buildMoveWrites(koi, createRecordId(), {
          date: formatIsoDay(new Date()),
          pondId,
        })
      : []),
    ...(await buildPhotoWrites(koi.id, photos, hasPhoto(koi))),
  ]);
}

export async function addKoiPhotos(
  koi: Koi,
  photos: readonly PickedPhoto[]
): Promise<void> {
  await saveWrites(await buildPhotoWrites(koi.id, photos, hasPhoto(koi)));
}
