import type { ApiTypes } from '@/api/apiTypes';
import type { Services } from '@/providers/services';

/** Has the phone create a passkey for `ceremony`. */
export async function createAttestation(
  { passkeys }: Services,
  { ceremonyId, options }: ApiTypes['PasskeyCeremony'],
): Promise<ApiTypes['PasskeyAttestation']> {
  return { ceremonyId, credential: await passkeys.createCredential(options) };
}

/** Has the phone sign a new challenge with a passkey of the user's choice. */
export async function createAssertion({
  authApi,
  passkeys,
}: Services): Promise<ApiTypes['PasskeyAssertion']> {
  const { ceremonyId, options } = await authApi.startPasskeyAuthentication();
  return { ceremonyId, credential: await passkeys.getAssertion(options) };
}
