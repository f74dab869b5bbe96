import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildTimeline, type TimelineEntry } from '@/lib/rules/koiTimeline';
import { askDeleteConfirmation } from '@/lib/store/dialog';
import type { Koi } from '@/lib/sync/recordTypes';
import { saveWrites, type Write } from '@/lib/sync/writes';
import { useDiscardGuard } from './useDiscardGuard';
import { useKoiAccess } from './useKoi';
import { usePondTreatments } from './usePondTreatments';
import { useRecordsBy } from './useRecords';

export function useKoiTimeline(koi: Koi): TimelineEntry[] {
  const measurements = useRecordsBy('measurement', 'koiId', koi.id);
  const events = useRecordsBy('historyEvent', 'koiId', koi.id);
  const photos = useRecordsBy('photo', 'koiId', koi.id);
  const waterTests = useRecordsBy('transferredWaterTest', 'koiId', koi.id);
  const pondTreatments = usePondTreatments(koi);
  return useMemo(
    () =>
      buildTimeline({
        koi,
        measurements,
        events,
        photos,
        waterTests,
        pondTreatments,
      }),
    [koi, measurements, events, photos, waterTests, pondTreatments]
  );
}

/** Returns a function that gives the action which opens an entry, or undefined if it is read-only. */
export function useEntryOpener(
  koi: Koi
): (entry: TimelineEntry) => (() => void) | undefined {
  const navigation = useNavigation();
  const isEditable = useKoiAccess(koi) === 'editable';
  const koiId = koi.id;
  return ({ kind, id, record }) => {
    if (record && 'at' in record)
      return () =>
        navigation.navigate('JournalEntryForm', {
          pondId: record.pondId,
          eventId: id,
        });
    if (kind === 'photo')
      return () => navigation.navigate('KoiPhotos', { koiId, photoId: id });
    if (!isEditable) return undefined;
    switch (kind) {
      case 'measurement':
        return () =>
          navigation.navigate('MeasurementForm', { koiId, measurementId: id });
      case 'note':
      case 'treatment':
        return () =>
          navigation.navigate('KoiNoteForm', {
            koiId,
            type: kind,
            eventId: id,
          });
      case 'move':
        return () => navigation.navigate('KoiMoveForm', { koiId, eventId: id });
      case 'death':
        return () => navigation.navigate('KoiDeathForm', { koiId });
      case 'acquisition':
        return () => navigation.navigate('KoiForm', { koiId });
      default:
        return undefined;
    }
  };
}

/** Guards the changes of an entry form, and closes it after a save or a confirmed deletion. */
export function useEntryForm(hasChanges: boolean) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(hasChanges);

  async function saveEntry(writes: readonly Write[]): Promise<void> {
    await saveWrites(writes);
    allowLeaving();
    navigation.goBack();
  }

  async function deleteEntry(writes: readonly Write[]): Promise<void> {
    const isConfirmed = await askDeleteConfirmation({
      title: t('entry.deleteTitle'),
      message: t('entry.deleteMessage'),
    });
    if (isConfirmed) await saveEntry(writes);
  }

  return { saveEntry, deleteEntry };
}
