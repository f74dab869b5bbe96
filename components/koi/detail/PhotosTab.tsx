import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ImageLabel } from '@/components/ui/ImageLabel';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { useFormatter } from '@/hooks/useFormatter';
import { useKoiPhotos } from '@/hooks/useKoi';
import type { Koi } from '@/lib/sync/recordTypes';
import { EmptyTab, TabLink } from './TabParts';

const MAX_TILE_COUNT = 12;

export function PhotosTab({ koi }: { koi: Koi }) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const photos = useKoiPhotos(koi);
  if (photos.length === 0)
    return (
      <EmptyTab
        icon="camera-outline"
        hue="teal"
        title={t('photos.emptyTitle')}
        message={t('photos.emptyMessage')}
      />
    );

  return (
    <>
      <View className="flex-row flex-wrap p-2">
        {photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
          <View key={photo.id} className="w-1/3 p-1">
            <PhotoTile
              photo={photo}
              label={t('photos.takenOn', {
                date: formatter.formatDate(photo.takenAt),
              })}
              onPress={() =>
                navigation.navigate('KoiPhotos', {
                  koiId: koi.id,
                  photoId: photo.id,
                })
              }
              className="aspect-square w-full"
            />
            {index === 0 && (
              <ImageLabel
                icon="star"
                label={t('photos.cover')}
                className="pointer-events-none absolute left-2 top-2"
              />
            )}
          </View>
        ))}
      </View>
      {photos.length > MAX_TILE_COUNT && (
        <TabLink
          caption={t('tabs.photos')}
          label={t('detail.all', { total: photos.length })}
          onPress={() =>
            navigation.navigate('KoiHistory', { koiId: koi.id, kind: 'photo' })
          }
        />
      )}
    </>
  );
}
