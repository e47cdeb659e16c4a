import { randomUUID } from 'node:crypto';
import type { ApiServices } from '@/api/apiServices';
import { createHttpApiServices } from '@/api/apiServices';
import { systemClock } from '@/services/platform/clock';
import type { AccountOptions, CreatedAccount } from '@etappe/dev/accounts/createAccount';
import { createAccount } from '@etappe/dev/accounts/createAccount';
import { createCodeReader } from '@etappe/dev/accounts/devServerMail';
import { createFakeApiServices } from '@etappe/dev/fakes/apiServices';
import { createFakeServer } from '@etappe/dev/fakes/server/fakeServer';
import { readLatestCode } from '@etappe/dev/fakes/server/verifications';

export interface TestBackend extends ApiServices {
  readCode: AccountOptions['readCode'];
}

/** Returns the dev server at TEST_API_URL, or else a new in-memory server. */
export function createTestBackend(): TestBackend {
  const apiUrl = process.env.TEST_API_URL;
  if (apiUrl) return { ...createHttpApiServices(apiUrl), readCode: createCodeReader(apiUrl) };
  const server = createFakeServer(systemClock);
  return { ...createFakeApiServices(server), readCode: (email) => readLatestCode(server, email) };
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.org`;
}

/** Creates an account that has consented and holds the rows of `createDiary`. */
export function createBackendAccount(
  backend: TestBackend,
  createDiary: AccountOptions['createDiary'] = () => ({}),
): Promise<CreatedAccount> {
  return createAccount(backend, { email: createUniqueEmail(), readCode: backend.readCode, createDiary });
}
