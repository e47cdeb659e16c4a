import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openTestDatabase } from '@/testing/openTestDatabase';
import * as schema from '../schema';

// Phones have files like this one, so it never changes. A release with a migration adds a fixture of its own.
const fileBytes = readFileSync(path.join(__dirname, 'fixtures/diary-v1.db'));
const TIME = '2027-01-08T07:30:00.000Z';
const weightData = { measuredAt: TIME, weightKg: 68.04, note: 'Grüße 😀' };

function createId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

test.each([
  [
    'profiles',
    [
      {
        displayName: 'Anna',
        weightUnit: 'lb',
        startWeightKg: 104.2,
        reminderEnabled: true,
        reminderTime: '20:00',
      },
    ],
  ],
  ['weightEntries', [{ id: createId(1), updatedAt: TIME, ...weightData }]],
  [
    'medications',
    [{ id: createId(2), name: 'Semaglutid', defaultDose: '0,25 mg', intervalDays: 7, archived: true }],
  ],
  [
    'injectionLogs',
    [{ medicationId: createId(2), injectedAt: TIME, dose: '0,25 mg', site: 'thigh_left', note: 'Abends' }],
  ],
  [
    'checkIns',
    [
      {
        date: '2027-01-08',
        mood: 4,
        energy: 2,
        symptoms: [{ code: 'nausea', severity: 'mild' }],
        note: 'Müde',
      },
    ],
  ],
  ['questions', [{ text: 'Wann?', status: 'answered', answer: 'Im März', createdAt: TIME }]],
  ['appointments', [{ scheduledAt: TIME, practiceName: 'Praxis am Park', note: 'Nüchtern' }]],
  [
    'photos',
    [
      { caption: 'Woche 1', storageMode: 'device', localUri: `${createId(6)}.jpg` },
      { storageMode: 'cloud', uploadState: 'uploaded', remoteKey: createId(8) },
    ],
  ],
  ['tombstones', [{ entity: 'question', id: createId(9), deletedAt: TIME }]],
  [
    'pendingChanges',
    [
      { rowId: createId(1), payload: weightData },
      { rowId: createId(9), payload: null },
    ],
  ],
  ['obsoletePhotoFiles', [{ fileName: `${createId(10)}.jpg` }]],
  ['syncState', [{ cursor: '2027-01-08T07:30:00.123456Z', epoch: createId(11) }]],
  ['localValues', [{ key: 'appLock.isEnabled', value: true }]],
] as const)('the migrations keep the %s of a version 1 database', async (tableName, expectedRows) => {
  const database = await openTestDatabase(Uint8Array.from(fileBytes));

  expect(await database.select().from(schema[tableName])).toMatchObject(expectedRows);
});
