import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PhotoOriginSheet } from '@/components/ui/PhotoOriginSheet';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { Section } from '@/components/ui/Section';
import { IconButton } from '@/components/ui/IconButton';
import { useKoiAccess } from '@/hooks/useKoi';
import type { PickedPhoto } from '@/lib/services/types';
import { openUpgradeSheet } from '@/lib/store/upgrade';
import type { Koi, Photo } from '@/lib/sync/recordTypes';
import { preparePhoto, saveWrites } from '@/lib/sync/writes';

interface CardPhotoChooserProps {
  koi: Koi;
  photos: readonly Photo[];
  selectedPhotoId: string | undefined;
  onSelect(photoId: string): void;
}

/** The koi's photos, and a way to add one. */
export function CardPhotoChooser({
  koi,
  photos,
  selectedPhotoId,
  onSelect,
}: CardPhotoChooserProps) {
  const { t } = useTranslation(['studio', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPlanLocked = useKoiAccess(koi) === 'planLocked';
  const openSheet = () =>
    isPlanLocked ? openUpgradeSheet('readOnly') : setIsSheetOpen(true);

  async function addPhoto({ uri }: PickedPhoto) {
    const { photoId, writes } = await preparePhoto(uri, { koiId: koi.id });
    await saveWrites(writes);
    onSelect(photoId);
  }

  return (
    <>
      {photos.length === 0 ? (
        <Notice icon="camera-outline" message={t('create.noPhoto')}>
          <Button
            variant="outline"
            isCompact
            label={t('common:photos.add')}
            onPress={openSheet}
          />
        </Notice>
      ) : (
        <Section title={t('create.photo')} detail={t('create.photoHint')}>
          <ScrollView horizontal contentContainerClassName="items-center gap-1">
            {photos.map((photo, index) => {
              const isSelected = photo.id === selectedPhotoId;
              return (
                <View
                  key={photo.id}
                  className={`rounded-bubble border-2 p-0.5 ${isSelected ? 'border-link' : 'border-transparent'}`}
                >
                  <PhotoTile
                    photo={photo}
                    label={t(
                      isSelected ? 'create.selectedPhoto' : 'create.usePhoto',
                      { index: index + 1 }
                    )}
                    onPress={() => onSelect(photo.id)}
                    className="h-14 w-14"
                  />
                </View>
              );
            })}
            <IconButton
              variant="tinted"
              icon="camera-plus-outline"
              label={t('common:photos.add')}
              onPress={openSheet}
            />
          </ScrollView>
        </Section>
      )}
      <PhotoOriginSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPicked={([photo]) => addPhoto(photo)}
      />
    </>
  );
}
