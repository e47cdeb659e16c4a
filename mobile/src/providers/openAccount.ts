import type { QueryClient } from '@tanstack/react-query';
import type { AuthorizedApis } from '@/api/apiServices';
import type { Authorize } from '@/api/authorizer';
import { openAccountDatabase } from '@/db/accountDatabase';
import type { Database } from '@/db/database';
import type { PhotoFiles } from '@/services/photos/photoFiles';
import { createPhotoFileLoader, type LoadPhotoFile } from '@/sync/photoDownloads';
import { detectOrphanedFiles } from '@/sync/photoFileMaintenance';
import type { SyncContext } from '@/sync/syncContext';
import { createSyncEngine, type SyncEngine } from '@/sync/syncEngine';
import type { KnownAccount } from './accountStorage';
import { createQueryClient, invalidateLocalQueries } from './queryClient';
import type { Services } from './services';

/** Everything that belongs to the signed-in account. Nothing of it is shared with the next one. */
export interface Account extends KnownAccount {
  apis: AuthorizedApis;
  database: Database;
  loadPhotoFile: LoadPhotoFile;
  photoFiles: PhotoFiles;
  queryClient: QueryClient;
  syncEngine: SyncEngine;
  close: () => Promise<void>;
}

/** Makes no request, so the app starts equally fast offline. */
export async function openAccount(
  services: Services,
  { userId, email }: KnownAccount,
  authorize: Authorize,
): Promise<Account> {
  const { appLifecycle, clock, network, random } = services;
  const database = await openAccountDatabase(services, userId);
  const apis = services.createAuthorizedApis(authorize);
  const photoFiles = services.getPhotoFiles(userId);
  const queryClient = createQueryClient();
  const syncContext: SyncContext = {
    apis,
    clock,
    database,
    photoFiles,
    random,
    onChange: (entities) => void invalidateLocalQueries(queryClient, [...entities, 'sync_queue']),
  };
  try {
    await detectOrphanedFiles(syncContext);
  } catch (error) {
    await database.close();
    throw error;
  }

  const syncEngine = createSyncEngine(syncContext);
  const removeForegroundListener = appLifecycle.addListener('foreground', syncEngine.requestSync);
  const removeReconnectListener = network.addReconnectListener(syncEngine.requestSync);

  return {
    userId,
    email,
    apis,
    database,
    loadPhotoFile: createPhotoFileLoader(syncContext),
    photoFiles,
    queryClient,
    syncEngine,
    async close() {
      removeForegroundListener();
      removeReconnectListener();
      syncEngine.stop();
      await database.close();
    },
  };
}
