import { Image, type ImageSource } from 'expo-image';
import { getServices } from '@/lib/services/registry';
import { useSessionStore } from '@/lib/store/session';
import type { RecordChange } from '@/lib/sync/recordTypes';

/** Returns the source of an image that anyone may read, at the API path `path`. */
export function getPublicImageSource(path: string): ImageSource {
  return { uri: getServices().apiUrl + path };
}

/** Returns the source of an image that only the signed-in keeper may read. */
export function getPrivateImageSource(path: string): ImageSource {
  const { token } = useSessionStore.getState();
  return {
    ...getPublicImageSource(path),
    headers: { Authorization: `Bearer ${token}` },
  };
}

/** Puts the thumbnails of newly synced photos into the disk cache, so that they show offline. */
export function prefetchThumbnails(changes: readonly RecordChange[]): void {
  for (const { record } of changes) {
    if (typeof record?.thumbnailUrl !== 'string') continue;
    getServices().prefetchImage(getPrivateImageSource(record.thumbnailUrl));
  }
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
