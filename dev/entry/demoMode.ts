import { selectLanguage } from '@/i18n/languages';
import { createAccountManager } from '@/providers/accountManager';
import type { Services } from '@/providers/services';
import { createAccount } from '../accounts/createAccount';
import { createDemoGroup } from '../accounts/demoGroup';
import { DEMO_LOGIN } from '../accounts/demoLogin';
import { generateDemoDiary } from '../demo/demoDiary';
import { generateDemoPhotos } from '../demo/demoPhotos';
import { createFakeApiServices } from '../fakes/apiServices';
import { createFakeServer } from '../fakes/server/fakeServer';
import { readLatestCode } from '../fakes/server/verifications';
import { showCodeNotice } from './DevNotice';

/** The fake server is empty after every launch. A fixed ID lets the phone find its database again. */
const DEMO_USER_ID = '00000000-0000-4000-8000-000000000001';

/** The photos are drawn at every launch, which is slow on a phone. */
const DEMO_PHOTO_COUNT = 4;

/** Replaces the APIs by the in-memory server and signs in to the demo diary. */
export function startDemo(baseServices: Services): { services: Services; signIn: Promise<void> } {
  const { clock, localization, random } = baseServices;
  const server = createFakeServer(clock);
  server.createUserId = (email) => (email === DEMO_LOGIN.email ? DEMO_USER_ID : random.createId());
  const services = { ...baseServices, ...createFakeApiServices(server) };

  async function signIn(): Promise<void> {
    const { timeZone, languageCodes } = localization.getDeviceLocale();
    const language = selectLanguage(languageCodes);
    const readCode = (email: string): string => readLatestCode(server, email);
    const account = await createAccount(services, {
      ...DEMO_LOGIN,
      readCode,
      createDiary(userId) {
        const diary = generateDemoDiary({
          userId,
          now: clock.now(),
          timeZone,
          language,
        });
        return { ...diary, photos: generateDemoPhotos(diary, DEMO_PHOTO_COUNT) };
      },
    });
    await createDemoGroup(services, readCode, account, language);
    const { apis, password, ...signInResult } = account;
    server.mailListeners.add(({ to, code }) => showCodeNotice(to, code));
    const accountManager = createAccountManager(services);
    await accountManager.completeSignIn(signInResult);
    await accountManager.stop();
  }

  return { services, signIn: signIn() };
}
