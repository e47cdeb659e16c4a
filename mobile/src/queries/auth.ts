import type { UseMutationResult } from '@tanstack/react-query';
import { useMutation } from '@tanstack/react-query';
import type { ApiTypes } from '@/api/apiTypes';
import type { SignInResult } from '@/api/authApi';
import { useAccountManager } from '@/providers/account';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import { createAssertion, createAttestation } from './passkeyCeremonies';

type Verification = ApiTypes['Verification'];
type CodeSubmission = ApiTypes['CodeSubmission'];

/** Opens the account that `request` signs in to. The route guards then leave the public screens. */
function useSignInMutation<Input = void>(
  request: (input: Input) => Promise<SignInResult>,
): UseMutationResult<void, Error, Input> {
  const accountManager = useAccountManager();
  return useMutation({ mutationFn: async (input) => accountManager.completeSignIn(await request(input)) });
}

export function useSignIn(): UseMutationResult<void, Error, { email: string; password: string }> {
  const { authApi, deviceName } = useServices();
  const { language } = useLocale();
  return useSignInMutation(({ email, password }) =>
    authApi.signIn({ email, password, language, deviceName }),
  );
}

export function useSignInWithPasskey(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const { language } = useLocale();
  return useSignInMutation(async () => {
    const passkey = await createAssertion(services);
    return services.authApi.signInWithPasskey({ passkey, language, deviceName: services.deviceName });
  });
}

/** `password` is null for a sign-up with a passkey. */
export function useStartSignUp(): UseMutationResult<
  Verification,
  Error,
  { email: string; password: string | null }
> {
  const { authApi, deviceName } = useServices();
  const { language } = useLocale();
  return useMutation({
    mutationFn: ({ email, password }) => authApi.startSignUp({ email, password, language, deviceName }),
  });
}

export function useConfirmSignUp(): UseMutationResult<
  void,
  Error,
  CodeSubmission & { password: string | null }
> {
  const services = useServices();
  return useSignInMutation(async ({ verificationId, code, password }) => {
    const ceremony =
      password === null ? await services.authApi.startSignUpPasskey({ verificationId, code }) : null;
    const passkey = ceremony && (await createAttestation(services, ceremony));
    return services.authApi.confirmSignUp({ verificationId, code, passkey });
  });
}

export function useStartPasswordReset(): UseMutationResult<Verification, Error, { email: string }> {
  const { authApi } = useServices();
  const { language } = useLocale();
  return useMutation({ mutationFn: ({ email }) => authApi.startPasswordReset({ email, language }) });
}

export function useConfirmPasswordReset(): UseMutationResult<
  void,
  Error,
  CodeSubmission & { newPassword: string }
> {
  const { authApi, deviceName } = useServices();
  return useSignInMutation(({ verificationId, code, newPassword }) =>
    authApi.confirmPasswordReset({ verificationId, code, newPassword, deviceName }),
  );
}

export function useSignOut(): UseMutationResult<void, Error, { shouldRemoveDiary: boolean }> {
  const accountManager = useAccountManager();
  return useMutation({ mutationFn: (options) => accountManager.signOut(options) });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useAccountManager().deleteAccount });
}

export function useReopenAccount(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useAccountManager().start });
}
