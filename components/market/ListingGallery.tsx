import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { Bowl } from '@/components/ui/Bowl';
import { ImageLabel } from '@/components/ui/ImageLabel';
import { getPublicImageSource } from '@/lib/api/images';
import type { Schemas } from '@/lib/api/types';

const LABEL_CLASSES = 'absolute bottom-9 right-4';

/** The chosen photos, uncropped, from edge to edge; without any, the variety's artwork. */
export function ListingGallery({
  listing: { photoUrls, variety },
}: {
  listing: Schemas['ListingDetail'];
}) {
  const { t } = useTranslation('market');
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);

  if (photoUrls.length === 0) {
    return (
      <VarietyPortrait
        variety={variety}
        pose="wide"
        hasRipples
        className="aspect-[3/2] w-full"
      >
        <ImageLabel
          icon="palette-outline"
          label={t('listing.illustration')}
          className={LABEL_CLASSES}
        />
      </VarietyPortrait>
    );
  }
  return (
    // The padding keeps the summary card, which overlaps the gallery, off the photo.
    <Bowl gradient="deepWater" className="pb-6">
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photoUrls.map((url, index) => (
          <Image
            key={url}
            source={getPublicImageSource(url)}
            accessible
            alt={t('form.photo', { number: index + 1 })}
            contentFit="contain"
            style={{ width, height: width }}
          />
        ))}
      </ScrollView>
      {photoUrls.length > 1 && (
        <View className={LABEL_CLASSES}>
          <ImageLabel
            icon="image-multiple-outline"
            label={`${pageIndex + 1} / ${photoUrls.length}`}
          />
        </View>
      )}
    </Bowl>
  );
}
