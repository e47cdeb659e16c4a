import type { UseMutationResult } from '@tanstack/react-query';
import { saveRecord } from '@/db/writeRecords';
import { toTimestamp } from '@/domain/dates';
import type { MedicationData, ProfileData } from '@/domain/entities';
import { useAccountManager } from '@/providers/account';
import { saveConsent } from '@/sync/consent';
import { useLocalMutation } from './localQueries';

export interface OnboardingResult {
  /** Identifies the consent text that the user accepted, such as `2027-01`. */
  consentVersion: string;
  profile: ProfileData;
  medication: MedicationData | null;
}

/** Loses every conflict, so a second onboarding on another phone never replaces an existing profile. */
const INITIAL_PROFILE_UPDATE_TIME = toTimestamp(0);

/** Works offline: sync sends the consent before the first diary record. */
export function useCompleteOnboarding(): UseMutationResult<void, Error, OnboardingResult> {
  const accountManager = useAccountManager();
  return useLocalMutation({
    entities: ['profile', 'medication'],
    async write(
      { database, userId, now, createId },
      { consentVersion, profile, medication }: OnboardingResult,
    ) {
      await database.transaction(async (transaction) => {
        await saveConsent(transaction, consentVersion);
        await saveRecord(transaction, 'profile', { ...profile, id: userId }, INITIAL_PROFILE_UPDATE_TIME);
        if (medication) await saveRecord(transaction, 'medication', { ...medication, id: createId() }, now);
      });
      await accountManager.refreshStage();
    },
  });
}
