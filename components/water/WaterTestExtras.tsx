import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { FieldError } from '@/components/ui/Field';
import { PhotoOriginSheet } from '@/components/ui/PhotoOriginSheet';
import { ImageTile } from '@/components/ui/PhotoTile';
import { useFormatter } from '@/hooks/useFormatter';
import { usePhotoSource } from '@/hooks/usePhotos';
import { useRecord } from '@/hooks/useRecords';
import type { WaterTestInput } from '@/lib/water/testForm';

interface StripPhotoProps {
  onChangePhoto(uri: string | null): Promise<void>;
}

/** The time of the test and the strip photo button, above the values. */
export function WaterTestTopRow({ onChangePhoto }: StripPhotoProps) {
  const { t } = useTranslation('water');
  const formatter = useFormatter();
  const { control } = useFormContext<WaterTestInput>();
  const { field, fieldState } = useController({ control, name: 'takenAt' });
  const hasPhoto = useWatch({ control, name: 'stripPhoto' }) !== null;
  const [openSheet, setOpenSheet] = useState<'date' | 'photo'>();
  const closeSheet = () => setOpenSheet(undefined);
  const takenAt = field.value ? new Date(field.value) : new Date();
  const takenAtText = formatter.formatDateTime(takenAt);

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          isCompact
          icon="calendar-clock-outline"
          label={takenAtText}
          accessibilityLabel={`${t('form.takenAt')}: ${takenAtText}`}
          onPress={() => setOpenSheet('date')}
          className="grow"
        />
        <Button
          variant="outline"
          isCompact
          icon={hasPhoto ? 'image-check-outline' : 'camera-outline'}
          label={t(hasPhoto ? 'form.replacePhoto' : 'form.addPhoto')}
          onPress={() => setOpenSheet('photo')}
          className="grow"
        />
      </View>
      {fieldState.error?.message ? (
        <FieldError message={fieldState.error.message} />
      ) : null}
      {openSheet === 'date' && (
        <DatePickerSheet
          title={t('form.takenAt')}
          mode="datetime"
          value={takenAt}
          isPastOnly
          onChange={(date) => field.onChange(date.toISOString())}
          onClose={closeSheet}
        />
      )}
      <PhotoOriginSheet
        isOpen={openSheet === 'photo'}
        onClose={closeSheet}
        onPicked={([photo]) => onChangePhoto(photo.uri)}
      />
    </View>
  );
}

export function StripPhotoPreview({ onChangePhoto }: StripPhotoProps) {
  const { t } = useTranslation('water');
  const { control } = useFormContext<WaterTestInput>();
  const photoId = useWatch({ control, name: 'stripPhoto' })?.photoId;
  const storedPhoto = useRecord('photo', photoId);
  const source = usePhotoSource(
    storedPhoto ?? (photoId ? { id: photoId } : undefined),
    'thumbnail'
  );
  if (!photoId) return null;
  return (
    <View className="flex-row items-center gap-3">
      <ImageTile source={source} label={t('stripPhoto')} />
      <Button
        variant="link"
        isCompact
        icon="close"
        label={t('form.removePhoto')}
        onPress={() => onChangePhoto(null)}
        className="shrink"
      />
    </View>
  );
}
