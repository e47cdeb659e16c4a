import type { ApiServices } from '@/api/apiServices';
import type { Language } from '@/i18n/languages';
import { generateDemoDiary } from '../demo/demoDiary';
import { createAccount, type AccountOptions, type CreatedAccount } from './createAccount';
import { createGroup, postMessage, postMilestone } from './groups';

export const DEMO_MESSAGES = {
  de: ['Stark, Mira! Ich freue mich für dich.', 'Wer kommt am Sonntag mit spazieren?', 'Ich bin dabei!'],
  en: ['Well done, Mira! So happy for you.', 'Who is up for a walk on Sunday?', 'Count me in!'],
} as const;

/** Gives `owner` a group with three new accounts and a short conversation. */
export async function createDemoGroup(
  apiServices: ApiServices,
  readCode: AccountOptions['readCode'],
  owner: CreatedAccount,
  language: Language = 'en',
): Promise<void> {
  function createMember(displayName: string): Promise<CreatedAccount> {
    return createAccount(apiServices, {
      email: `${displayName.toLowerCase()}-${owner.userId.slice(0, 8)}@example.org`,
      readCode,
      createDiary(userId) {
        const { profile } = generateDemoDiary({ userId, now: new Date().toISOString(), dayCount: 1 });
        return { profile: { ...profile, displayName } };
      },
    });
  }

  const [mira, jonas, selin] = await Promise.all([
    createMember('Mira'),
    createMember('Jonas'),
    createMember('Selin'),
  ]);
  const [praise, question, reply] = DEMO_MESSAGES[language];
  await createGroup(owner, [mira, jonas, selin]);
  await postMilestone(mira, -10);
  await postMessage(jonas, praise);
  await postMessage(selin, question);
  await postMessage(owner, reply);
}
