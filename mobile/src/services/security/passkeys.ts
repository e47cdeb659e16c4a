import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError as NativeError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import { PasskeyError } from './passkeyError';

/** Options and results are WebAuthn's JSON forms, which only the server reads. Rejects with `PasskeyError`. */
export interface Passkeys {
  isSupported: boolean;
  createCredential: (options: unknown) => Promise<unknown>;
  getAssertion: (options: unknown) => Promise<unknown>;
}

const REASONS_BY_NATIVE_ERROR: Record<string, PasskeyError['reason']> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'noCredential',
  CredentialAlreadyExists: 'alreadyRegistered',
};

function throwPasskeyError(nativeError: unknown): never {
  throw new PasskeyError(REASONS_BY_NATIVE_ERROR[(nativeError as NativeError).error] ?? 'failed');
}

export const devicePasskeys: Passkeys = {
  isSupported: Passkey.isSupported(),
  createCredential: (options) => Passkey.create(options as PasskeyCreateRequest).catch(throwPasskeyError),
  getAssertion: (options) => Passkey.get(options as PasskeyGetRequest).catch(throwPasskeyError),
};
