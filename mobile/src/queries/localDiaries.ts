import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UnsyncedData } from '@/db/repositories/unsyncedData';
import type { KnownAccount } from '@/providers/accountStorage';
import { inspectLocalDiary, listLocalDiaries, removeLocalDiary } from '@/providers/localDiaries';
import { useServices } from '@/providers/services';

const LOCAL_DIARIES_QUERY_KEY = ['localDiaries'];

/** The diaries that are on this phone while nobody is signed in. */
export function useLocalDiaries(): UseQueryResult<KnownAccount[]> {
  const services = useServices();
  return useQuery({
    queryKey: LOCAL_DIARIES_QUERY_KEY,
    queryFn: () => listLocalDiaries(services),
    gcTime: 0,
  });
}

export function useLocalDiaryContents(userId: string): UseQueryResult<UnsyncedData | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['localDiaryContents', userId],
    queryFn: () => inspectLocalDiary(services, userId),
    gcTime: 0,
  });
}

export function useRemoveLocalDiary(): UseMutationResult<void, Error, string> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => removeLocalDiary(services, userId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: LOCAL_DIARIES_QUERY_KEY }),
  });
}
