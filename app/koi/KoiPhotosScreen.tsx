import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KoiGate } from '@/components/koi/KoiGate';
import { PhotoActions } from '@/components/koi/photos/PhotoActions';
import { PhotoPager } from '@/components/koi/photos/PhotoPager';
import { ZoomablePhoto } from '@/components/koi/photos/ZoomablePhoto';
import { SyncFailureNotice } from '@/components/koi/SyncFailureNotice';
import { Header } from '@/components/ui/Header';
import { ImageLabel } from '@/components/ui/ImageLabel';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { useCoverPhoto, useKoiAccess, useKoiPhotos } from '@/hooks/useKoi';
import { useRecordSyncState } from '@/hooks/useSyncStatus';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { Koi } from '@/lib/sync/recordTypes';

export function KoiPhotosScreen({ route }: ScreenProps<'KoiPhotos'>) {
  const { t } = useTranslation('koi');
  const { koiId, photoId } = route.params;
  return (
    <KoiGate koiId={koiId} title={t('tabs.photos')}>
      {(koi) => <PhotoViewer koi={koi} initialPhotoId={photoId} />}
    </KoiGate>
  );
}

/** Keeps the order in which the photos first appeared, so that a new cover or date turns no page. */
function useStablePhotos(koi: Koi) {
  const photos = useKoiPhotos(koi);
  const [initialIds] = useState(() => photos.map(({ id }) => id));
  const getRank = (id: string) =>
    initialIds.includes(id) ? initialIds.indexOf(id) : initialIds.length;
  return [...photos].sort(
    (first, second) => getRank(first.id) - getRank(second.id)
  );
}

function PhotoViewer({
  koi,
  initialPhotoId,
}: {
  koi: Koi;
  initialPhotoId?: string;
}) {
  const { t } = useTranslation(['koi', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const photos = useStablePhotos(koi);
  const coverPhoto = useCoverPhoto(koi);
  const isEditable = useKoiAccess(koi) === 'editable';
  const [pageIndex, setPageIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex(({ id }) => id === initialPhotoId)
    )
  );
  const index = Math.min(pageIndex, photos.length - 1);
  const photo = photos[index];
  const isPending = useRecordSyncState(photo?.id) === 'pending';
  if (!photo) return <MissingRecordScreen title={t('tabs.photos')} />;

  return (
    <View className="flex-1 bg-header">
      <Header
        leading="close"
        overline={`${t('photos.position', { number: index + 1, total: photos.length })} · ${koi.name}`}
        title={formatter.formatDay(photo.takenAt)}
      />
      <View className="flex-1 bg-scrim">
        <PhotoPager
          photos={photos}
          initialIndex={index}
          onChangeIndex={setPageIndex}
          renderPage={(page) => (
            <ZoomablePhoto
              photo={page}
              label={t('photos.takenOn', {
                date: formatter.formatDate(page.takenAt),
              })}
            />
          )}
        />
        {isPending && (
          <ImageLabel
            icon="cloud-upload-outline"
            label={t('common:sync.pending')}
            className="absolute bottom-3 right-3"
          />
        )}
      </View>
      <View
        className="gap-3 px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <SyncFailureNotice
          recordIds={[photo.id]}
          title={t('photos.uploadFailed')}
        />
        {isEditable && (
          <View className="flex-row items-center gap-2">
            <PhotoActions
              koiId={koi.id}
              photo={photo}
              isCover={photo.id === coverPhoto?.id}
              onDeleted={() => photos.length === 1 && navigation.goBack()}
            />
          </View>
        )}
      </View>
    </View>
  );
}
