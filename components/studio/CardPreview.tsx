import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLatestSize } from '@/hooks/useKoi';
import { usePhotoSource } from '@/hooks/usePhotos';
import type { Koi, Photo } from '@/lib/sync/recordTypes';
import { CardFace } from './CardFace';

interface CardPreviewProps {
  koi: Koi;
  photo: Photo | undefined;
  isGenerating: boolean;
}

/** The card as it will read, with the untouched photo or the variety's artwork. */
export function CardPreview({ koi, photo, isGenerating }: CardPreviewProps) {
  const { t } = useTranslation('studio');
  const lengthCm = useLatestSize(koi.id)?.lengthCm ?? null;
  const source = usePhotoSource(photo, 'full');
  return (
    <CardFace card={{ ...koi, lengthCm, isIllustration: !photo }}>
      {photo ? (
        <Image
          source={source}
          accessible
          alt={koi.name}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <VarietyPortrait
          variety={koi.variety}
          hasRipples
          className="h-full w-full"
        />
      )}
      {isGenerating && (
        <View
          role="status"
          className="absolute inset-0 items-center justify-center bg-scrim p-10"
        >
          <View className="items-center gap-2 rounded-card bg-header p-4">
            <Icon name="auto-fix" size={32} color="accentOnHeader" />
            <FontScaleLimit>
              <Text variant="strong" color="onHeader" className="text-center">
                {t('create.working')}
              </Text>
            </FontScaleLimit>
          </View>
        </View>
      )}
    </CardFace>
  );
}
