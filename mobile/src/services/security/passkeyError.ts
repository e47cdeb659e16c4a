export class PasskeyError extends Error {
  override readonly name = 'PasskeyError';
  readonly reason: 'cancelled' | 'noCredential' | 'alreadyRegistered' | 'failed';

  constructor(reason: PasskeyError['reason']) {
    super(`passkey request ended with reason ${reason}`);
    this.reason = reason;
  }
}
