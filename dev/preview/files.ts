import { bytesToHex } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import { createStore, delMany, get, getMany, promisifyRequest, set, setMany, update } from 'idb-keyval';
import type { FileService } from '../../src/services/files';

/** One Blob for each path. A directory is a prefix. */
const store = createStore('pagelark', 'files');

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error(`no file at path ${path}`);
  return blob;
}

function listPaths(directoryPath: string): Promise<string[]> {
  const range = IDBKeyRange.bound(`${directoryPath}/`, `${directoryPath}/\uFFFF`);
  return store('readonly', (objects) => promisifyRequest(objects.getAllKeys(range))) as Promise<string[]>;
}

async function removePath(path: string): Promise<void> {
  await delMany([path, ...(await listPaths(path))], store);
}

async function readBytes(path: string, offset: number, length: number): Promise<Uint8Array> {
  return new Uint8Array(await (await readBlob(path)).slice(offset, offset + length).arrayBuffer());
}

function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
  return update<Blob>(path, (blob) => new Blob([blob ?? '', bytes as BlobPart]), store);
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

const objectUrls = new Map<string, string>();

/** As on a phone, an unchanged file keeps its URI. */
async function resolveUri(path: string): Promise<string> {
  const blob = await readBlob(path);
  const key = `${path} ${blob.size}`;
  if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
  return objectUrls.get(key)!;
}

export const previewFiles: FileService = {
  appendBytes,
  readBytes,
  removePath,
  appendBase64: (path, base64) => appendBytes(path, toByteArray(base64)),
  readBase64: async (path, offset, length) => fromByteArray(await readBytes(path, offset, length)),
  resolveUri,
  getSize: async (path) => (await get<Blob>(path, store))?.size ?? null,
  readText: async (path) => (await readBlob(path)).text(),
  writeFile: (path, content) => set(path, new Blob([content as BlobPart]), store),
  readAsset: async (assetModule) => (await fetchBlob(Asset.fromModule(assetModule).uri)).text(),
  getExternalSize: (uri) =>
    fetchBlob(uri).then(
      ({ size }) => size,
      () => null,
    ),
  // A picked file's Blob only points at the disk, so copy its bytes.
  copyExternalFile: async (uri, path) => set(path, new Blob([await (await fetchBlob(uri)).arrayBuffer()]), store),

  async listNames(directoryPath) {
    return [
      ...new Set((await listPaths(directoryPath)).map((path) => path.slice(directoryPath.length + 1).split('/')[0]!)),
    ];
  },

  async movePath(sourcePath, destinationPath) {
    const innerPaths = await listPaths(sourcePath);
    const paths = innerPaths.length > 0 ? innerPaths : [sourcePath];
    const blobs = innerPaths.length > 0 ? await getMany<Blob>(paths, store) : [await readBlob(sourcePath)];
    await removePath(destinationPath);
    await setMany(
      paths.map((path, index) => [destinationPath + path.slice(sourcePath.length), blobs[index]]),
      store,
    );
    await delMany(paths, store);
  },

  async hashFile(path) {
    return bytesToHex(
      new Uint8Array(await crypto.subtle.digest('SHA-256', await (await readBlob(path)).arrayBuffer())),
    );
  },
};
