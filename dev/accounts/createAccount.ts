import type { ApiServices, AuthorizedApis } from '@/api/apiServices';
import type { SignInResult } from '@/api/authApi';
import { createAuthorizer } from '@/api/authorizer';
import { MAX_PUSH_CHANGE_COUNT, type SyncRecord } from '@/api/syncApi';
import type { PhotoData, Stored } from '@/domain/entities';
import { ENTITY_NAMES, type EntityName } from '@/domain/entityNames';
import { toSyncRecord } from '@/sync/syncRecords';
import type { DemoDiary } from '../demo/demoDiary';

export const TEST_PASSWORD = 'correct horse battery';

/** Without a profile, the account still needs onboarding. Photos become cloud photos. */
export interface DiaryRows extends Partial<DemoDiary> {
  photos?: (Stored<PhotoData> & { bytes: Uint8Array })[];
}

export interface AccountOptions {
  email: string;
  password?: string;
  /** Returns the code of the mail that was just sent to `email`. */
  readCode: (email: string) => string | Promise<string>;
  /** Omit it for an account that has neither consented nor completed the onboarding. */
  createDiary?: (userId: string) => DiaryRows;
}

export interface CreatedAccount extends SignInResult {
  password: string;
  apis: AuthorizedApis;
}

function toSyncRecords(diary: DiaryRows): SyncRecord[] {
  const rowsByEntity: Record<EntityName, Stored<object>[] | undefined> = {
    profile: diary.profile && [diary.profile],
    medication: diary.medications,
    weight_entry: diary.weightEntries,
    injection_log: diary.injectionLogs,
    check_in: diary.checkIns,
    question: diary.questions,
    appointment: diary.appointments,
    photo: diary.photos?.map(({ bytes, ...row }) => row),
  };
  return ENTITY_NAMES.flatMap((entity) =>
    (rowsByEntity[entity] ?? []).map(({ id, updatedAt, ...data }) =>
      toSyncRecord(entity, { id, updatedAt, data }),
    ),
  );
}

/** Sends `diary` to the server, as another phone of the account would. */
export async function pushDiary({ photoApi, syncApi }: AuthorizedApis, diary: DiaryRows): Promise<void> {
  const records = toSyncRecords(diary);
  for (let offset = 0; offset < records.length; offset += MAX_PUSH_CHANGE_COUNT) {
    const { results } = await syncApi.pushChanges(records.slice(offset, offset + MAX_PUSH_CHANGE_COUNT));
    const failure = results.find(({ status }) => status !== 'applied');
    if (failure) throw new Error(`a diary row was not applied: ${JSON.stringify(failure)}`);
  }
  for (const { id, bytes } of diary.photos ?? []) {
    const { key } = await photoApi.createUploadTarget({ photoId: id, sizeBytes: bytes.length });
    await photoApi.uploadPhoto(key, bytes);
  }
}

/** Signs up through the public API, so it works with the real and with the fake server. */
export async function createAccount(
  { authApi, createAuthorizedApis }: ApiServices,
  { email, password = TEST_PASSWORD, readCode, createDiary }: AccountOptions,
): Promise<CreatedAccount> {
  const { verificationId } = await authApi.startSignUp({
    email,
    password,
    language: 'en',
    deviceName: 'Pixel 10',
  });
  const result = await authApi.confirmSignUp({ verificationId, code: await readCode(email), passkey: null });
  const apis = createAuthorizedApis(createAuthorizer(authApi, result.tokens));

  const diary = createDiary?.(result.userId);
  if (diary) {
    await apis.accountApi.recordConsent({ version: 'dev' });
    await pushDiary(apis, diary);
  }
  return { ...result, isOnboarded: diary?.profile !== undefined, password, apis };
}
