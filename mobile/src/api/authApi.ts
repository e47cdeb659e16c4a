import type { ApiTypes } from './apiTypes';
import type { SendRequest } from './httpClient';

export type SignInResult = ApiTypes['SignInResult'];

/** The calls that need no access token. */
export interface AuthApi {
  startSignUp: (body: ApiTypes['SignUpRequest']) => Promise<ApiTypes['Verification']>;
  startSignUpPasskey: (body: ApiTypes['CodeSubmission']) => Promise<ApiTypes['PasskeyCeremony']>;
  confirmSignUp: (body: ApiTypes['SignUpConfirmation']) => Promise<SignInResult>;
  signIn: (body: ApiTypes['SignInRequest']) => Promise<SignInResult>;
  startPasskeyAuthentication: () => Promise<ApiTypes['PasskeyCeremony']>;
  signInWithPasskey: (body: ApiTypes['PasskeySignInRequest']) => Promise<SignInResult>;
  startPasswordReset: (body: ApiTypes['PasswordResetRequest']) => Promise<ApiTypes['Verification']>;
  confirmPasswordReset: (body: ApiTypes['PasswordResetConfirmation']) => Promise<SignInResult>;
  refreshTokens: (body: ApiTypes['RefreshRequest']) => Promise<ApiTypes['Tokens']>;
}

export function createHttpAuthApi(send: SendRequest): AuthApi {
  return {
    startSignUp: (body) => send((client) => client.POST('/auth/sign-up', { body })),
    startSignUpPasskey: (body) => send((client) => client.POST('/auth/sign-up/passkey-options', { body })),
    confirmSignUp: (body) => send((client) => client.POST('/auth/sign-up/confirm', { body })),
    signIn: (body) => send((client) => client.POST('/auth/sign-in', { body })),
    startPasskeyAuthentication: () => send((client) => client.POST('/auth/passkey-options')),
    signInWithPasskey: (body) => send((client) => client.POST('/auth/sign-in/passkey', { body })),
    startPasswordReset: (body) => send((client) => client.POST('/auth/password-reset', { body })),
    confirmPasswordReset: (body) => send((client) => client.POST('/auth/password-reset/confirm', { body })),
    refreshTokens: (body) => send((client) => client.POST('/auth/refresh', { body })),
  };
}
