import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import type { EntityName } from '@/domain/entityNames';

/** What a local query reads: an entity's table, the sync bookkeeping or the local values. */
export type DataSource = EntityName | 'sync_queue' | 'local_values';

export function createQueryClient(): QueryClient {
  // "Offline" is derived from failed requests, so no query or mutation waits for a connection.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function createLocalQueryKey(sources: readonly DataSource[], key: QueryKey): QueryKey {
  return ['local', sources, ...key];
}

/** Refetches the mounted local queries that read one of `sources`, and drops the unmounted ones. */
export async function invalidateLocalQueries(
  queryClient: QueryClient,
  sources: readonly DataSource[],
): Promise<void> {
  const predicate = ({ queryKey: [scope, querySources] }: Query): boolean =>
    scope === 'local' && (querySources as DataSource[]).some((source) => sources.includes(source));

  // A form that mounts later would take an outdated result as its initial values.
  queryClient.removeQueries({ predicate: (query) => predicate(query) && query.getObserversCount() === 0 });
  // `invalidateQueries` alone would reuse a first fetch that started before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
