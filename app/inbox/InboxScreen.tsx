import { useTranslation } from 'react-i18next';
import { ThreadCard } from '@/components/inbox/ThreadCard';
import { IncomingTransfers } from '@/components/transfers/IncomingTransfers';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonCards, SkeletonRow } from '@/components/ui/Skeleton';
import { useThreads } from '@/hooks/useInbox';
import { useIncomingTransfers } from '@/hooks/useTransfers';
import type { ScreenProps } from '@/lib/navigation/routes';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation(['inbox', 'market', 'transfers']);
  const hasIncomingTransfers = useIncomingTransfers().length > 0;
  return (
    <Screen
      overline={t('market:title')}
      title={t('title')}
      actions={
        <IconButton
          icon="swap-horizontal"
          label={t('transfers:title')}
          onPress={() => navigation.navigate('Transfers')}
        />
      }
    >
      <PagedList
        query={useThreads()}
        skeleton={
          <SkeletonCards>
            <SkeletonRow leadingClassName="h-16 w-16 rounded-control" />
          </SkeletonCards>
        }
        ListHeaderComponent={
          hasIncomingTransfers ? (
            <Section title={t('transfers:waiting')}>
              <IncomingTransfers />
              <Section title={t('messages')} />
            </Section>
          ) : null
        }
        renderItem={({ item }) => <ThreadCard thread={item} />}
        emptyState={
          <EmptyState
            icon="email-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('market:listing.browse'),
              variant: 'tinted',
              onPress: () => navigation.popTo('Tabs', { screen: 'Market' }),
            }}
          />
        }
      />
    </Screen>
  );
}
