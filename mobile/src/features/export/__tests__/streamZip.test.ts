import { randomBytes } from 'node:crypto';
import JSZip from 'jszip';
import { concatenateBytes } from '@/domain/concatenateBytes';
import { streamZip } from '../streamZip';

const CONTENTS = [2_500_000, 10, 700_000, 700_000].map((byteCount) => randomBytes(byteCount));

function createZip() {
  return CONTENTS.reduce((zip, content, index) => zip.file(`${index}.bin`, content), new JSZip());
}

async function recordWrites() {
  const writes: Uint8Array[] = [];
  const byteCount = await streamZip(
    createZip(),
    (bytes) => Promise.resolve(void writes.push(bytes)),
    jest.fn(),
  );
  return { writes, byteCount };
}

test('entries that span several writes are read back unchanged', async () => {
  const { writes } = await recordWrites();

  const zip = await JSZip.loadAsync(concatenateBytes(writes), { checkCRC32: true });
  const contents = await Promise.all(zip.file(/./).map((entry) => entry.async('nodebuffer')));
  expect(Buffer.concat(contents).equals(Buffer.concat(CONTENTS))).toBe(true);
});

test('writes about 1 MiB at a time', async () => {
  expect((await recordWrites()).writes).toHaveLength(4);
});

test('returns the number of bytes written', async () => {
  const { writes, byteCount } = await recordWrites();

  expect(byteCount).toBe(concatenateBytes(writes).length);
});

test('writes nothing after a failed write', async () => {
  const writeBytes = jest.fn().mockRejectedValue(new Error('disk full'));

  await expect(streamZip(createZip(), writeBytes, jest.fn())).rejects.toThrow('disk full');

  expect(writeBytes).toHaveBeenCalledTimes(1);
});
