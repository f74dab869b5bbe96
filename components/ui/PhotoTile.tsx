import { Image, type ImageSource } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePhotoSource } from '@/hooks/usePhotos';
import { useRecordSyncState, type SyncState } from '@/hooks/useSyncStatus';
import type { Photo } from '@/lib/sync/recordTypes';
import { Icon, IconCircle } from './Icon';

interface ImageTileProps {
  source: ImageSource | null;
  label: string;
  onPress?(): void;
  syncState?: SyncState;
  /** Sets the size. */
  className?: string;
}

export function ImageTile({
  source,
  label,
  onPress,
  syncState = 'synced',
  className = 'h-24 w-24',
}: ImageTileProps) {
  const { t } = useTranslation();
  const isFailed = syncState === 'failed';
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={
        syncState === 'synced' ? label : `${label}: ${t(`sync.${syncState}`)}`
      }
      onPress={onPress}
      className={`items-center justify-center overflow-hidden rounded-control bg-surfaceMuted active:opacity-80 ${className}`}
    >
      <Icon name="image-outline" size={24} />
      <Image
        source={source}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      {syncState !== 'synced' && (
        <View className="absolute bottom-1 right-1">
          <IconCircle
            name={isFailed ? 'cloud-alert' : 'cloud-upload-outline'}
            hue={isFailed ? 'red' : 'slate'}
            size={28}
          />
        </View>
      )}
    </Pressable>
  );
}

interface PhotoTileProps extends Omit<ImageTileProps, 'source' | 'syncState'> {
  photo: Photo;
  size?: 'thumbnail' | 'full';
}

/** A stored photo, marked while its upload is waiting or has failed. */
export function PhotoTile({
  photo,
  size = 'thumbnail',
  ...props
}: PhotoTileProps) {
  return (
    <ImageTile
      source={usePhotoSource(photo, size)}
      syncState={useRecordSyncState(photo.id)}
      {...props}
    />
  );
}
