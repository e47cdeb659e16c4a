import type { Phone } from './phone';

/** Gives `phone` an authenticator that stores passkeys and confirms every prompt. */
export async function addVirtualAuthenticator({ devToolsSession }: Phone) {
  await devToolsSession.send('WebAuthn.enable');
  await devToolsSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
