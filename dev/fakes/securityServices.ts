import type { DeviceLock } from '@/services/security/deviceLock';
import { PasskeyError } from '@/services/security/passkeyError';
import type { Passkeys } from '@/services/security/passkeys';
import type { SecurityServices } from '@/services/security/securityServices';
import { fakeRandom } from './random';
import { runAsync } from './runAsync';

interface FakeDeviceLock extends DeviceLock {
  state: { isEnrolled: boolean; isPromptAccepted: boolean; isPreviewHidden: boolean };
}

/** A credential is just a random ID, which the fake server compares. */
interface FakePasskeys extends Passkeys {
  state: { isPromptAccepted: boolean; credentialId: string | null };
}

export interface FakeSecurityServices extends SecurityServices {
  deviceLock: FakeDeviceLock;
  passkeys: FakePasskeys;
}

function createFakeDeviceLock(): FakeDeviceLock {
  const state = { isEnrolled: true, isPromptAccepted: true, isPreviewHidden: false };
  return {
    state,
    isEnrolled: () => runAsync(() => state.isEnrolled),
    authenticate: () => runAsync(() => state.isEnrolled && state.isPromptAccepted),
    setPreviewHidden: (isHidden) =>
      runAsync(() => {
        state.isPreviewHidden = isHidden;
      }),
  };
}

function createFakePasskeys(): FakePasskeys {
  const state: FakePasskeys['state'] = { isPromptAccepted: true, credentialId: null };
  return {
    state,
    isSupported: true,
    createCredential: () =>
      runAsync(() => {
        if (!state.isPromptAccepted) throw new PasskeyError('cancelled');
        state.credentialId = fakeRandom.createId();
        return state.credentialId;
      }),
    getAssertion: () =>
      runAsync(() => {
        if (!state.isPromptAccepted) throw new PasskeyError('cancelled');
        if (state.credentialId === null) throw new PasskeyError('noCredential');
        return state.credentialId;
      }),
  };
}

export function createFakeSecurityServices(): FakeSecurityServices {
  return { deviceLock: createFakeDeviceLock(), deviceName: 'iPhone 17', passkeys: createFakePasskeys() };
}
