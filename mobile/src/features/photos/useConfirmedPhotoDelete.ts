import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/design/components/ConfirmProvider';
import { useToast } from '@/design/components/ToastProvider';
import type { Photo } from '@/domain/photos';
import { useDeletePhoto } from '@/queries/photos';
import type { ActionResult } from '../forms/FormScreen';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';

/** Returns a function that asks and then deletes. There is no Undo, because the file is deleted at once. */
export function useConfirmedPhotoDelete(): (photo: Photo) => Promise<ActionResult> {
  const { t } = useTranslation(['photos', 'common']);
  const confirm = useConfirm();
  const showToast = useToast();
  const showWriteError = useWriteErrorToast();
  const { mutateAsync: deletePhoto } = useDeletePhoto();

  return async (photo) => {
    const dialog = { title: t('deletion.title'), message: t(`deletion.${photo.storageMode}`) };
    if (!(await confirm({ ...dialog, icon: Trash, confirmLabel: t('common:delete'), destructive: true })))
      return 'cancelled';
    try {
      await deletePhoto(photo);
      showToast({ message: t('common:deleted') });
      return 'completed';
    } catch {
      showWriteError();
      return 'cancelled';
    }
  };
}
