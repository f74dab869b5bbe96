import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useCoverPhoto } from '@/hooks/useKoi';
import { usePhotoSource } from '@/hooks/usePhotos';
import type { Koi, Photo } from '@/lib/sync/recordTypes';
import { VarietyPortrait, type PortraitProps } from './VarietyPortrait';

interface KoiPortraitProps extends PortraitProps {
  koi: Pick<Koi, 'id' | 'variety' | 'coverPhotoId'>;
}

/** The cover's thumbnail. The variety's artwork lies below it, and shows when no image can load. */
export function KoiPortrait({ koi, children, ...portrait }: KoiPortraitProps) {
  const coverPhoto = useCoverPhoto(koi);
  return (
    <VarietyPortrait variety={koi.variety} {...portrait}>
      {coverPhoto && <CoverImage photo={coverPhoto} />}
      {children}
    </VarietyPortrait>
  );
}

function CoverImage({ photo }: { photo: Photo }) {
  return (
    <Image
      source={usePhotoSource(photo, 'thumbnail')}
      alt=""
      accessible={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
