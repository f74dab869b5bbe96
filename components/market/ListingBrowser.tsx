import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IncomingTransfers } from '@/components/transfers/IncomingTransfers';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalRegion } from '@/hooks/useMarketText';
import {
  buildListingQuery,
  countActiveCriteria,
  createEmptyFilter,
  type ListingSort,
} from '@/lib/rules/listingFilter';
import { ListingFilterBar } from './ListingFilterBar';
import { ListingGrid } from './ListingGrid';
import { SellButton } from './SellButton';

interface ListingBrowserProps {
  search: string;
  onClearSearch(): void;
}

export function ListingBrowser({ search, onClearSearch }: ListingBrowserProps) {
  const { t } = useTranslation('market');
  const { currency } = useLocalRegion();
  const [filter, setFilter] = useState(createEmptyFilter(currency));
  const [sort, setSort] = useState<ListingSort>('newest');
  const query = buildListingQuery(filter, sort, search);
  const isNarrowed =
    query.search || query.currency || countActiveCriteria(filter) > 0;

  function showAllListings() {
    setFilter(createEmptyFilter(filter.currency));
    setSort('newest');
    onClearSearch();
  }

  return (
    <ListingGrid
      query={query}
      header={
        <View className="gap-3">
          <IncomingTransfers />
          <ListingFilterBar
            filter={filter}
            onChangeFilter={setFilter}
            sort={sort}
            onChangeSort={setSort}
          />
        </View>
      }
      emptyState={
        isNarrowed ? (
          <EmptyState
            icon="magnify-remove-outline"
            hue="slate"
            title={t('noMatches.title')}
            message={t('noMatches.message')}
            action={{
              label: t('noMatches.action'),
              variant: 'tinted',
              onPress: showAllListings,
            }}
          />
        ) : (
          <EmptyState title={t('empty.title')} message={t('empty.message')}>
            <SellButton className="mt-3" />
          </EmptyState>
        )
      }
    />
  );
}
