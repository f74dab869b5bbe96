import type { ReactNode } from 'react';
import { MissingRecordScreen } from './MissingRecordScreen';
import { QueryContent, type QueryState } from './QueryContent';
import { Screen, ScreenScroll } from './Screen';

export interface QueryScreenProps<Data> {
  title: string;
  overline?: string;
  /** Null data means that the resource was deleted. */
  query: QueryState<Data | null>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the screen that needs a query's data, or a plain one with the query's other states. */
export function QueryScreen<Data>({
  query,
  skeleton,
  children,
  ...header
}: QueryScreenProps<Data>) {
  if (query.data === null) return <MissingRecordScreen title={header.title} />;
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen {...header}>
      <ScreenScroll>
        <QueryContent query={query} skeleton={skeleton}>
          {() => null}
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
}
