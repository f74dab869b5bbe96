import { useTranslation } from 'react-i18next';
import {
  usePhotoPicker,
  type PickedPhotosHandler,
} from '@/hooks/usePhotoPicker';
import { ActionSheet } from './ActionSheet';

interface PhotoOriginSheetProps {
  isOpen: boolean;
  onClose(): void;
  maxCount?: number;
  onPicked: PickedPhotosHandler;
}

/** Offers the camera and the gallery. Keep it mounted while closed, for `usePhotoPicker`'s recovery. */
export function PhotoOriginSheet({
  isOpen,
  onClose,
  maxCount,
  onPicked,
}: PhotoOriginSheetProps) {
  const { t } = useTranslation();
  const { takePhoto, choosePhotos } = usePhotoPicker(onPicked, maxCount);
  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('photos.add')}
      actions={[
        {
          icon: 'camera-outline',
          title: t('photos.camera'),
          onPress: takePhoto,
        },
        {
          icon: 'image-multiple-outline',
          hue: 'purple',
          title: t('photos.gallery'),
          onPress: choosePhotos,
        },
      ]}
    />
  );
}
