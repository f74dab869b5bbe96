import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet } from 'react-native';
import { usePhotoSource } from '@/hooks/usePhotos';
import type { Photo } from '@/lib/sync/recordTypes';

/** The full size over its thumbnail, which is cached and so also shows offline. */
export function FullPhoto({
  photo,
  contentFit,
}: {
  photo: Photo;
  contentFit: ImageContentFit;
}) {
  const thumbnailSource = usePhotoSource(photo, 'thumbnail');
  const fullSource = usePhotoSource(photo, 'full');
  const imageProps = {
    contentFit,
    alt: '',
    accessible: false,
    style: StyleSheet.absoluteFill,
  };
  return (
    <>
      <Image source={thumbnailSource} {...imageProps} />
      <Image source={fullSource} {...imageProps} />
    </>
  );
}
