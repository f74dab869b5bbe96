import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type FlatListProps } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { Button } from './Button';
import { QueryContent } from './QueryContent';
import { ScreenList } from './Screen';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<Item[]>;
  emptyState?: ReactNode;
  skeleton?: ReactNode;
}

/** An endless list with pull-to-refresh, and the loading, failed and empty states of its query. */
export function PagedList<Item>({
  query,
  emptyState,
  skeleton,
  ...list
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const colors = useColors();
  const refreshProps = usePullToRefresh(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false });
  }

  const footer = query.isFetchNextPageError ? (
    <Button
      variant="tinted"
      icon="refresh"
      label={t('actions.retry')}
      onPress={() => query.fetchNextPage()}
    />
  ) : (
    <ActivityIndicator aria-label={t('states.loading')} color={colors.link} />
  );

  return (
    <ScreenList
      data={query.data}
      {...refreshProps}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={query.hasNextPage ? footer : null}
      {...list}
    />
  );
}
