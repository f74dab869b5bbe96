import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ListingPortrait } from '@/components/market/ListingPortrait';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useMarketText } from '@/hooks/useMarketText';
import { useProfile } from '@/hooks/useSession';
import type { Schemas } from '@/lib/api/types';
import { getRelativeDay } from '@/lib/format/dates';
import { useNow } from '@/hooks/useNow';

export function ThreadCard({
  thread,
}: {
  thread: Schemas['InboxThreadResponse'];
}) {
  const { t } = useTranslation(['inbox', 'market']);
  const navigation = useNavigation();
  const profile = useProfile();
  const now = useNow();
  const { formatDate } = useFormatter();
  const { formatPrice, getKeeperName } = useMarketText();
  const { listing, lastMessage, unreadCount } = thread;
  if (!lastMessage) return null;

  const name = getKeeperName(thread.otherName);
  const offer =
    listing.status === 'active'
      ? formatPrice(listing.price, listing.currency)
      : t(`market:status.${listing.status}`);
  const { text, senderId, createdAt } = lastMessage;
  const preview = senderId === profile?.id ? t('ownMessage', { text }) : text;
  const isToday = getRelativeDay(createdAt, now) === 'today';
  const unread = unreadCount > 0 && t('unread', { count: unreadCount });

  return (
    <Pressable
      role="button"
      aria-label={[name, listing.name, offer, unread, preview]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('InboxThread', { threadId: thread.id })
      }
      className="active:opacity-80"
    >
      <Card className="flex-row items-center gap-3 p-3">
        <ListingPortrait
          listing={listing}
          className="h-16 w-16 rounded-control"
        />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text
              variant={unread ? 'bold' : 'strong'}
              numberOfLines={1}
              className="flex-1"
            >
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatDate(createdAt, isToday ? 'time' : 'shortDay')}
            </Text>
          </View>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {`${listing.name} · ${offer}`}
          </Text>
          <View className="flex-row items-center gap-2">
            <Text
              variant={unread ? 'label' : 'small'}
              color={unread ? 'text' : 'textSecondary'}
              numberOfLines={1}
              className="flex-1"
            >
              {preview}
            </Text>
            <Badge count={unreadCount} />
          </View>
        </View>
      </Card>
    </Pressable>
  );
}
