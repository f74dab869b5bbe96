import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useMarketText } from '@/hooks/useMarketText';
import { useVarietyName } from '@/hooks/useVarietyName';
import { getPrivateImageSource } from '@/lib/api/images';
import type { Schemas } from '@/lib/api/types';

type Transfer = Schemas['TransferResponse'];

const STATUS_STYLES = {
  pending: { status: 'amber', icon: 'clock-outline' },
  accepted: { status: 'green', icon: 'check-circle' },
  declined: { status: 'grey', icon: 'close-circle-outline' },
  cancelled: { status: 'grey', icon: 'cancel' },
  expired: { status: 'grey', icon: 'timer-sand-complete' },
} as const;

function TransferStatusPill({ status }: Pick<Transfer, 'status'>) {
  const { t } = useTranslation('transfers');
  return (
    <StatusPill {...STATUS_STYLES[status]} label={t(`status.${status}`)} />
  );
}

/** Returns "From …" or "To …". */
function useOtherParty({ isIncoming, toEmail, otherName }: Transfer): string {
  const { t } = useTranslation('transfers');
  const { getKeeperName } = useMarketText();
  return t(isIncoming ? 'from' : 'to', {
    name: toEmail ?? getKeeperName(otherName),
  });
}

export function TransferCard({ transfer }: { transfer: Transfer }) {
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  return (
    <Card>
      <ListRow
        leading={
          <VarietyPortrait
            variety={transfer.variety}
            className="h-11 w-11 rounded-field"
          />
        }
        title={transfer.koiName}
        subtitle={`${useOtherParty(transfer)} · ${formatDay(transfer.createdAt)}`}
        trailing={<TransferStatusPill status={transfer.status} />}
        onPress={() =>
          navigation.navigate('Transfer', { transferId: transfer.id })
        }
      />
    </Card>
  );
}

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
