import { insertPhoto } from '@/db/repositories/photos';
import { createPhotoFileName, type StorageMode } from '@/domain/photos';
import { createExport, type ExportOptions } from '@/features/export/createExport';
import { createI18n } from '@/i18n/createI18n';
import type { AccountManager } from '@/providers/accountManager';
import type { Account } from '@/providers/openAccount';
import type { FakeFile } from '@etappe/dev/fakes/documentServices';
import { createFakeServices, type FakeServices } from '@etappe/dev/fakes/fakeServices';
import { FAKE_JPEG_BYTES } from '@etappe/dev/fakes/photoServices';
import {
  createFakeAccount,
  getOpenAccount,
  startSignedInManager,
  type FakeAccountOptions,
} from './fakeAccount';

export interface Phone {
  services: FakeServices;
  account: Account;
}

const managers: AccountManager[] = [];

afterEach(() => Promise.all(managers.splice(0).map((manager) => manager.stop())));

/** Returns a phone without screens that is signed in to a new account. It stops when the test ends. */
export async function startPhone(options?: FakeAccountOptions): Promise<Phone> {
  const services = createFakeServices();
  await createFakeAccount(services.server, options);
  const manager = await startSignedInManager(services);
  managers.push(manager);
  return { services, account: getOpenAccount(manager) };
}

export async function syncPhone({ account }: Phone) {
  account.syncEngine.requestSync();
  await account.syncEngine.waitUntilIdle();
}

export async function addPhoto(
  { account, services }: Phone,
  storageMode: StorageMode,
  bytes: Uint8Array = FAKE_JPEG_BYTES,
) {
  const id = services.random.createId();
  const photo = {
    id,
    takenAt: services.clock.now(),
    caption: 'Front',
    storageMode,
    localUri: createPhotoFileName(id),
  };
  await account.photoFiles.writeFile(photo.localUri, bytes);
  await insertPhoto(account.database, photo, services.clock.now());
  return photo;
}

export async function exportDiary(
  { account, services }: Phone,
  options: Partial<ExportOptions> = {},
): Promise<FakeFile[]> {
  const t = createI18n('en').getFixedT(null, 'export');
  const { parts } = await createExport({ account, services, t, timeZone: 'Europe/Berlin', ...options });
  for (const { fileName } of parts) await services.documents.shareFile(fileName);
  return services.documents.sharedFiles.splice(0);
}
