import { hasErrorCode } from '@/api/apiError';
import { createHttpApiServices, type ApiServices } from '@/api/apiServices';
import { createAccount } from '../accounts/createAccount';
import { createDemoGroup } from '../accounts/demoGroup';
import { DEMO_LOGIN } from '../accounts/demoLogin';
import { createCodeReader } from '../accounts/devServerMail';
import { generateDemoDiary } from '../demo/demoDiary';
import { generateDemoPhotos } from '../demo/demoPhotos';

async function hasDemoAccount({ authApi, createAuthorizedApis }: ApiServices): Promise<boolean> {
  try {
    const { tokens } = await authApi.signIn({ ...DEMO_LOGIN, language: 'en', deviceName: 'Demo loader' });
    await createAuthorizedApis((send) => send(tokens.accessToken)).accountApi.signOut();
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'invalid_credentials')) return false;
    throw error;
  }
}

async function loadDemoDiary(apiUrl: string): Promise<void> {
  const apiServices = createHttpApiServices(apiUrl);
  if (!(await hasDemoAccount(apiServices))) {
    const readCode = createCodeReader(apiUrl);
    const account = await createAccount(apiServices, {
      ...DEMO_LOGIN,
      readCode,
      createDiary(userId) {
        const diary = generateDemoDiary({ userId, now: new Date().toISOString() });
        return { ...diary, photos: generateDemoPhotos(diary) };
      },
    });
    await createDemoGroup(apiServices, readCode, account);
  }
  console.log(`\nDemo login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}\n`);
}

// A demo account whose password was changed must not stop the dev servers.
loadDemoDiary(process.argv[2] ?? '').catch((error: unknown) =>
  console.error('The demo diary was not loaded:', error),
);
