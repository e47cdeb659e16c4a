import { createCheckInId } from '../checkInId';
import type { Timestamp } from '../dates';
import type { Medication, Profile } from '../entities';
import type { DiaryRecords } from '../exportFormat';
import { findMedicationByName } from './importPlan';

export interface RestoreTarget {
  profile: Profile;
  medications: Medication[];
}

/** Another account keeps its own profile, and gains only a start weight that it lacks. */
function adaptProfiles(profiles: Profile[], { profile }: RestoreTarget, now: Timestamp): Profile[] {
  return profiles.slice(0, 1).flatMap((exported) => {
    if (exported.id === profile.id) return exported;
    const { startWeightKg } = exported;
    return profile.startWeightKg === null && startWeightKg !== null
      ? { ...profile, startWeightKg, updatedAt: now }
      : [];
  });
}

/** Maps an exported medication to the one of the same name that the target created itself, as in onboarding. */
function mapMedicationIds(exportedMedications: Medication[], target: RestoreTarget): Map<string, string> {
  const hasId = (list: Medication[], id: string): boolean => list.some((medication) => medication.id === id);
  const ownMedications = target.medications.filter(({ id }) => !hasId(exportedMedications, id));
  return new Map(
    exportedMedications.flatMap(({ id, name }) => {
      const match = hasId(target.medications, id) ? undefined : findMedicationByName(ownMedications, name);
      return match ? [[id, match.id]] : [];
    }),
  );
}

/** Rewrites the records of an export, which may be another account's, for the account of `target`. */
export function adaptRecords(records: DiaryRecords, target: RestoreTarget, now: Timestamp): DiaryRecords {
  const medicationIds = mapMedicationIds(records.medication, target);
  return {
    ...records,
    profile: adaptProfiles(records.profile, target, now),
    medication: records.medication.filter(({ id }) => !medicationIds.has(id)),
    injection_log: records.injection_log.map((injection) => ({
      ...injection,
      medicationId: medicationIds.get(injection.medicationId) ?? injection.medicationId,
    })),
    check_in: records.check_in.map((checkIn) => ({
      ...checkIn,
      id: createCheckInId(target.profile.id, checkIn.date),
    })),
  };
}
