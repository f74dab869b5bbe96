import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLatestSize } from '@/hooks/useKoi';
import { useVarietyName } from '@/hooks/useVarietyName';
import type { Koi } from '@/lib/sync/recordTypes';
import { KoiPortrait } from './KoiPortrait';
import { KoiStatusLabel } from './KoiStatusLabel';
import { SexIcon } from './SexIcon';

interface KoiCardProps {
  koi: Koi;
  isMirrored?: boolean;
  onPress(koiId: string): void;
}

/** Fills the width of its parent. */
export const KoiCard = memo(function KoiCard({
  koi,
  isMirrored,
  onPress,
}: KoiCardProps) {
  const { t } = useTranslation('koi');
  const formatter = useFormatter();
  const varietyName = useVarietyName()(koi.variety);
  const size = useLatestSize(koi.id);
  const length = size && formatter.formatQuantity('length', size.lengthCm);
  const lengthText = size?.isLengthEstimated
    ? t('size.approximately', { value: length })
    : length;
  const description = [
    koi.name,
    varietyName,
    koi.sex !== 'unknown' && t(`sex.${koi.sex}`),
    lengthText,
    koi.status !== 'active' && t(`status.${koi.status}`),
  ];

  return (
    <Pressable
      role="button"
      aria-label={description.filter(Boolean).join(', ')}
      onPress={() => onPress(koi.id)}
      className="grow active:opacity-80"
    >
      <Card className="grow">
        <KoiPortrait
          koi={koi}
          isMirrored={isMirrored}
          hasRipples
          className="aspect-square w-full"
        >
          <View className="absolute inset-x-1.5 bottom-1.5 items-start">
            <KoiStatusLabel status={koi.status} />
          </View>
        </KoiPortrait>
        <FontScaleLimit>
          <View className="px-3 py-2">
            <View className="flex-row flex-wrap items-center justify-between gap-x-1">
              <View className="max-w-full flex-row items-center gap-0.5">
                <Text variant="heading" numberOfLines={1} className="shrink">
                  {koi.name}
                </Text>
                <SexIcon sex={koi.sex} />
              </View>
              {lengthText ? <Text variant="strong">{lengthText}</Text> : null}
            </View>
            <Text variant="small" color="textSecondary" numberOfLines={2}>
              {varietyName}
            </Text>
          </View>
        </FontScaleLimit>
      </Card>
    </Pressable>
  );
});
