import type { Phone } from './phone';

/** Gives `phone` an authenticator that stores passkeys and confirms every prompt. */
export async function addVirtualAuthenticator({ page }: Phone) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
