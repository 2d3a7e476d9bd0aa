import { createHash } from 'node:crypto';

import { PDFHexString, PDFRawStream, PDFStream } from 'pdf-lib';
import type { PDFDocument } from 'pdf-lib';

// The standard security handler, revision 2 (ISO 32000-1, 7.6.3), which pdf-lib does not implement.
const PASSWORD_PADDING = Buffer.from('28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a', 'hex');
const NO_PERMISSIONS = -64;
const FILE_ID = Buffer.alloc(16, 1);

const hashParts = (...parts: Uint8Array[]): Buffer => createHash('md5').update(Buffer.concat(parts)).digest();
const padPassword = (password: string): Buffer => Buffer.concat([Buffer.from(password), PASSWORD_PADDING], 32);
const toHexString = (bytes: Uint8Array): PDFHexString => PDFHexString.of(Buffer.from(bytes).toString('hex'));

/** Encrypts the document's streams. Strings stay plain, so the document must have no title, outline or URL. */
export async function encryptPdf(document: PDFDocument, userPassword: string): Promise<void> {
  await document.flush();
  const { context } = document;
  const ownerEntry = applyRc4(hashParts(padPassword('owner')).subarray(0, 5), padPassword(userPassword));
  const permissions = new Uint8Array(Int32Array.of(NO_PERMISSIONS).buffer);
  const key = hashParts(padPassword(userPassword), ownerEntry, permissions, FILE_ID).subarray(0, 5);
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFStream)) continue;
    const objectKey = hashParts(key, Uint8Array.of(ref.objectNumber, ref.objectNumber >> 8, 0, 0, 0)).subarray(0, 10);
    object.updateDict();
    context.assign(ref, PDFRawStream.of(object.dict, applyRc4(objectKey, object.getContents())));
  }
  const O = toHexString(ownerEntry);
  const U = toHexString(applyRc4(key, PASSWORD_PADDING));
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: NO_PERMISSIONS, O, U }),
  );
  context.trailerInfo.ID = context.obj([toHexString(FILE_ID), toHexString(FILE_ID)]);
}

// Node's OpenSSL 3 offers RC4 only through its legacy provider.
function applyRc4(key: Uint8Array, data: Uint8Array): Uint8Array {
  const state = Uint8Array.from({ length: 256 }, (_, index) => index);
  let i = 0;
  let j = 0;
  const swapEntries = (): void => void ([state[i], state[j]] = [state[j]!, state[i]!]);
  for (; i < 256; i++) {
    j = (j + state[i]! + key[i % key.length]!) & 255;
    swapEntries();
  }
  i = j = 0;
  return Uint8Array.from(data, (byte) => {
    i = (i + 1) & 255;
    j = (j + state[i]!) & 255;
    swapEntries();
    return byte ^ state[(state[i]! + state[j]!) & 255]!;
  });
}
