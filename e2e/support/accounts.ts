import { randomUUID } from 'node:crypto';
import { createHttpApiServices } from '@/api/apiServices';
import { createAccount } from '@etappe/dev/accounts/createAccount';
import { createCodeReader } from '@etappe/dev/accounts/devServerMail';
import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import { API_URL } from './environment';

type DiaryFactory = NonNullable<Parameters<typeof createAccount>[1]['createDiary']>;
type DemoOptions = Partial<Parameters<typeof generateDemoDiary>[0]>;

export const apiServices = createHttpApiServices(API_URL);
export const readCode = createCodeReader(API_URL);

export function createEmailAddress() {
  return `${randomUUID().slice(0, 13)}@example.org`;
}

/** Creates an onboarded account through the API: a profile without a start weight, plus the given rows. */
export async function createTestAccount(createDiary?: DiaryFactory) {
  const email = createEmailAddress();
  const account = await createAccount(apiServices, {
    email,
    readCode,
    createDiary(userId) {
      const { profile } = generateDemoDiary({ userId, now: new Date().toISOString(), dayCount: 1 });
      return {
        profile: { ...profile, startWeightKg: null, reminderTime: '09:00' },
        ...createDiary?.(userId),
      };
    },
  });
  return { ...account, email };
}

export function createDemoAccount(options: DemoOptions = {}) {
  return createTestAccount((userId) =>
    generateDemoDiary({ userId, now: new Date().toISOString(), ...options }),
  );
}
