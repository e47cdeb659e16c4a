import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';
import { getProfile } from '@/db/repositories/profile';
import { saveRecord } from '@/db/writeRecords';
import { useRequiredContext } from '@/design/useRequiredContext';
import type { Profile, ProfileData } from '@/domain/entities';
import { useLocalMutation, useLocalQuery } from './localQueries';

export const ProfileContext = createContext<Profile | null>(null);

export function useProfileQuery(): UseQueryResult<Profile> {
  return useLocalQuery({ entities: ['profile'], key: ['profile'], read: getProfile });
}

/** Available on every screen after onboarding, whose layout loads the profile first. */
export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

export function useUpdateProfile(): UseMutationResult<void, Error, Partial<ProfileData>> {
  return useLocalMutation({
    entities: ['profile'],
    write: ({ database, now }, changes: Partial<ProfileData>) =>
      database.transaction(async (transaction) => {
        const profile = await getProfile(transaction);
        await saveRecord(transaction, 'profile', { ...profile, ...changes }, now);
      }),
  });
}
