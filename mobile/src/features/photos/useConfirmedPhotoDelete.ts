import { useTranslation } from 'react-i18next';
import type { Photo } from '@/domain/photos';
import { useDeletePhoto } from '@/queries/photos';
import type { ActionResult } from '../forms/FormScreen';
import { useConfirmedDelete } from '../forms/useConfirmedDelete';

/** Returns a function that asks and then deletes. There is no Undo, because the file is deleted at once. */
export function useConfirmedPhotoDelete(): (photo: Photo) => Promise<ActionResult> {
  const { t } = useTranslation('photos');
  const confirmDelete = useConfirmedDelete();
  const { mutateAsync: deletePhoto } = useDeletePhoto();

  return (photo) =>
    confirmDelete({
      title: t('deletion.title'),
      message: t(`deletion.${photo.storageMode}`),
      deleteEntry: () => deletePhoto(photo),
    });
}
