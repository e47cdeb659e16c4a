import { generateDemoDiary } from '@etappe/dev/demo/demoDiary';
import { createTestAccount } from './accounts';
import type { Phone, Translate } from './phone';

export const NINE_NAMES = [
  'Mira',
  'Jonas',
  'Selin',
  'Tarek',
  'Ute',
  'Paul',
  'Lea',
  'Kim',
  'Maximiliane von Hohenzollern-Sigmaringen',
];

export function createNamedAccount(displayName: string) {
  return createTestAccount((userId) => {
    const { profile } = generateDemoDiary({ userId, now: new Date().toISOString(), dayCount: 1 });
    return { profile: { ...profile, displayName } };
  });
}

/** Starts on the Group tab of a user without a group. */
export async function submitInviteCode(phone: Phone, t: Translate, inviteCode: string) {
  await phone.press(t('group:join.title'));
  await phone.fill(t('group:join.codeLabel'), inviteCode);
  await phone.page.getByRole('checkbox', { name: t('group:rules.accept') }).click();
  await phone.press(t('group:join.submit'));
}
