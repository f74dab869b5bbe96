import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { parseDate } from '@/lib/format/dates';
import { askDeleteConfirmation } from '@/lib/store/dialog';
import { showErrorToast } from '@/lib/store/toast';
import type { Photo } from '@/lib/sync/recordTypes';
import { deleteRecord, updateRecord } from '@/lib/sync/writes';

interface PhotoActionsProps {
  koiId: string;
  photo: Photo;
  isCover: boolean;
  onDeleted(): void;
}

export function PhotoActions({
  koiId,
  photo,
  isCover,
  onDeleted,
}: PhotoActionsProps) {
  const { t } = useTranslation('koi');
  const [isDateOpen, setIsDateOpen] = useState(false);

  async function deletePhoto() {
    const isConfirmed = await askDeleteConfirmation({
      title: t('photos.deleteTitle'),
      message: t('entry.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deleteRecord('photo', photo.id);
    onDeleted();
  }

  return (
    <>
      <Button
        isCompact
        variant="tinted"
        icon={isCover ? 'star' : 'star-outline'}
        label={t(isCover ? 'photos.isCover' : 'photos.setCover')}
        isDisabled={isCover}
        onPress={() => updateRecord('koi', koiId, { coverPhotoId: photo.id })}
        className="flex-1"
      />
      <IconButton
        icon="calendar-edit"
        label={t('photos.changeDate')}
        onPress={() => setIsDateOpen(true)}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('photos.delete')}
        onPress={deletePhoto}
      />
      {isDateOpen && (
        <DatePickerSheet
          mode="date"
          title={t('photos.changeDate')}
          value={parseDate(photo.takenAt)}
          isPastOnly
          onChange={(date) =>
            updateRecord('photo', photo.id, {
              takenAt: date.toISOString(),
            }).catch(showErrorToast)
          }
          onClose={() => setIsDateOpen(false)}
        />
      )}
    </>
  );
}
