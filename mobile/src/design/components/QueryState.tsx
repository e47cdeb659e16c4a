import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

export interface QueryResult<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once the query has data, and its loading or error state until then. */
export function QueryState<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <ErrorState onRetry={() => void query.refetch()} /> : <LoadingState />;
}
