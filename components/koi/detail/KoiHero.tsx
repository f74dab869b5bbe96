import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KoiStatusLabel } from '@/components/koi/KoiStatusLabel';
import { FullPhoto } from '@/components/koi/photos/FullPhoto';
import { PhotoPager } from '@/components/koi/photos/PhotoPager';
import { Bowl } from '@/components/ui/Bowl';
import { MAX_CONFINED_FONT_SCALE } from '@/components/ui/FontScaleLimit';
import { ImageLabel } from '@/components/ui/ImageLabel';
import { Ripples } from '@/components/ui/Ripples';
import { SwimmingKoi } from '@/components/ui/SwimmingKoi';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { useKoiPhotos } from '@/hooks/useKoi';
import { useRecord } from '@/hooks/useRecords';
import { useRecordSyncState } from '@/hooks/useSyncStatus';
import { useVarietyName } from '@/hooks/useVarietyName';
import { joinParts } from '@/lib/format/text';
import { isPastKoi } from '@/lib/rules/koiFilter';
import type { Koi } from '@/lib/sync/recordTypes';

const HEIGHT_BELOW_STATUS_BAR = 296;
const MAX_ARTWORK_LENGTH = 380;
const MAX_DISPLAY_NAME_LENGTH = 14;
const INITIAL_CAPTION_HEIGHT = 94;
const SHADE_ABOVE_CAPTION = 48;

const styles = StyleSheet.create({
  shade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});

/** The swipeable photos, or the variety's artwork, under the koi's name. */
export function KoiHero({ koi }: { koi: Koi }) {
  const { t } = useTranslation(['koi', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { header } = useColors();
  const photos = useKoiPhotos(koi);
  const pond = useRecord('pond', isPastKoi(koi) ? null : koi.pondId);
  const isPending = useRecordSyncState(koi.id) === 'pending';
  const varietyName = useVarietyName()(koi.variety);
  const [pageIndex, setPageIndex] = useState(0);
  const [captionHeight, setCaptionHeight] = useState(INITIAL_CAPTION_HEIGHT);
  const formatPosition = (index: number) =>
    t('photos.position', {
      number: Math.min(index + 1, photos.length),
      total: photos.length,
    });

  return (
    <Bowl
      className="justify-end"
      style={{ minHeight: insets.top + HEIGHT_BELOW_STATUS_BAR }}
    >
      {photos.length > 0 && (
        <PhotoPager
          photos={photos}
          onChangeIndex={setPageIndex}
          renderPage={(photo, index) => (
            <Pressable
              role="button"
              aria-label={t('photos.open', { position: formatPosition(index) })}
              onPress={() =>
                navigation.navigate('KoiPhotos', {
                  koiId: koi.id,
                  photoId: photo.id,
                })
              }
              className="flex-1 active:opacity-90"
            >
              <FullPhoto photo={photo} contentFit="cover" />
            </Pressable>
          )}
        />
      )}
      <LinearGradient
        colors={[`${header}B3`, `${header}00`]}
        style={[styles.shade, { top: 0, height: insets.top + 80 }]}
      />
      <LinearGradient
        colors={[`${header}00`, `${header}CC`, header]}
        locations={[0, 0.4, 1]}
        style={[
          styles.shade,
          { bottom: 0, height: captionHeight + SHADE_ABOVE_CAPTION },
        ]}
      />
      {photos.length === 0 && (
        <View
          className="pointer-events-none absolute inset-x-0 bottom-0"
          style={{ top: insets.top }}
        >
          <Ripples left="90%" top="40%" />
          <SwimmingKoi
            variety={koi.variety}
            length={Math.min(width * 0.96, MAX_ARTWORK_LENGTH)}
            heading={84}
            left="51%"
            top="45%"
          />
        </View>
      )}
      <View
        onLayout={({ nativeEvent }) =>
          setCaptionHeight(nativeEvent.layout.height)
        }
        className="pointer-events-none flex-row items-end gap-2 px-4 pb-10"
      >
        <View className="flex-1">
          <Text
            variant="overline"
            color="onHeader"
            maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
          >
            {joinParts([varietyName, pond?.name])}
          </Text>
          <Text
            role="heading"
            variant={
              koi.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'
            }
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
          >
            {koi.name}
          </Text>
        </View>
        <View className="max-w-[50%] items-end gap-1 pb-1">
          {isPending && (
            <ImageLabel
              icon="cloud-upload-outline"
              label={t('common:sync.pending')}
            />
          )}
          <KoiStatusLabel status={koi.status} />
          {photos.length > 0 && (
            <ImageLabel
              icon="image-multiple-outline"
              label={formatPosition(pageIndex)}
            />
          )}
        </View>
      </View>
    </Bowl>
  );
}
