import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KoiPortrait } from '@/components/koi/KoiPortrait';
import { SexIcon } from '@/components/koi/SexIcon';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLatestSize } from '@/hooks/useKoi';
import { useVarietyName } from '@/hooks/useVarietyName';
import { joinParts } from '@/lib/format/text';
import type { Koi } from '@/lib/sync/recordTypes';

export function RootNode({ koi, onPress }: { koi: Koi; onPress(): void }) {
  const { t } = useTranslation('family');
  const formatter = useFormatter();
  const getVarietyName = useVarietyName();
  const size = useLatestSize(koi.id);
  const details = [
    size && formatter.formatQuantity('length', size.lengthCm),
    koi.birthYear && t('born', { year: koi.birthYear }),
  ];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="w-[310px] max-w-full flex-row self-center overflow-hidden rounded-card border-2 border-accent bg-surface active:opacity-80"
    >
      <KoiPortrait koi={koi} hasRipples className="min-h-[136px] w-[124px]" />
      <FontScaleLimit>
        <View className="flex-1 justify-center gap-0.5 px-3.5 py-3">
          <Text variant="overline" color="accentText">
            {t('thisKoi')}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text variant="title" numberOfLines={2} className="shrink">
              {koi.name}
            </Text>
            <SexIcon sex={koi.sex} size={20} />
          </View>
          <Text>{getVarietyName(koi.variety)}</Text>
          <Text variant="small" color="textSecondary">
            {joinParts(details)}
          </Text>
        </View>
      </FontScaleLimit>
    </Pressable>
  );
}
