import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Database } from '@/db/database';
import { deleteRecord, saveRecord } from '@/db/writeRecords';
import type { Timestamp } from '@/domain/dates';
import type { EntityData, EntityName } from '@/domain/entityNames';
import { useAccount } from '@/providers/account';
import { createLocalQueryKey, invalidateLocalQueries, type DataSource } from '@/providers/queryClient';
import { useServices } from '@/providers/services';

interface BaseQueryOptions {
  /** Everything that the query reads. It runs again only after a write or a pull has changed one of them. */
  entities: readonly DataSource[];
  /** A name, followed by every parameter of the query. */
  key: QueryKey;
}

interface LocalQueryOptions<Data> extends BaseQueryOptions {
  /** Must return null, not undefined, for a missing row. */
  read: (database: Database) => Promise<Data>;
  enabled?: boolean;
  /** Keeps the result of the previous `key` on screen while the next one loads. */
  keepsPreviousData?: boolean;
}

export function useLocalQuery<Data>({
  entities,
  key,
  read,
  enabled,
  keepsPreviousData,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useAccount();
  return useQuery({
    queryKey: createLocalQueryKey(entities, key),
    queryFn: () => read(database),
    staleTime: Infinity,
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

interface LocalInfiniteQueryOptions<Row> extends BaseQueryOptions {
  /** Returns up to `pageSize` rows that follow `lastRow`, which is null for the first page. */
  readPage: (database: Database, lastRow: Row | null, pageSize: number) => Promise<Row[]>;
  pageSize?: number;
}

const DEFAULT_PAGE_SIZE = 50;

/** `data` holds the rows of all loaded pages in one array. */
export function useLocalInfiniteQuery<Row>({
  entities,
  key,
  readPage,
  pageSize = DEFAULT_PAGE_SIZE,
}: LocalInfiniteQueryOptions<Row>): UseInfiniteQueryResult<Row[]> {
  const { database } = useAccount();
  return useInfiniteQuery<Row[], Error, Row[], QueryKey, { lastRow: Row | null }>({
    queryKey: createLocalQueryKey(entities, key),
    queryFn: ({ pageParam }) => readPage(database, pageParam.lastRow, pageSize),
    initialPageParam: { lastRow: null },
    getNextPageParam: (rows) => (rows.length < pageSize ? null : { lastRow: rows.at(-1) ?? null }),
    select: flattenPages,
    staleTime: Infinity,
  });
}

function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}

export interface WriteContext {
  database: Database;
  userId: string;
  now: Timestamp;
  createId: () => string;
}

interface LocalMutationOptions<Input, Result> {
  /** Everything that `write` changes. */
  entities: readonly DataSource[];
  write: (context: WriteContext, input: Input) => Promise<Result>;
}

/** The mutation resolves at the commit. Refetching and sync follow in the background. */
export function useLocalMutation<Input = void, Result = void>({
  entities,
  write,
}: LocalMutationOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
  const { database, queryClient, syncEngine, userId } = useAccount();
  const { clock, random } = useServices();
  return useMutation({
    mutationFn: (input) => write({ database, userId, now: clock.now(), createId: random.createId }, input),
    onSuccess() {
      void invalidateLocalQueries(queryClient, [...entities, 'sync_queue']);
      if (entities.some((entity) => entity !== 'local_values')) syncEngine.requestSync();
    },
  });
}

/** Saves a record, with a random ID if it has none. Saving a deleted record restores it. */
export function useSaveRecord<Entity extends EntityName>(
  entity: Entity,
): UseMutationResult<void, Error, EntityData<Entity> & { id?: string }> {
  return useLocalMutation({
    entities: [entity],
    write: ({ database, now, createId }, record: EntityData<Entity> & { id?: string }) =>
      saveRecord<Entity>(database, entity, { ...record, id: record.id ?? createId() }, now),
  });
}

export function useDeleteRecord(
  entity: Exclude<EntityName, 'profile' | 'photo'>,
): UseMutationResult<void, Error, string> {
  return useLocalMutation({
    entities: [entity],
    write: ({ database, now }, id: string) => deleteRecord(database, entity, id, now),
  });
}
