import { v4 as createUuidV4 } from 'uuid';
import type { Random } from '@/services/storage/random';

function createId(): string {
  return createUuidV4({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}

/** Uses `Math.random`, because the fakes also run on Hermes, which has no `crypto`. */
export const fakeRandom: Random = {
  createId,
  createKey: () => (createId() + createId()).replaceAll('-', ''),
};
