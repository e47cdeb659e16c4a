import type { ApiTypes } from './apiTypes';
import type { SendRequest } from './httpClient';

export interface AccountApi {
  getAccount: () => Promise<ApiTypes['Account']>;
  exportAccount: () => Promise<ApiTypes['AccountExport']>;
  recordConsent: (body: ApiTypes['ConsentRequest']) => Promise<void>;
  changePassword: (body: ApiTypes['PasswordChangeRequest']) => Promise<void>;
  startEmailChange: (body: ApiTypes['EmailChangeRequest']) => Promise<ApiTypes['Verification']>;
  confirmEmailChange: (body: ApiTypes['CodeSubmission']) => Promise<void>;
  listPasskeys: () => Promise<ApiTypes['PasskeySummary'][]>;
  startPasskeyRegistration: (
    body: ApiTypes['ReauthenticatedRequest'],
  ) => Promise<ApiTypes['PasskeyCeremony']>;
  addPasskey: (body: ApiTypes['NewPasskey']) => Promise<void>;
  removePasskey: (id: string, body: ApiTypes['ReauthenticatedRequest']) => Promise<void>;
  listAuthSessions: () => Promise<ApiTypes['AuthSession'][]>;
  revokeAuthSession: (id: string) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export function createHttpAccountApi(send: SendRequest): AccountApi {
  return {
    getAccount: () => send((client) => client.GET('/account')),
    exportAccount: () => send((client) => client.GET('/account/export')),
    recordConsent: (body) => send((client) => client.PUT('/account/consent', { body })),
    changePassword: (body) => send((client) => client.PUT('/account/password', { body })),
    startEmailChange: (body) => send((client) => client.POST('/account/email', { body })),
    confirmEmailChange: (body) => send((client) => client.POST('/account/email/confirm', { body })),
    listPasskeys: () => send((client) => client.GET('/account/passkeys')),
    startPasskeyRegistration: (body) => send((client) => client.POST('/account/passkeys/options', { body })),
    addPasskey: (body) => send((client) => client.POST('/account/passkeys', { body })),
    removePasskey: (id, body) =>
      send((client) => client.POST('/account/passkeys/{id}/remove', { params: { path: { id } }, body })),
    listAuthSessions: () => send((client) => client.GET('/account/sessions')),
    revokeAuthSession: (id) =>
      send((client) => client.DELETE('/account/sessions/{id}', { params: { path: { id } } })),
    signOut: () => send((client) => client.POST('/auth/sign-out')),
    deleteAccount: () => send((client) => client.DELETE('/account')),
  };
}
