import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useMarketText } from '@/hooks/useMarketText';
import { useOtherParty } from '@/hooks/useOtherParty';
import { useVarietyName } from '@/hooks/useVarietyName';
import { getPrivateImageSource } from '@/lib/api/images';
import type { Schemas } from '@/lib/api/types';
import { TransferStatusPill } from './TransferStatusPill';

export function TransferHero({
  transfer,
}: {
  transfer: Schemas['TransferDetail'];
}) {
  const { t } = useTranslation('transfers');
  const { formatDate } = useFormatter();
  const { formatLength } = useMarketText();
  const { status, photoUrl, koiName } = transfer;
  const facts = [
    useVarietyName()(transfer.variety),
    formatLength(transfer.lengthCm),
  ];
  const direction = transfer.isIncoming ? 'incoming' : 'outgoing';
  const stage =
    status === 'pending' || status === 'accepted' ? status : 'ended';
  return (
    <Card>
      <VarietyPortrait
        variety={transfer.variety}
        pose="wide"
        hasRipples
        className="aspect-[5/3] w-full"
      >
        {photoUrl && (
          <Image
            source={getPrivateImageSource(photoUrl)}
            accessible
            alt={koiName}
            style={StyleSheet.absoluteFill}
          />
        )}
      </VarietyPortrait>
      <View className="gap-2 p-3">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="title">{koiName}</Text>
            <Text variant="small" color="textSecondary">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </View>
          <TransferStatusPill status={status} />
        </View>
        <Text variant="strong">{useOtherParty(transfer)}</Text>
        <Text color="textSecondary">
          {t(`${direction}.${stage}`, {
            koi: koiName,
            date: formatDate(transfer.expiresAt),
          })}
        </Text>
      </View>
    </Card>
  );
}
