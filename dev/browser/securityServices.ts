import type { DeviceLock } from '@/services/security/deviceLock';
import { PasskeyError } from '@/services/security/passkeyError';
import type { Passkeys } from '@/services/security/passkeys';
import type { SecurityServices } from '@/services/security/securityServices';

const REASONS_BY_EXCEPTION_NAME: Record<string, PasskeyError['reason']> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'alreadyRegistered',
};

async function toCredentialJson(request: Promise<Credential | null>): Promise<unknown> {
  try {
    return ((await request) as PublicKeyCredential).toJSON();
  } catch (error) {
    throw new PasskeyError(REASONS_BY_EXCEPTION_NAME[(error as DOMException).name] ?? 'failed');
  }
}

const passkeys: Passkeys = {
  isSupported: true,
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as PublicKeyCredentialCreationOptionsJSON,
    );
    return toCredentialJson(navigator.credentials.create({ publicKey }));
  },
  getAssertion(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as PublicKeyCredentialRequestOptionsJSON,
    );
    return toCredentialJson(navigator.credentials.get({ publicKey }));
  },
};

/** A confirmation dialog stands in for the biometric prompt. */
const deviceLock: DeviceLock = {
  isEnrolled: () => Promise.resolve(true),
  authenticate: (promptMessage) => Promise.resolve(window.confirm(promptMessage)),
  setPreviewHidden: () => Promise.resolve(),
};

export function createBrowserSecurityServices(): SecurityServices {
  return { deviceLock, deviceName: 'Browser preview', passkeys };
}
