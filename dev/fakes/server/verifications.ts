import { ApiError } from '@/api/apiError';
import type { ApiTypes } from '@/api/apiTypes';
import { CODE_LENGTH } from '@/domain/credentials';
import { MINUTE_MS } from '@/domain/dates';
import { fakeRandom } from '../random';
import { calculateAgeMs, type FakeMail, type FakeServer, type PendingAction } from './fakeServer';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_FAILED_ATTEMPTS = 5;

export function sendMail(server: FakeServer, mail: FakeMail): void {
  server.sentMails.push(mail);
  server.mailListeners.forEach((listener) => listener(mail));
}

export function readLatestCode(server: FakeServer, email: string): string {
  const code = server.sentMails.findLast((mail) => mail.to === email && mail.code !== null)?.code;
  if (!code) throw new Error(`no code was sent to ${email}`);
  return code;
}

/** Unless `isPossible`, the mail has no code. The response is the same, so it reveals no account. */
export function startVerification(
  server: FakeServer,
  to: string,
  action: PendingAction,
  isPossible: boolean,
): ApiTypes['Verification'] {
  const verificationId = fakeRandom.createId();
  const code = isPossible ? Math.random().toFixed(CODE_LENGTH).slice(-CODE_LENGTH) : null;
  server.verifications.set(verificationId, {
    to,
    code,
    action,
    failedAttemptCount: 0,
    createdAt: server.clock.now(),
  });
  sendMail(server, { to, code });
  return { verificationId };
}

/** Returns the confirmed action and address. The caller deletes the verification once it has succeeded. */
export function verifyCode<Purpose extends PendingAction['purpose']>(
  server: FakeServer,
  { verificationId, code }: ApiTypes['CodeSubmission'],
  purpose: Purpose,
): Extract<PendingAction, { purpose: Purpose }> & { email: string } {
  const verification = server.verifications.get(verificationId);
  if (
    verification?.action.purpose !== purpose ||
    verification.failedAttemptCount >= MAX_FAILED_ATTEMPTS ||
    calculateAgeMs(server, verification.createdAt) > CODE_LIFETIME_MS
  ) {
    throw new ApiError('code_expired');
  }
  if (verification.code !== code) {
    verification.failedAttemptCount += 1;
    throw new ApiError('invalid_code');
  }
  return { ...(verification.action as Extract<PendingAction, { purpose: Purpose }>), email: verification.to };
}
