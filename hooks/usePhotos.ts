import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { getPrivateImageSource } from '@/lib/api/images';
import { getServices } from '@/lib/services/registry';
import type { PickedPhoto } from '@/lib/services/types';
import { showToast } from '@/lib/store/toast';
import { getLocalStore } from '@/lib/sync/accountSync';
import type { Photo } from '@/lib/sync/recordTypes';
import { usePermissionPrompt } from './usePermissionPrompt';

export type PhotoOrigin = 'camera' | 'gallery';

/** Returns a function that picks photos. It explains any failure itself and then returns none. */
export function usePickPhotos(): (
  origin: PhotoOrigin,
  maxCount?: number
) => Promise<PickedPhoto[]> {
  const { t } = useTranslation();
  const showPermissionPrompt = usePermissionPrompt();
  return async (origin, maxCount = 1) => {
    const { photoPicker } = getServices();
    const result = await (origin === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.choosePhotos(maxCount));
    if (result.status === 'denied') await showPermissionPrompt('camera');
    if (result.status === 'unreadable')
      showToast(t('photos.unreadable'), 'error');
    return result.status === 'picked' ? result.photos : [];
  };
}

/** The local file until its upload, then the server's image. Null while neither is there. */
export function usePhotoSource(
  photo: (Pick<Photo, 'id'> & Partial<Photo>) | undefined,
  size: 'thumbnail' | 'full'
): ImageSource | null {
  const path = size === 'thumbnail' ? photo?.thumbnailUrl : photo?.url;
  const { data: localUri } = useQuery({
    queryKey: ['localPhoto', photo?.id],
    queryFn: () =>
      getServices().files.getUri(getLocalStore().getPhotoPath(photo?.id ?? '')),
    enabled: photo !== undefined && !path,
    staleTime: 'static',
  });
  if (path) return getPrivateImageSource(path);
  return localUri ? { uri: localUri } : null;
}
