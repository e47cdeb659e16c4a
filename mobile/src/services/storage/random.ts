import { getRandomValues, randomUUID } from 'expo-crypto';

export interface Random {
  /** Returns a UUIDv4. */
  createId: () => string;
  /** Returns 32 random bytes in hexadecimal. */
  createKey: () => string;
}

const KEY_LENGTH_BYTES = 32;

export const deviceRandom: Random = {
  createId: randomUUID,
  createKey() {
    const bytes = getRandomValues(new Uint8Array(KEY_LENGTH_BYTES));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
