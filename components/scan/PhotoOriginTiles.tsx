import { useTranslation } from 'react-i18next';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { PickedPhoto } from '@/lib/services/types';

export function PhotoOriginTiles({
  onPicked,
}: {
  onPicked(photo: PickedPhoto): void;
}) {
  const { t } = useTranslation();
  const { takePhoto, choosePhotos } = usePhotoPicker(([photo]) =>
    onPicked(photo)
  );
  return (
    <ActionTiles>
      <ActionTile
        icon="camera-outline"
        label={t('photos.camera')}
        onPress={takePhoto}
      />
      <ActionTile
        icon="image-multiple-outline"
        label={t('photos.gallery')}
        onPress={choosePhotos}
      />
    </ActionTiles>
  );
}
