import { useGroupMutation, type GroupRequest } from '@/queries/group';
import { type ActionResult } from '../forms/FormScreen';

export function useSubmitRequest(): (request: GroupRequest) => Promise<ActionResult> {
  const { mutateAsync } = useGroupMutation();
  return (request) => mutateAsync(request).then(() => 'completed');
}
