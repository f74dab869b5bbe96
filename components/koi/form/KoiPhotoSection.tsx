import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ImageLabel } from '@/components/ui/ImageLabel';
import { PhotoOriginSheet } from '@/components/ui/PhotoOriginSheet';
import { ImageTile, PhotoTile } from '@/components/ui/PhotoTile';
import { Text } from '@/components/ui/Text';
import { MAX_PHOTOS_PER_PICK } from '@/hooks/useKoi';
import { useKoiFormContext } from '@/hooks/useKoiForm';
import { useRecordsBy } from '@/hooks/useRecords';
import type { Koi } from '@/lib/sync/recordTypes';

const MAX_STORED_TILE_COUNT = 2;

/** The photos that the form will add. Until there is one, the variety's portrait stands in. */
export function KoiPhotoSection({ koi }: { koi: Koi | undefined }) {
  const { t } = useTranslation(['koi', 'common']);
  const { control } = useKoiFormContext();
  const variety = useWatch({ control, name: 'variety' });
  const {
    field: { value: photos, onChange: setPhotos },
  } = useController({ control, name: 'photos' });
  const storedPhotos = useRecordsBy('photo', 'koiId', koi?.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addButtonProps = {
    role: 'button',
    'aria-label': t('common:photos.add'),
    onPress: () => setIsSheetOpen(true),
  } as const;

  return (
    <View className="gap-2">
      {photos.length + storedPhotos.length === 0 ? (
        <Pressable {...addButtonProps} className="active:opacity-80">
          <VarietyPortrait
            variety={variety}
            pose="wide"
            hasRipples
            className="aspect-[1.8] w-full rounded-card"
          >
            <ImageLabel
              icon="camera-plus-outline"
              label={t('common:photos.add')}
              className="absolute bottom-3 right-3 py-2"
            />
          </VarietyPortrait>
        </Pressable>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {storedPhotos.slice(0, MAX_STORED_TILE_COUNT).map((photo) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              label={t('history.kinds.photo')}
              className="aspect-square w-[31%]"
            />
          ))}
          {photos.map((photo, index) => (
            <View key={`${index}-${photo.uri}`} className="w-[31%]">
              <ImageTile
                source={{ uri: photo.uri }}
                label={t('form.newPhoto', { number: index + 1 })}
                className="aspect-square w-full"
              />
              <View className="absolute right-0.5 top-0.5">
                <IconButton
                  variant="overImage"
                  icon="close"
                  label={t('form.removePhoto', { number: index + 1 })}
                  onPress={() =>
                    setPhotos(
                      photos.filter(
                        (_photo, otherIndex) => otherIndex !== index
                      )
                    )
                  }
                />
              </View>
            </View>
          ))}
          <Pressable
            {...addButtonProps}
            className="min-h-20 w-[31%] items-center justify-center gap-1 rounded-control border border-dashed border-inputBorder p-1 active:opacity-70"
          >
            <Icon name="camera-plus-outline" size={26} color="link" />
            <Text variant="label" color="link" className="text-center">
              {t('common:photos.add')}
            </Text>
          </Pressable>
        </View>
      )}
      <PhotoOriginSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        maxCount={MAX_PHOTOS_PER_PICK}
        onPicked={(pickedPhotos) => setPhotos([...photos, ...pickedPhotos])}
      />
    </View>
  );
}
