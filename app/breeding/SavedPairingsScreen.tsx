import { useTranslation } from 'react-i18next';
import { PairCard, PairCardsSkeleton } from '@/components/breeding/PairCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { useFormatter } from '@/hooks/useFormatter';
import { usePairings } from '@/hooks/usePairings';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ScreenProps } from '@/lib/navigation/routes';

export function SavedPairingsScreen({
  navigation,
}: ScreenProps<'SavedPairings'>) {
  const { t } = useTranslation('breeding');
  const { formatDay } = useFormatter();
  const pairings = usePairings();
  const refreshProps = usePullToRefresh(pairings);
  return (
    <Screen overline={t('overline')} title={t('saved.title')}>
      <ScreenList
        data={pairings.data}
        {...refreshProps}
        renderItem={({ item }) => (
          <PairCard
            analysis={item}
            overline={formatDay(item.createdAt)}
            onPress={() =>
              navigation.navigate('PairingResult', { pairingId: item.id })
            }
          />
        )}
        ListEmptyComponent={
          <QueryContent query={pairings} skeleton={<PairCardsSkeleton />}>
            {() => (
              <EmptyState
                icon="bookmark-multiple-outline"
                title={t('saved.empty')}
                message={t('saved.emptyMessage')}
                action={{
                  label: t('title'),
                  onPress: () => navigation.popTo('Pairing'),
                }}
              />
            )}
          </QueryContent>
        }
      />
    </Screen>
  );
}
