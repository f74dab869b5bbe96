import { useTranslation } from 'react-i18next';
import { usePickPhotos, type PhotoOrigin } from '@/hooks/usePhotos';
import type { PickedPhoto } from '@/lib/services/types';
import { ActionSheet } from './ActionSheet';

interface PhotoOriginSheetProps {
  isOpen: boolean;
  onClose(): void;
  maxCount?: number;
  /** Called with at least one photo. */
  onPicked(photos: [PickedPhoto, ...PickedPhoto[]]): unknown;
}

/** Offers the camera and the gallery, and handles a denied permission or an unreadable file. */
export function PhotoOriginSheet({
  isOpen,
  onClose,
  maxCount,
  onPicked,
}: PhotoOriginSheetProps) {
  const { t } = useTranslation();
  const pickPhotos = usePickPhotos();

  async function pickFrom(origin: PhotoOrigin) {
    const [firstPhoto, ...otherPhotos] = await pickPhotos(origin, maxCount);
    if (firstPhoto) await onPicked([firstPhoto, ...otherPhotos]);
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('photos.add')}
      actions={[
        {
          icon: 'camera-outline',
          title: t('photos.camera'),
          onPress: () => pickFrom('camera'),
        },
        {
          icon: 'image-multiple-outline',
          hue: 'purple',
          title: t('photos.gallery'),
          onPress: () => pickFrom('gallery'),
        },
      ]}
    />
  );
}
