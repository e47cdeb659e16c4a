import { processInBatches, scaleProgress, type ProgressListener } from '@/domain/batches';
import type { Timestamp } from '@/domain/dates';
import type { InjectionLogData } from '@/domain/entities';
import type { EntityData } from '@/domain/entityNames';
import type { CsvContent, ImportedInjection } from '@/domain/import/csvTypes';
import { findMedicationByName, planImport, type ImportPlan } from '@/domain/import/importPlan';
import type { Database } from '../database';
import { getIds } from '../recordVersions';
import { deleteRecords, saveRecords } from '../writeRecords';
import { listInjectedDoses } from './injectionLogs';
import { listMedications } from './medications';
import { listWeightMeasurements } from './weightEntries';

export const IMPORTED_ENTITIES = ['weight_entry', 'injection_log', 'medication'] as const;
export type ImportedIds = Record<(typeof IMPORTED_ENTITIES)[number], string[]>;

export interface ImportRequest {
  content: CsvContent;
  /** The new medications that the user still takes. */
  currentMedicationNames: string[];
  timeZone: string;
  onProgress?: ProgressListener;
}

export async function readImportPlan(
  database: Database,
  content: CsvContent,
  timeZone: string,
): Promise<ImportPlan> {
  const existing = {
    medications: await listMedications(database),
    weights: await listWeightMeasurements(database, null),
    injections: await listInjectedDoses(database, null),
  };
  return planImport(content, existing, timeZone);
}

/** Saves the entries that the diary lacks in one transaction, and returns their IDs for `undoImport`. */
export function saveImport(
  database: Database,
  request: ImportRequest,
  createId: () => string,
  now: Timestamp,
): Promise<ImportedIds> {
  const { content, currentMedicationNames, timeZone, onProgress } = request;
  return database.transaction(async (transaction) => {
    const ids: ImportedIds = { weight_entry: [], injection_log: [], medication: [] };

    async function addRecords<Entity extends keyof ImportedIds>(
      entity: Entity,
      rows: EntityData<Entity>[],
    ): Promise<void> {
      const records = rows.map((row) => ({ ...row, id: createId() }));
      await saveRecords<Entity>(transaction, entity, records, now);
      ids[entity].push(...getIds(records));
    }

    const { weights, injections, newMedications } = await readImportPlan(transaction, content, timeZone);
    await addRecords(
      'medication',
      newMedications.map((medication) => ({
        ...medication,
        archived: !currentMedicationNames.includes(medication.name),
      })),
    );
    const medications = await listMedications(transaction);
    const linkMedication = (injection: ImportedInjection): InjectionLogData => ({
      ...injection,
      medicationId: findMedicationByName(medications, injection.medicationName)?.id ?? '',
    });

    const weightShare = weights.length / (weights.length + injections.length);
    await processInBatches(
      weights,
      (batch) => addRecords('weight_entry', batch),
      scaleProgress(onProgress, 0, weightShare),
    );
    await processInBatches(
      injections,
      (batch) => addRecords('injection_log', batch.map(linkMedication)),
      scaleProgress(onProgress, weightShare, 1),
    );
    return ids;
  });
}

export function undoImport(database: Database, ids: ImportedIds, now: Timestamp): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const entity of IMPORTED_ENTITIES) {
      await processInBatches(ids[entity], (batch) => deleteRecords(transaction, entity, batch, now));
    }
  });
}
