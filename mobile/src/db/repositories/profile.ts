import type { Profile } from '@/domain/entities';
import type { Database } from '../database';
import { profiles } from '../schema';

export async function getProfile(database: Database): Promise<Profile> {
  const profile = await database.select().from(profiles).get();
  if (!profile) throw new Error('profiles has no row, although onboarding is complete');
  return profile;
}
