import { deviceRandom } from '../random';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0x0a) }));

test('a key has two hexadecimal digits for each of 32 random bytes', () => {
  expect(deviceRandom.createKey()).toBe('0a'.repeat(32));
});
