import type { ReactNode } from 'react';
import { ApiError } from '@/lib/api/errors';
import { ErrorState } from './ErrorState';
import { SignedOutState } from './SignedOutState';
import { SkeletonList } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isEnabled: boolean;
  refetch(): Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading, failed, offline or signed-out (disabled) state. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  const isUnauthorized =
    query.error instanceof ApiError && query.error.status === 401;
  if (!query.isEnabled || isUnauthorized) return <SignedOutState />;
  if (query.error)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
