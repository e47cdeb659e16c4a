import { createFakeAccount, getOpenAccount, startSignedInManager } from '@/testing/fakeAccount';
import { createFakeClock } from '@etappe/dev/fakes/clock';
import { createFakeServices } from '@etappe/dev/fakes/fakeServices';
import type { FakeServer } from '@etappe/dev/fakes/server/fakeServer';
import { createFakeServer } from '@etappe/dev/fakes/server/fakeServer';

export type SyncedPhone = Awaited<ReturnType<typeof addPhone>>;

/** Signs a phone with a clock of its own in to the test account of `server`. */
export async function addPhone(server: FakeServer) {
  const services = createFakeServices(createFakeClock(server.clock.now()), server);
  const account = getOpenAccount(await startSignedInManager(services));
  return {
    ...services,
    ...account,
    /** Runs one sync and returns its error code. */
    async sync() {
      account.syncEngine.requestSync();
      await account.syncEngine.waitUntilIdle();
      return account.syncEngine.status.getValue().errorCode;
    },
  };
}

export async function createPhones() {
  const server = createFakeServer(createFakeClock());
  await createFakeAccount(server);
  return { server, first: await addPhone(server), second: await addPhone(server) };
}

export async function syncInOrder(...phones: SyncedPhone[]) {
  for (const phone of phones) await phone.sync();
}
