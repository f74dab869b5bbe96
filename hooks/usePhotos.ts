import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { getPrivateImageSource } from '@/lib/api/images';
import { getServices } from '@/lib/services/registry';
import { getLocalStore } from '@/lib/sync/accountSync';
import type { Photo } from '@/lib/sync/recordTypes';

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
