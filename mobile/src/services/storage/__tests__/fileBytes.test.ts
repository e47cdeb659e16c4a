import { randomBytes } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { appendBytes, readBytesInChunks } from '../fileBytes';

const file = new File(Paths.cache, 'bytes.bin');

beforeEach(() => file.create({ overwrite: true }));

test('appends after the existing bytes', async () => {
  await appendBytes(file, Uint8Array.of(1, 2));
  await appendBytes(file, Uint8Array.of(3));

  expect(await file.bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test.each([0, 1024 * 1024, 2_500_000])('reads a file of %i bytes unchanged', async (byteCount) => {
  const expectedBytes = randomBytes(byteCount);
  await appendBytes(file, expectedBytes);

  expect(expectedBytes.equals(await readBytesInChunks(file))).toBe(true);
});
