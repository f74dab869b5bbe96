import { usePressHandler } from './usePressHandler';

/** Returns the props that make a list call `query.refetch` when it is pulled down. */
export function usePullToRefresh(query: { refetch(): Promise<unknown> }) {
  const { isPending, handlePress } = usePressHandler(query.refetch);
  return { refreshing: isPending, onRefresh: handlePress };
}
