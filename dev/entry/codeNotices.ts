import type { Services } from '@/providers/services';
import { createCodeReader } from '../accounts/devServerMail';
import { showCodeNotice } from './DevNotice';

/** The server sends mail from a job. Reading earlier could return the address's previous code. */
const MAIL_JOB_DELAY_MS = 1000;

/** Returns `services` with every call that mails a code also showing that code on screen. */
export function addCodeNotices(services: Services): Services {
  const { authApi, buildConfig, createAuthorizedApis } = services;
  const readCode = createCodeReader(buildConfig.apiUrl);

  async function showCode(email: string): Promise<void> {
    showCodeNotice(email, await readCode(email).catch(() => null));
  }

  function wrapCall<Body extends { email: string }, Result>(
    call: (body: Body) => Promise<Result>,
  ): typeof call {
    return async (body) => {
      const result = await call(body);
      setTimeout(() => void showCode(body.email), MAIL_JOB_DELAY_MS);
      return result;
    };
  }

  return {
    ...services,
    authApi: {
      ...authApi,
      startSignUp: wrapCall(authApi.startSignUp),
      startPasswordReset: wrapCall(authApi.startPasswordReset),
    },
    createAuthorizedApis(authorize) {
      const apis = createAuthorizedApis(authorize);
      return {
        ...apis,
        accountApi: { ...apis.accountApi, startEmailChange: wrapCall(apis.accountApi.startEmailChange) },
      };
    },
  };
}
