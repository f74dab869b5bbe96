import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { RouteParams } from '@/lib/navigation/routes';
import { getGrowthPoints } from '@/lib/rules/growth';
import { isPastKoi } from '@/lib/rules/koiFilter';
import { getLatestSize, type KoiSize } from '@/lib/rules/koiSize';
import { canAddKoi, getEditableKoiIds } from '@/lib/rules/planLimits';
import { useSessionStore } from '@/lib/store/session';
import { openUpgradeSheet } from '@/lib/store/upgrade';
import { getRecordView, useRecordStore } from '@/lib/sync/recordStore';
import type { Koi, Measurement, Photo } from '@/lib/sync/recordTypes';
import { useRecord, useRecords, useRecordsBy } from './useRecords';
import { useProfile, useRequireSignIn } from './useSession';

export const MAX_PHOTOS_PER_PICK = 10;

export type KoiAccess = 'editable' | 'planLocked' | 'transferred';

export function useKoi(koiId: string | null | undefined): Koi | undefined {
  return useRecord('koi', koiId);
}

/** The koi that are neither deceased nor transferred, in order of creation. */
export function useCurrentKoi(): Koi[] {
  const allKoi = useRecords('koi');
  return useMemo(() => allKoi.filter((koi) => !isPastKoi(koi)), [allKoi]);
}

export function usePondKoi(pondId: string | undefined): Koi[] {
  const pondKoi = useRecordsBy('koi', 'pondId', pondId);
  return useMemo(() => pondKoi.filter((koi) => !isPastKoi(koi)), [pondKoi]);
}

export function useLatestSize(koiId: string | undefined): KoiSize | null {
  const measurements = useRecordsBy('measurement', 'koiId', koiId);
  return useMemo(() => getLatestSize(measurements), [measurements]);
}

/** One measurement per day, oldest first. */
export function useGrowthPoints(koiId: string): Measurement[] {
  const measurements = useRecordsBy('measurement', 'koiId', koiId);
  return useMemo(() => getGrowthPoints(measurements), [measurements]);
}

/** The chosen cover, else the newest photo. */
export function useCoverPhoto({
  id,
  coverPhotoId,
}: Pick<Koi, 'id' | 'coverPhotoId'>): Photo | undefined {
  return useRecordStore(
    ({ view }) =>
      view.getRecord('photo', coverPhotoId) ??
      view.listRecordsBy('photo', 'koiId', id)[0]
  );
}

/** The cover first, then the newest first. */
export function useKoiPhotos({
  id,
  coverPhotoId,
}: Pick<Koi, 'id' | 'coverPhotoId'>): Photo[] {
  const photos = useRecordsBy('photo', 'koiId', id);
  return useMemo(
    () => [
      ...photos.filter((photo) => photo.id === coverPhotoId),
      ...photos.filter((photo) => photo.id !== coverPhotoId),
    ],
    [photos, coverPhotoId]
  );
}

export function useKoiAccess(koi: Koi): KoiAccess {
  const plan = useProfile()?.plan ?? 'free';
  const allKoi = useRecords('koi');
  const editableIds = useMemo(
    () => getEditableKoiIds(plan, allKoi),
    [plan, allKoi]
  );
  if (koi.status === 'transferred') return 'transferred';
  return editableIds.has(koi.id) ? 'editable' : 'planLocked';
}

/** Returns whether the plan allows another living koi, and opens the Upgrade sheet if not. */
export function checkKoiLimit(): boolean {
  const plan = useSessionStore.getState().profile?.plan ?? 'free';
  const isAllowed = canAddKoi(plan, getRecordView().listRecords('koi'));
  if (!isAllowed) openUpgradeSheet('koiCount');
  return isAllowed;
}

/** Returns a function that opens the form for a new koi, after sign-in and within the plan. */
export function useOpenKoiForm(): (params?: RouteParams['KoiForm']) => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (params) =>
    requireSignIn(() => {
      if (checkKoiLimit()) navigation.navigate('KoiForm', params);
    });
}
