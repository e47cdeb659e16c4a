import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { AccountApi } from '@/api/accountApi';
import type { ApiTypes } from '@/api/apiTypes';
import type { ReauthenticationChoice } from '@/domain/credentials';
import { useAccount, useAccountManager } from '@/providers/account';
import type { Services } from '@/providers/services';
import { useServices } from '@/providers/services';
import { createAssertion, createAttestation } from './passkeyCeremonies';

export interface Credentials {
  hasPassword: boolean;
  passkeys: ApiTypes['PasskeySummary'][];
  authSessions: ApiTypes['AuthSession'][];
}

interface Reauthenticated {
  reauthentication: ReauthenticationChoice;
}

const CREDENTIALS_QUERY_KEY = ['credentials'];

export function useCredentials(): UseQueryResult<Credentials> {
  const { accountApi } = useAccount().apis;
  return useQuery({
    queryKey: CREDENTIALS_QUERY_KEY,
    async queryFn() {
      const [{ hasPassword }, passkeys, authSessions] = await Promise.all([
        accountApi.getAccount(),
        accountApi.listPasskeys(),
        accountApi.listAuthSessions(),
      ]);
      return { hasPassword, passkeys, authSessions };
    },
  });
}

function useCredentialMutation<Input, Result = void>(
  request: (accountApi: AccountApi, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { apis, queryClient } = useAccount();
  return useMutation({
    mutationFn: (input) => request(apis.accountApi, input),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: CREDENTIALS_QUERY_KEY }),
  });
}

async function reauthenticate(
  services: Services,
  choice: ReauthenticationChoice,
): Promise<ApiTypes['Reauthentication']> {
  return choice.method === 'password'
    ? choice
    : { method: 'passkey', passkey: await createAssertion(services) };
}

export function useChangePassword(): UseMutationResult<
  void,
  Error,
  Reauthenticated & { newPassword: string }
> {
  const services = useServices();
  return useCredentialMutation(async (accountApi, input) => {
    const reauthentication = await reauthenticate(services, input.reauthentication);
    await accountApi.changePassword({ reauthentication, newPassword: input.newPassword });
  });
}

export function useStartEmailChange(): UseMutationResult<
  ApiTypes['Verification'],
  Error,
  Reauthenticated & { email: string }
> {
  const services = useServices();
  return useCredentialMutation(async (accountApi, input) => {
    const reauthentication = await reauthenticate(services, input.reauthentication);
    return accountApi.startEmailChange({ reauthentication, email: input.email });
  });
}

export function useConfirmEmailChange(): UseMutationResult<
  void,
  Error,
  ApiTypes['CodeSubmission'] & { email: string }
> {
  const accountManager = useAccountManager();
  return useCredentialMutation(async (accountApi, { verificationId, code, email }) => {
    await accountApi.confirmEmailChange({ verificationId, code });
    await accountManager.updateEmail(email);
  });
}

export function useAddPasskey(): UseMutationResult<void, Error, Reauthenticated> {
  const services = useServices();
  return useCredentialMutation(async (accountApi, input) => {
    const reauthentication = await reauthenticate(services, input.reauthentication);
    const ceremony = await accountApi.startPasskeyRegistration({ reauthentication });
    const passkey = await createAttestation(services, ceremony);
    await accountApi.addPasskey({ passkey, deviceName: services.deviceName });
  });
}

export function useRemovePasskey(passkeyId: string): UseMutationResult<void, Error, Reauthenticated> {
  const services = useServices();
  return useCredentialMutation(async (accountApi, input) => {
    const reauthentication = await reauthenticate(services, input.reauthentication);
    await accountApi.removePasskey(passkeyId, { reauthentication });
  });
}

export function useRevokeAuthSession(): UseMutationResult<void, Error, string> {
  return useCredentialMutation((accountApi, id) => accountApi.revokeAuthSession(id));
}
