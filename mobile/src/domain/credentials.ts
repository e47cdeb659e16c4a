import * as v from 'valibot';
import { countCodePoints } from './limits';

// The message of each check is a key of the `validation` catalog.

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
// Looser than `v.email`, which refuses addresses such as o'neill@müller.de. The e-mailed code is the real check.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH, 'invalidEmail'),
  v.regex(EMAIL_PATTERN, 'invalidEmail'),
);

export const currentPasswordSchema = v.pipe(v.string(), v.nonEmpty('required'));

export const newPasswordSchema = v.pipe(
  v.string(),
  v.check((password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH, 'passwordTooShort'),
  v.check((password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH, 'tooLong'),
);

/** How the user proves their identity before a credential changes. */
export const reauthenticationSchema = v.variant('method', [
  v.object({ method: v.literal('password'), password: currentPasswordSchema }),
  v.object({ method: v.literal('passkey'), password: v.string() }),
]);
export type ReauthenticationChoice = v.InferOutput<typeof reauthenticationSchema>;
export type CredentialMethod = ReauthenticationChoice['method'];
