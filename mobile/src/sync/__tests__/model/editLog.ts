import { deletePhoto, findPhoto, insertPhoto, updatePhoto } from '@/db/repositories/photos';
import { deleteRecord, saveRecord } from '@/db/writeRecords';
import type { Timestamp } from '@/domain/dates';
import { DAY_MS, toTimestamp } from '@/domain/dates';
import type { EntityRecord } from '@/domain/entityNames';
import { createPhotoFileName } from '@/domain/photos';
import { systemClock } from '@/services/platform/clock';
import { FAKE_JPEG_BYTES } from '@etappe/dev/fakes/photoServices';
import type { FaultyPhone } from './faultyPhone';
import type { Edit, Slot } from './history';
import { createSlotData, ENTRY_TIME, getSlotId, readSlot } from './slotRecords';

export const INVALID_SLOT: Slot = { entity: 'weight_entry', index: 99 };

interface LoggedWrite {
  slot: Slot;
  id: string;
  /** Undefined for a deletion. */
  marker: string | undefined;
  /** The version that the user saw and replaced. */
  replacedMarker: string | undefined;
  /** The write's `updatedAt`, or the true time if that is earlier, since the server corrects a fast clock. */
  minUpdatedAt: Timestamp;
}

/** Applies edits as the app's screens do, and records what the user may expect of them. */
export function createEditLog() {
  const writes: LoggedWrite[] = [];
  const movedFiles: { phone: FaultyPhone; id: string; fileName: string }[] = [];
  const phonesWithInvalidRow = new Set<FaultyPhone>();
  let editCount = 0;

  /** Returns false if the screens would not offer the edit. */
  async function editPhoto(phone: FaultyPhone, action: Edit['action'], id: string, marker: string) {
    const { database, loadPhotoFile, photoFiles } = phone.getAccount();
    const photo = await findPhoto(database, id);
    const input = { id, takenAt: ENTRY_TIME, caption: marker, storageMode: 'cloud' } as const;
    if (photo?.isMovingToDevice || (!photo && action !== 'save')) return false;

    if (!photo) {
      const localUri = createPhotoFileName(marker);
      await photoFiles.writeFile(localUri, FAKE_JPEG_BYTES);
      await insertPhoto(database, { ...input, localUri }, phone.clock.now());
    } else if (action === 'moveToDevice') {
      const fileName = await loadPhotoFile(photo).catch(() => null);
      if (fileName === null) return false;
      await updatePhoto(database, { ...input, storageMode: 'device' }, phone.clock.now());
      movedFiles.push({ phone, id, fileName });
    } else if (action === 'save') {
      await updatePhoto(database, input, phone.clock.now());
    } else {
      await deletePhoto(database, id, phone.clock.now());
    }
    return true;
  }

  async function editRecord(phone: FaultyPhone, { action, slot }: Edit, id: string, marker: string) {
    const { database } = phone.getAccount();
    if (slot.entity === 'photo') return editPhoto(phone, action, id, marker);
    if (slot.entity === 'profile' && action !== 'save') return false;
    if (action === 'save')
      await saveRecord(
        database,
        slot.entity,
        { ...createSlotData(slot, marker), id } as EntityRecord<typeof slot.entity>,
        phone.clock.now(),
      );
    else await deleteRecord(database, slot.entity, id, phone.clock.now());
    return true;
  }

  async function saveInvalidRow(phone: FaultyPhone) {
    const { database, userId } = phone.getAccount();
    const entry = {
      id: getSlotId(userId, INVALID_SLOT),
      measuredAt: toTimestamp(Date.now() + 3 * DAY_MS),
      weightKg: 90,
      note: null,
    };
    await saveRecord(database, 'weight_entry', entry, phone.clock.now());
    phonesWithInvalidRow.add(phone);
  }

  async function applyEdit(phone: FaultyPhone, edit: Edit) {
    if (edit.action === 'saveInvalid') return saveInvalidRow(phone);
    const { action, slot } = edit;
    const account = phone.getAccount();
    const id = getSlotId(account.userId, slot);
    editCount += 1;
    const marker = `edit-${editCount}`;
    const { marker: replacedMarker } = await readSlot(account, slot);
    const trueTime = systemClock.now();

    if (!(await editRecord(phone, edit, id, marker))) return;

    const { updatedAt = trueTime } = await readSlot(account, slot);
    const minUpdatedAt = updatedAt < trueTime ? updatedAt : trueTime;
    writes.push({ slot, id, marker: action === 'save' ? marker : undefined, replacedMarker, minUpdatedAt });
  }

  return { applyEdit, writes, movedFiles, phonesWithInvalidRow };
}
