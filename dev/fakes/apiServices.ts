import type { ApiServices } from '@/api/apiServices';
import { createFakeAccountApi } from './server/fakeAccountApi';
import { createFakeAuthApi } from './server/fakeAuthApi';
import { createFakeEventApi } from './server/fakeEventApi';
import { createFakeGroupApi } from './server/fakeGroupApi';
import { createFakePhotoApi } from './server/fakePhotoApi';
import type { FakeServer } from './server/fakeServer';
import { createFakeSyncApi } from './server/fakeSyncApi';
import { createAuthorizedFakeSender, createFakeSender } from './server/fakeTransport';

export type FakeApiServices = ApiServices & { server: FakeServer };

/** Every call fails with `offline` while `isOnline` returns false. */
export function createFakeApiServices(
  server: FakeServer,
  isOnline: () => boolean = () => true,
): FakeApiServices {
  const sendPublic = createFakeSender(isOnline);
  return {
    server,
    authApi: createFakeAuthApi(server, sendPublic),
    createAuthorizedApis(authorize) {
      const send = createAuthorizedFakeSender(server, sendPublic, authorize);
      return {
        accountApi: createFakeAccountApi(server, send),
        eventApi: createFakeEventApi(server, sendPublic, authorize),
        groupApi: createFakeGroupApi(server, send),
        photoApi: createFakePhotoApi(server, send),
        syncApi: createFakeSyncApi(server, send),
      };
    },
  };
}
