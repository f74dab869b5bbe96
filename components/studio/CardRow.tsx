import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Bowl } from '@/components/ui/Bowl';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { useVarietyName } from '@/hooks/useVarietyName';
import { getPrivateImageSource } from '@/lib/api/images';
import type { StudioCard } from '@/lib/api/services/studioCards';
import { joinParts } from '@/lib/format/text';

export function CardRow({
  card,
  onPress,
}: {
  card: StudioCard;
  onPress(): void;
}) {
  const { t } = useTranslation('studio');
  const { formatDay, formatQuantity } = useFormatter();
  const getVarietyName = useVarietyName();
  const facts = [
    getVarietyName(card.variety),
    card.lengthCm && formatQuantity('length', card.lengthCm),
  ];
  const details = [
    formatDay(card.createdAt),
    card.isPublic ? card.code : t('page.offLabel'),
  ];
  return (
    <ListRow
      leading={
        <Bowl className="h-24 w-20 rounded-field">
          <Image
            source={getPrivateImageSource(card.thumbnailUrl)}
            alt=""
            style={StyleSheet.absoluteFill}
          />
        </Bowl>
      }
      title={card.name}
      subtitle={`${joinParts(facts)}\n${joinParts(details)}`}
      onPress={onPress}
    />
  );
}
