import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import * as v from 'valibot';
import type { ApiTypes } from '@/api/apiTypes';
import type { GroupApi, GroupPost, GroupState } from '@/api/groupApi';
import { defineLocalValue } from '@/db/localValues';
import { useAccount } from '@/providers/account';

export type GroupRequest = (groupApi: GroupApi) => Promise<unknown>;

const GROUP_KEY = ['group'];

export const storedMilestoneSteps = defineLocalValue('group.offeredMilestoneSteps', v.array(v.number()), []);

export async function invalidateGroupQueries(queryClient: QueryClient): Promise<void> {
  // `invalidateQueries` alone would reuse a first fetch that started before the change.
  await queryClient.cancelQueries({
    queryKey: GROUP_KEY,
    predicate: ({ state }) => state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey: GROUP_KEY });
}

export function useGroupState({ enabled = true } = {}): UseQueryResult<GroupState> {
  const { groupApi } = useAccount().apis;
  return useQuery({ queryKey: [...GROUP_KEY, 'state'], queryFn: groupApi.getGroupState, enabled });
}

export function useHasUnreadPosts(options: { enabled: boolean }): boolean {
  return (useGroupState(options).data?.group?.unreadCount ?? 0) > 0;
}

/** `data` holds the posts of all loaded pages, the newest first. */
export function useGroupPosts(groupId: string): UseInfiniteQueryResult<GroupPost[]> {
  const { groupApi } = useAccount().apis;
  return useInfiniteQuery({
    queryKey: [...GROUP_KEY, 'posts', groupId],
    queryFn: ({ pageParam }) => groupApi.listPosts(pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ posts, hasMore }) => (hasMore ? posts.at(-1)?.sequence : undefined),
    select: flattenPosts,
    // A former member keeps no posts in memory.
    gcTime: 0,
  });
}

function flattenPosts({ pages }: { pages: ApiTypes['PostPage'][] }): GroupPost[] {
  return pages.flatMap(({ posts }) => posts);
}

/** Makes a request that changes the group. It resolves once the screens show the result. */
export function useGroupMutation(): UseMutationResult<unknown, Error, GroupRequest> {
  const { apis, queryClient } = useAccount();
  return useMutation({
    mutationFn: (request) => request(apis.groupApi),
    onSuccess: () => invalidateGroupQueries(queryClient),
    // A refusal often means that the group has changed. The error is shown without waiting for that.
    onError: () => void invalidateGroupQueries(queryClient),
  });
}
