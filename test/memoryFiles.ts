import { createHash } from 'node:crypto';
import type { FileService } from '../src/services/files';

/** `contents` holds the app's files by path, and `externalFiles` the files outside it by URI. */
export function createMemoryFiles() {
  const contents = new Map<string, Buffer>();
  const externalFiles = new Map<string, Uint8Array>();

  const readFile = (path: string) => {
    if (!contents.has(path)) throw new Error(`no file at path ${path}`);
    return contents.get(path)!;
  };
  const findPaths = (root: string) =>
    [...contents.keys()].filter((path) => path === root || path.startsWith(`${root}/`));
  const removePath = async (root: string) => findPaths(root).forEach((path) => contents.delete(path));
  const appendBytes = async (path: string, bytes: Uint8Array) => {
    contents.set(path, Buffer.concat([contents.get(path) ?? Buffer.alloc(0), bytes]));
  };

  const files: FileService = {
    appendBytes,
    removePath,
    appendBase64: (path, base64) => appendBytes(path, Buffer.from(base64, 'base64')),
    resolveUri: async (path) => `file:///app/${path}`,
    getSize: async (path) => contents.get(path)?.length ?? null,
    listNames: async (root) => [...new Set(findPaths(root).map((path) => path.slice(root.length + 1).split('/')[0]!))],
    readText: async (path) => readFile(path).toString(),
    readBytes: async (path, offset, length) => new Uint8Array(readFile(path).subarray(offset, offset + length)),
    readBase64: async (path, offset, length) => readFile(path).toString('base64', offset, offset + length),
    writeFile: async (path, content) => void contents.set(path, Buffer.from(content)),
    getExternalSize: async (uri) => externalFiles.get(uri)?.length ?? null,
    copyExternalFile: async (uri, path) => void contents.set(path, Buffer.from(externalFiles.get(uri)!)),
    hashFile: async (path) => createHash('sha256').update(readFile(path)).digest('hex'),
    readAsset: async () => '<script></script>',
    async movePath(source, destination) {
      const paths = findPaths(source);
      if (paths.length === 0) throw new Error(`no file at path ${source}`);
      await removePath(destination);
      for (const path of paths) {
        contents.set(destination + path.slice(source.length), readFile(path));
        contents.delete(path);
      }
    },
  };
  return Object.assign(files, { contents, externalFiles });
}
