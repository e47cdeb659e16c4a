import { index, integer, primaryKey, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { InjectionSite, QuestionData, ScaleLevel, Symptom } from '@/domain/entities';
import type { EntityName } from '@/domain/entityNames';
import type { StorageMode, UploadState } from '@/domain/photos';
import type { WeightUnit } from '@/domain/units';

// Entity tables hold live rows only. A deletion moves the ID to `tombstones`, so reads need no filter.

const recordColumns = {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
};

/** At most one row, whose ID is the user ID. */
export const profiles = sqliteTable('profiles', {
  ...recordColumns,
  displayName: text('display_name').notNull(),
  weightUnit: text('weight_unit').$type<WeightUnit>().notNull(),
  startWeightKg: real('start_weight_kg'),
  reminderEnabled: integer('reminder_enabled', { mode: 'boolean' }).notNull(),
  reminderTime: text('reminder_time').notNull(),
  disclaimerAcceptedAt: text('disclaimer_accepted_at').notNull(),
  createdAt: text('created_at').notNull(),
});

export const weightEntries = sqliteTable(
  'weight_entries',
  {
    ...recordColumns,
    measuredAt: text('measured_at').notNull(),
    weightKg: real('weight_kg').notNull(),
    note: text('note'),
  },
  // Includes the weight, so that a chart query reads the index alone.
  (table) => [index('weight_entries_by_time').on(table.measuredAt, table.id, table.weightKg)],
);

export const medications = sqliteTable('medications', {
  ...recordColumns,
  name: text('name').notNull(),
  defaultDose: text('default_dose').notNull(),
  intervalDays: integer('interval_days').notNull(),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
});

export const injectionLogs = sqliteTable(
  'injection_logs',
  {
    ...recordColumns,
    // No foreign key: a pull can deliver an injection before its medication.
    medicationId: text('medication_id').notNull(),
    injectedAt: text('injected_at').notNull(),
    dose: text('dose').notNull(),
    site: text('site').$type<InjectionSite>(),
    note: text('note'),
  },
  (table) => [
    index('injection_logs_by_time').on(table.injectedAt, table.id),
    index('injection_logs_by_medication').on(table.medicationId, table.injectedAt),
    index('injection_logs_by_site').on(table.site, table.injectedAt),
  ],
);

export const checkIns = sqliteTable(
  'check_ins',
  {
    ...recordColumns,
    date: text('date').notNull(),
    mood: integer('mood').$type<ScaleLevel>().notNull(),
    energy: integer('energy').$type<ScaleLevel>().notNull(),
    symptoms: text('symptoms', { mode: 'json' }).$type<Symptom[]>().notNull(),
    note: text('note'),
  },
  (table) => [index('check_ins_by_date').on(table.date)],
);

export const questions = sqliteTable(
  'questions',
  {
    ...recordColumns,
    text: text('text').notNull(),
    status: text('status').$type<QuestionData['status']>().notNull(),
    answer: text('answer'),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('questions_by_status').on(table.status, table.createdAt)],
);

export const appointments = sqliteTable(
  'appointments',
  {
    ...recordColumns,
    scheduledAt: text('scheduled_at').notNull(),
    practiceName: text('practice_name'),
    note: text('note'),
  },
  (table) => [index('appointments_by_time').on(table.scheduledAt)],
);

export const photos = sqliteTable(
  'photos',
  {
    ...recordColumns,
    takenAt: text('taken_at').notNull(),
    caption: text('caption'),
    // A push sends none of the following columns.
    storageMode: text('storage_mode').$type<StorageMode>().notNull().default('device'),
    localUri: text('local_uri'),
    remoteKey: text('remote_key'),
    uploadState: text('upload_state').$type<UploadState>().notNull().default('none'),
    uploadErrorCode: text('upload_error_code'),
    isAddedOnThisDevice: integer('is_added_on_this_device', { mode: 'boolean' }).notNull().default(false),
    isMovingToDevice: integer('is_moving_to_device', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('photos_by_time').on(table.takenAt, table.id)],
);

/** A file stays here from the removal of its photo's row until it is deleted, so a crash leaves none behind. */
export const obsoletePhotoFiles = sqliteTable('obsolete_photo_files', {
  fileName: text('file_name').primaryKey(),
});

export const tombstones = sqliteTable(
  'tombstones',
  {
    entity: text('entity').$type<EntityName>().notNull(),
    id: text('id').notNull(),
    /** Also the `updatedAt` of the deletion. */
    deletedAt: text('deleted_at').notNull(),
    isMovedToDevice: integer('is_moved_to_device', { mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.id] })],
);

export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    // AUTOINCREMENT never reuses an ID, so a push result cannot be mistaken for that of a later edit.
    id: integer('id').primaryKey({ autoIncrement: true }),
    entity: text('entity').$type<EntityName>().notNull(),
    rowId: text('row_id').notNull(),
    updatedAt: text('updated_at').notNull(),
    /** The entity's fields, or null for a deletion. */
    payload: text('payload', { mode: 'json' }).$type<object>(),
    isMovedToDevice: integer('is_moved_to_device', { mode: 'boolean' }).notNull(),
    attempts: integer('attempts').notNull().default(0),
    /** Set when the server refused the change. It is not sent again. */
    rejectionCode: text('rejection_code'),
  },
  (table) => [uniqueIndex('pending_changes_by_row').on(table.entity, table.rowId)],
);

/** At most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  cursor: text('cursor'),
  epoch: text('epoch'),
  lastSyncedAt: text('last_synced_at'),
});

export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});
