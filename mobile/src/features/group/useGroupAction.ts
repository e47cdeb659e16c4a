import type { ConfirmOptions } from '@/design/components/ConfirmDialog';
import { useConfirm } from '@/design/components/ConfirmProvider';
import { useToast } from '@/design/components/ToastProvider';
import { useGroupMutation, type GroupRequest } from '@/queries/group';
import { useDescribeGroupError } from './useDescribeGroupError';

export interface GroupAction {
  request: GroupRequest;
  confirmation?: ConfirmOptions;
  successMessage?: string;
}

/** Returns a function that asks for confirmation, makes the request and shows the outcome in a toast. */
export function useGroupAction(): (action: GroupAction) => void {
  const confirm = useConfirm();
  const showToast = useToast();
  const describeError = useDescribeGroupError();
  const { mutateAsync } = useGroupMutation();

  async function runAction({ request, confirmation, successMessage }: GroupAction): Promise<void> {
    if (confirmation && !(await confirm(confirmation))) return;
    await mutateAsync(request);
    if (successMessage) showToast({ message: successMessage });
  }

  return (action) =>
    void runAction(action).catch((error: unknown) => showToast({ message: describeError(error) }));
}
