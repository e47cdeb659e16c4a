import { eq, ne } from 'drizzle-orm';
import { v5 as createUuidV5 } from 'uuid';
import { ENTITY_TABLES } from '@/db/entityTables';
import { readUpdateTimes } from '@/db/recordVersions';
import { tombstones } from '@/db/schema';
import { createCheckInId } from '@/domain/checkInId';
import { addDays } from '@/domain/dates';
import type { EntityData, EntityName } from '@/domain/entityNames';
import type { Account } from '@/providers/openAccount';
import { createTestProfile } from '@/testing/fakeAccount';
import type { Slot } from './history';

export const ENTRY_TIME = '2026-06-01T07:30:00.000Z';
const MARKER_PATTERN = /edit-\d+/;

function getSlotDate({ index }: Slot) {
  return addDays('2026-06-01', index);
}

export function getSlotId(userId: string, slot: Slot) {
  if (slot.entity === 'profile') return userId;
  if (slot.entity === 'check_in') return createCheckInId(userId, getSlotDate(slot));
  return createUuidV5(`${slot.entity} ${slot.index}`, userId);
}

/** Returns valid data for `slot` with `marker` in a text field. */
export function createSlotData(slot: Slot, marker: string) {
  const dataByEntity: { [Entity in EntityName]: EntityData<Entity> } = {
    profile: createTestProfile('', { displayName: marker }),
    medication: { name: marker, defaultDose: '1 mg', intervalDays: 7, archived: false },
    weight_entry: { measuredAt: ENTRY_TIME, weightKg: 92.45, note: marker },
    injection_log: {
      medicationId: createUuidV5.URL,
      injectedAt: ENTRY_TIME,
      dose: marker,
      site: 'thigh_left',
      note: null,
    },
    check_in: {
      date: getSlotDate(slot),
      mood: 4,
      energy: 2,
      symptoms: [{ code: 'nausea', severity: 'mild' }],
      note: marker,
    },
    question: { text: marker, status: 'open', answer: null, createdAt: ENTRY_TIME },
    appointment: { scheduledAt: ENTRY_TIME, practiceName: marker, note: null },
    photo: { takenAt: ENTRY_TIME, caption: marker },
  };
  return dataByEntity[slot.entity];
}

/** `marker` is undefined for a deleted record, and `updatedAt` too for an unknown one. */
export async function readSlot({ database, userId }: Account, slot: Slot) {
  const id = getSlotId(userId, slot);
  const table = ENTITY_TABLES[slot.entity];
  const rows = await database.select().from(table).where(eq(table.id, id));
  const updateTimes = await readUpdateTimes(database, slot.entity, [id]);
  return { marker: MARKER_PATTERN.exec(JSON.stringify(rows))?.[0], updatedAt: updateTimes.get(id) };
}

/** Returns everything that must be equal on all phones. */
export async function readSyncedData({ database }: Account) {
  const { photo, ...otherTables } = ENTITY_TABLES;
  const { id, updatedAt, takenAt, caption, remoteKey } = photo;
  return Promise.all([
    ...Object.values(otherTables).map((table) => database.select().from(table).orderBy(table.id)),
    database
      .select({ id, updatedAt, takenAt, caption, remoteKey })
      .from(photo)
      .where(eq(photo.storageMode, 'cloud'))
      .orderBy(id),
    database.select().from(tombstones).where(ne(tombstones.entity, 'photo')).orderBy(tombstones.id),
  ]);
}
