import { createHttpAccountApi, type AccountApi } from './accountApi';
import { createHttpAuthApi, type AuthApi } from './authApi';
import type { Authorize } from './authorizer';
import { createWebSocketEventApi, type EventApi } from './eventApi';
import { createHttpGroupApi, type GroupApi } from './groupApi';
import { createAuthorizedRequestSender, createRequestSender } from './httpClient';
import { createHttpPhotoApi, type PhotoApi } from './photoApi';
import { createHttpSyncApi, type SyncApi } from './syncApi';

/** The APIs of one auth session. */
export interface AuthorizedApis {
  accountApi: AccountApi;
  eventApi: EventApi;
  groupApi: GroupApi;
  photoApi: PhotoApi;
  syncApi: SyncApi;
}

export interface ApiServices {
  authApi: AuthApi;
  createAuthorizedApis: (authorize: Authorize) => AuthorizedApis;
}

export function createHttpApiServices(apiUrl: string): ApiServices {
  return {
    authApi: createHttpAuthApi(createRequestSender(apiUrl)),
    createAuthorizedApis(authorize) {
      const send = createAuthorizedRequestSender(apiUrl, authorize);
      return {
        accountApi: createHttpAccountApi(send),
        eventApi: createWebSocketEventApi(apiUrl, authorize),
        groupApi: createHttpGroupApi(send),
        photoApi: createHttpPhotoApi(send),
        syncApi: createHttpSyncApi(send),
      };
    },
  };
}
