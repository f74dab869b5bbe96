import { StackActions, useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useKoiPhotos } from '@/hooks/useKoi';
import type { MeasuredPhoto } from '@/hooks/usePhotoMeasure';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { usePhotoSource } from '@/hooks/usePhotos';
import { usePressHandler } from '@/hooks/usePressHandler';
import { parseDate } from '@/lib/format/dates';
import { showToast } from '@/lib/store/toast';
import type { Koi, Photo } from '@/lib/sync/recordTypes';
import { MeasureIllustration } from './MeasureIllustration';

const TIPS = [
  { key: 'reference', icon: 'credit-card-outline' },
  { key: 'above', icon: 'camera-outline' },
  { key: 'straight', icon: 'arrow-expand-horizontal' },
] as const;

interface PhotoChooserProps {
  koi: Koi;
  onChoose(photo: MeasuredPhoto): void;
}

export function PhotoChooser({ koi, onChoose }: PhotoChooserProps) {
  const { t } = useTranslation(['measure', 'common']);
  const navigation = useNavigation();
  const photos = useKoiPhotos(koi);
  const { takePhoto, choosePhotos } = usePhotoPicker(([{ uri, ...size }]) =>
    onChoose({ source: { uri }, size, takenAt: new Date(), pickedUri: uri })
  );

  return (
    <>
      <Card>
        <MeasureIllustration variety={koi.variety} />
        <View className="gap-3 p-4">
          {TIPS.map(({ key, icon }) => (
            <View key={key} className="flex-row gap-3">
              <Icon name={icon} size={22} color="link" />
              <Text className="flex-1">{t(`tips.${key}`)}</Text>
            </View>
          ))}
        </View>
      </Card>
      <Button
        icon="camera-outline"
        label={t('common:photos.camera')}
        onPress={takePhoto}
      />
      <Button
        variant="tinted"
        icon="image-multiple-outline"
        label={t('common:photos.gallery')}
        onPress={choosePhotos}
      />
      {photos.length > 0 && (
        <Section title={t('ownPhotos', { name: koi.name })}>
          <FlatList
            horizontal
            data={photos}
            contentContainerClassName="gap-2"
            renderItem={({ item }) => (
              <StoredPhotoTile photo={item} onChoose={onChoose} />
            )}
          />
        </Section>
      )}
      <Button
        variant="link"
        label={t('enterByHand')}
        onPress={() =>
          navigation.dispatch(
            StackActions.replace('MeasurementForm', { koiId: koi.id })
          )
        }
      />
    </>
  );
}

function StoredPhotoTile({
  photo,
  onChoose,
}: { photo: Photo } & Pick<PhotoChooserProps, 'onChoose'>) {
  const { t } = useTranslation('measure');
  const formatter = useFormatter();
  const source = usePhotoSource(photo, 'full');
  const { handlePress, isPending } = usePressHandler(async () => {
    const image = source && (await Image.loadAsync(source).catch(() => null));
    if (!source || !image) return showToast(t('photoUnavailable'), 'error');
    const size = {
      width: image.width * image.scale,
      height: image.height * image.scale,
    };
    onChoose({ source, size, takenAt: parseDate(photo.takenAt) });
  });
  return (
    <PhotoTile
      photo={photo}
      label={t('photoFrom', { date: formatter.formatDate(photo.takenAt) })}
      onPress={handlePress}
      className={`h-24 w-24 ${isPending ? 'opacity-50' : ''}`}
    />
  );
}
