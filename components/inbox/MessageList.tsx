import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenScroll } from '@/components/ui/Screen';
import { SkeletonChat } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useMessages } from '@/hooks/useInbox';
import { useProfile } from '@/hooks/useSession';
import type { Schemas } from '@/lib/api/types';

export function MessageList({
  thread,
}: {
  thread: Schemas['InboxThreadResponse'];
}) {
  const { t } = useTranslation('inbox');
  const query = useMessages(thread);
  const advice = (
    <Notice icon="shield-check-outline" message={t('thread.advice')} />
  );

  if (!query.data?.length) {
    return (
      <ScreenScroll>
        <QueryContent query={query} skeleton={<SkeletonChat />}>
          {() => advice}
        </QueryContent>
      </ScreenScroll>
    );
  }
  return (
    <PagedList
      inverted
      query={query}
      onRefresh={null}
      keyExtractor={({ number }) => String(number)}
      contentContainerClassName="gap-2 px-4 py-3"
      renderItem={({ item }) => <MessageBubble message={item} />}
      {...(!query.hasNextPage && { ListFooterComponent: advice })}
    />
  );
}

function MessageBubble({
  message,
}: {
  message: Schemas['InboxMessageResponse'];
}) {
  const { formatDateTime } = useFormatter();
  const isOwn = message.senderId === useProfile()?.id;
  return (
    <View className={`gap-0.5 ${isOwn ? 'items-end' : 'items-start'}`}>
      <View
        className={`max-w-[85%] rounded-bubble border px-3 py-2 ${isOwn ? 'rounded-br border-primary bg-primary' : 'rounded-bl border-border bg-surface'}`}
      >
        <Text selectable color={isOwn ? 'onPrimary' : 'text'}>
          {message.text}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" className="px-1">
        {formatDateTime(message.createdAt)}
      </Text>
    </View>
  );
}
