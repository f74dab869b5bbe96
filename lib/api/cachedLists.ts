/** Updates a cached list with the result of a mutation, without fetching the list again. */
import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

interface Item {
  id: string;
}

/** Replaces the item with the same id, or adds `item` at the start. */
export async function saveCachedItem(
  queryKey: QueryKey,
  item: Item
): Promise<void> {
  // A response that is already under way would lack the item. A list that is not cached yet is
  // left to its own query, because `item` alone would pass for the whole list.
  await queryClient.cancelQueries({ queryKey });
  const items = queryClient.getQueryData<Item[]>(queryKey);
  if (!items) return queryClient.refetchQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    items.some(({ id }) => id === item.id)
      ? items.map((cachedItem) =>
          cachedItem.id === item.id ? item : cachedItem
        )
      : [item, ...items]
  );
}

export function removeCachedItem(queryKey: QueryKey, itemId: string): void {
  queryClient.setQueryData<Item[]>(queryKey, (items) =>
    items?.filter(({ id }) => id !== itemId)
  );
}
