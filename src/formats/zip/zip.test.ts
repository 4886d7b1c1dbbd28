import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { concatBytes } from './concatBytes';
import { extractZipText } from './extractZipEntry';
import { readZipEntries } from './readZipEntries';
import { InvalidZipError } from './zipFormat';
import type { ZipSource } from './ZipSource';
import { ZipWriter } from './ZipWriter';

type TextByName = Record<string, string>;

const TEXTS = { 'chats/Договор.txt': 'Kündigung '.repeat(10), 'empty.txt': '' };

/** Returns the bytes from startOffset on; the bytes before it are never materialised. */
async function writeZip(texts: TextByName, startOffset = 0): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const writer = new ZipWriter(
    async chunk => void chunks.push(chunk),
    new Date(2027, 0, 8),
    startOffset,
  );
  for (const [name, text] of Object.entries(texts)) await writer.addText(name, text);
  await writer.finishArchive();
  return concatBytes(chunks);
}

async function readZip(bytes: Uint8Array, startOffset = 0): Promise<TextByName> {
  const source: ZipSource = {
    byteCount: startOffset + bytes.length,
    readRange: async (offset, byteCount) =>
      bytes.subarray(offset - startOffset).slice(0, byteCount),
  };
  const texts: TextByName = {};
  for (const entry of await readZipEntries(source)) {
    texts[entry.name] = await extractZipText(source, entry);
  }
  return texts;
}

test('fflate reads what ZipWriter writes', async () => {
  const entries = Object.entries(unzipSync(await writeZip(TEXTS)));
  expect(entries.map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual(Object.entries(TEXTS));
});

test('fflate finds every entry of an archive with more than 65,535', async () => {
  const texts = Object.fromEntries(Array.from({ length: 65_540 }, (_, index) => [index, '']));
  expect(Object.keys(unzipSync(await writeZip(texts)))).toHaveLength(65_540);
});

test('entries on both sides of the 4 GiB offset are read back', async () => {
  const startOffset = 2 ** 32 - 50;
  expect(await readZip(await writeZip(TEXTS, startOffset), startOffset)).toEqual(TEXTS);
});

test('reads a deflated entry of several chunks that fflate wrote', async () => {
  const text = Array.from({ length: 40_000 }, (_, index) => index * 7919).join();
  expect(await readZip(zipSync({ 'a.txt': strToU8(text) }))).toEqual({ 'a.txt': text });
});

test('any names and texts survive a round trip', async () => {
  const name = fc.string({ unit: 'grapheme' }).map(baseName => `${baseName}.txt`);
  await fc.assert(
    fc.asyncProperty(fc.dictionary(name, fc.string({ unit: 'grapheme' })), async texts => {
      expect(await readZip(await writeZip(texts))).toEqual(texts);
    }),
  );
});

test('a changed content byte fails the CRC-32 check', async () => {
  const bytes = Buffer.from(await writeZip(TEXTS));
  bytes.write('X', bytes.indexOf('ndigung'));
  await expect(readZip(bytes)).rejects.toThrow('CRC-32');
});

test('every truncation is refused', async () => {
  const bytes = await writeZip(TEXTS);
  for (let length = 0; length < bytes.length; length += 1) {
    await expect(readZip(bytes.subarray(0, length))).rejects.toThrow(InvalidZipError);
  }
});

test.each([0, 6] as const)('at level %i, corruption never yields altered content', async level => {
  const text = 'Kündigung '.repeat(10);
  const validBytes = zipSync({ 'a.txt': strToU8(text) }, { level });
  await fc.assert(
    fc.asyncProperty(fc.nat(validBytes.length - 1), fc.nat(255), async (index, value) => {
      const bytes = validBytes.slice();
      bytes[index] = value;
      const texts = await readZip(bytes).catch((error: unknown) => {
        if (error instanceof InvalidZipError) return {};
        throw error;
      });
      expect(Object.values(texts).filter(actualText => actualText !== text)).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});
