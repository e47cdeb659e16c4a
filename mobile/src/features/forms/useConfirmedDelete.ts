import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/design/components/ConfirmProvider';
import { useToast } from '@/design/components/ToastProvider';
import type { ActionResult } from './FormScreen';
import { useWriteErrorToast } from './useWriteErrorToast';

interface DeleteRequest {
  title: string;
  message: string;
  deleteEntry: () => Promise<unknown>;
  /** Without it, the toast offers no Undo. */
  restoreEntry?: () => Promise<unknown>;
}

/** Returns a function that asks, deletes, and then offers Undo. */
export function useConfirmedDelete(): (request: DeleteRequest) => Promise<ActionResult> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showWriteError = useWriteErrorToast();

  return async ({ title, message, deleteEntry, restoreEntry }) => {
    const isConfirmed = await confirm({
      title,
      message,
      icon: Trash,
      confirmLabel: t('delete'),
      destructive: true,
    });
    if (!isConfirmed) return 'cancelled';
    try {
      await deleteEntry();
    } catch {
      showWriteError();
      return 'cancelled';
    }
    showToast({
      message: t('deleted'),
      action: restoreEntry && { label: t('undo'), onPress: () => void restoreEntry().catch(showWriteError) },
    });
    return 'completed';
  };
}
