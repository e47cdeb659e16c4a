import { useTranslation } from 'react-i18next';
import { useToast } from '@/design/components/ToastProvider';
import type { EntityName, EntityRecord } from '@/domain/entityNames';
import { useDeleteRecord, useSaveRecord } from '@/queries/localQueries';
import type { ActionResult } from './FormScreen';
import { useConfirmedDelete } from './useConfirmedDelete';
import { useWriteErrorToast } from './useWriteErrorToast';

interface EntryActions<Entry> {
  /** Saves, then shows `message` with Undo. `previousEntry` is null for a new entry. */
  saveEntry: (entry: Entry, previousEntry: Entry | null, message: string) => Promise<ActionResult>;
  /** Asks, deletes, then offers Undo. */
  deleteEntry: (entry: Entry, dialog: { title: string; message: string }) => Promise<ActionResult>;
}

export function useEntryActions<Entity extends Exclude<EntityName, 'profile' | 'photo'>>(
  entity: Entity,
): EntryActions<EntityRecord<Entity>> {
  const { t } = useTranslation();
  const showToast = useToast();
  const showWriteError = useWriteErrorToast();
  const confirmDelete = useConfirmedDelete();
  const { mutateAsync: saveRecord } = useSaveRecord(entity);
  const { mutateAsync: deleteRecord } = useDeleteRecord(entity);

  return {
    async saveEntry(entry, previousEntry, message) {
      await saveRecord(entry);
      const undoSave = (): Promise<void> =>
        previousEntry ? saveRecord(previousEntry) : deleteRecord(entry.id);
      showToast({
        message,
        action: { label: t('undo'), onPress: () => void undoSave().catch(showWriteError) },
      });
      return 'completed';
    },
    deleteEntry: (entry, dialog) =>
      confirmDelete({
        ...dialog,
        deleteEntry: () => deleteRecord(entry.id),
        restoreEntry: () => saveRecord(entry),
      }),
  };
}
