import { useRef } from 'react';
import type { GroupPost } from '@/api/groupApi';
import { useServices } from '@/providers/services';
import type { GroupRequest } from '@/queries/group';

/** Equal content keeps its post ID until the server confirms it, so a retry after a lost response posts once. */
export function usePostRequest(): (content: GroupPost['content']) => GroupRequest {
  const { random } = useServices();
  const unconfirmedIdsRef = useRef(new Map<string, string>());

  return (content) => async (groupApi) => {
    const contentKey = JSON.stringify(content);
    const id = unconfirmedIdsRef.current.get(contentKey) ?? random.createId();
    unconfirmedIdsRef.current.set(contentKey, id);
    await groupApi.createPost({ id, content });
    unconfirmedIdsRef.current.delete(contentKey);
  };
}
