import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useOtherParty } from '@/hooks/useOtherParty';
import type { Transfer } from '@/lib/api/services/transfers';
import { TransferStatusPill } from './TransferStatusPill';

export function TransferCard({ transfer }: { transfer: Transfer }) {
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  const otherParty = useOtherParty(transfer);
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('Transfer', { transferId: transfer.id })
      }
      className="active:opacity-80"
    >
      <Card className="flex-row items-center gap-3 p-3">
        <VarietyPortrait
          variety={transfer.variety}
          className="h-16 w-16 rounded-control"
        />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" numberOfLines={1} className="flex-1">
              {transfer.koiName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatDay(transfer.createdAt)}
            </Text>
          </View>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {otherParty}
          </Text>
          <TransferStatusPill status={transfer.status} variant="plain" />
        </View>
      </Card>
    </Pressable>
  );
}
