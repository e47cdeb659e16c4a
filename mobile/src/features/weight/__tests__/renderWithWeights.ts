import { weightEntries } from '@/db/schema';
import type { Profile, WeightEntry } from '@/domain/entities';
import { createTestProfile } from '@/testing/fakeAccount';
import { renderApp } from '@/testing/renderApp';

export async function renderWithWeights(
  initialUrl: string,
  entries: WeightEntry[] = [],
  profile: Partial<Profile> = {},
) {
  const result = await renderApp({
    initialUrl,
    createDiary: (userId) => ({ weightEntries: entries, profile: createTestProfile(userId, profile) }),
  });
  return { ...result, listWeights: () => result.database.select().from(weightEntries) };
}
