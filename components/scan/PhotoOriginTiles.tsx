import { useTranslation } from 'react-i18next';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import { usePickPhotos, type PhotoOrigin } from '@/hooks/usePhotos';
import type { PickedPhoto } from '@/lib/services/types';

export function PhotoOriginTiles({
  onPicked,
}: {
  onPicked(photo: PickedPhoto): void;
}) {
  const { t } = useTranslation();
  const pickPhotos = usePickPhotos();

  async function pickFrom(origin: PhotoOrigin) {
    const [photo] = await pickPhotos(origin);
    if (photo) onPicked(photo);
  }

  return (
    <ActionTiles>
      <ActionTile
        icon="camera-outline"
        label={t('photos.camera')}
        onPress={() => pickFrom('camera')}
      />
      <ActionTile
        icon="image-multiple-outline"
        label={t('photos.gallery')}
        onPress={() => pickFrom('gallery')}
      />
    </ActionTiles>
  );
}
