import { useTranslation } from 'react-i18next';
import { TransferCard } from '@/components/transfers/TransferCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { SkeletonCards, SkeletonRow } from '@/components/ui/Skeleton';
import { useProfile } from '@/hooks/useSession';
import { useTransfers } from '@/hooks/useTransfers';
import type { ScreenProps } from '@/lib/navigation/routes';

export function TransferListScreen({ navigation }: ScreenProps<'Transfers'>) {
  const { t } = useTranslation(['transfers', 'market']);
  const profile = useProfile();
  const query = useTransfers();
  return (
    <Screen overline={t('market:title')} title={t('title')}>
      <ScreenList
        data={query.data}
        renderItem={({ item }) => <TransferCard transfer={item} />}
        ListEmptyComponent={
          <QueryContent
            query={query}
            skeleton={
              <SkeletonCards>
                <SkeletonRow leadingClassName="h-16 w-16 rounded-control" />
              </SkeletonCards>
            }
          >
            {() => (
              <EmptyState
                icon="swap-horizontal"
                title={t('empty.title')}
                message={t('empty.message', { email: profile?.email })}
                action={{
                  label: t('empty.action'),
                  variant: 'tinted',
                  onPress: () => navigation.popTo('Tabs', { screen: 'Koi' }),
                }}
              />
            )}
          </QueryContent>
        }
      />
    </Screen>
  );
}
