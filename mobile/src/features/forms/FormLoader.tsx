import { useState, type ReactNode } from 'react';
import { ErrorState } from '@/design/components/ErrorState';
import { LoadingState } from '@/design/components/LoadingState';
import type { QueryResult } from '@/design/components/QueryState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useGoBack } from '../navigation/useGoBack';
import { EntryMissingState } from './EntryMissingState';

interface Props<Data> {
  /** Null data means that the entry does not exist. */
  query: QueryResult<Data | null> & { isFetching: boolean };
  children: (data: Data) => ReactNode;
}

/** Opens a form on the query's first fresh result and keeps that result, so that a sync cannot remove typed text. */
export function FormLoader<Data>({ query, children }: Props<Data>): ReactNode {
  const goBack = useGoBack();
  const [initialData, setInitialData] = useState<Data | null>(null);

  if (initialData !== null) return children(initialData);
  if (query.data && !query.isFetching) setInitialData(query.data);

  function renderState(): ReactNode {
    if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
    if (query.data !== null || query.isFetching) return <LoadingState />;
    return <EntryMissingState />;
  }

  return <ScrollScreen onClose={goBack}>{renderState()}</ScrollScreen>;
}
