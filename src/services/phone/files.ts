import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import BlobUtil from 'react-native-blob-util';
import { TEMPORARY_DIRECTORY, type FileService } from '../files';
import { createId } from '../ids';

/** File writes leave this much free, so that records can still be stored and a document deleted. */
const RESERVED_BYTES = 8 * 1024 * 1024;

/**
 * Call it before a write. On a full disk the native module raises an uncatchable exception for an append on iOS, can
 * write part of the bytes without an error on Android, and otherwise fails with a localised message and no code.
 */
function requireFreeSpace(byteCount: number): void {
  const freeBytes = Paths.availableDiskSpace;
  if (freeBytes < byteCount + RESERVED_BYTES) {
    throw new Error(`ENOSPC: byteCount ${byteCount} does not fit in freeBytes ${freeBytes}`);
  }
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

/** Returns the file at `path`, after creating its directory. */
function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** For react-native-blob-util, which takes no file URI. */
function getAbsolutePath(path: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${path}`;
}

/** Where expo-document-picker leaves a copy of each picked file on iOS. */
function getPickerDirectory(): Directory {
  return new Directory(Paths.cache, 'DocumentPicker');
}

/** Removes the picker's copies of the files that were refused or never added. Call it before any is picked. */
export async function removePickerCopies(): Promise<void> {
  const directory = getPickerDirectory();
  if (directory.exists) directory.delete();
}

function isDirectory(path: string): boolean {
  return Paths.info(Paths.join(Paths.document, path)).isDirectory === true;
}

async function removePath(path: string): Promise<void> {
  const entry = isDirectory(path) ? getDirectory(path) : getFile(path);
  if (entry.exists) entry.delete();
}

async function movePath(sourcePath: string, destinationPath: string): Promise<void> {
  const destination = prepareFile(destinationPath);
  if (!isDirectory(sourcePath)) return getFile(sourcePath).move(destination, { overwrite: true });
  // A directory moved onto an existing one lands inside it. Clear the destination first.
  await removePath(destinationPath);
  await getDirectory(sourcePath).move(getDirectory(destinationPath));
}

async function copyExternalFile(uri: string, destinationPath: string): Promise<void> {
  const destination = prepareFile(destinationPath);
  if (uri.startsWith('content://')) {
    // File.copy() copies as many bytes as the descriptor reports, which is 0 when the provider streams through a pipe.
    await BlobUtil.fs.cp(uri, getAbsolutePath(destinationPath));
    return;
  }
  const source = new File(uri);
  if (source.uri.startsWith(getPickerDirectory().uri)) return source.move(destination);
  requireFreeSpace(source.size);
  await source.copy(destination);
}

export const phoneFiles: FileService = {
  copyExternalFile,
  movePath,
  removePath,

  resolveUri: async (path) => getFile(path).uri,

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async listNames(directoryPath) {
    const directory = getDirectory(directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  readText: (path) => getFile(path).text(),

  async readBytes(path, offset, length) {
    // File.slice() reads the whole file; a handle reads only the range.
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(Math.max(0, Math.min(length, (handle.size ?? 0) - offset)));
    } finally {
      handle.close();
    }
  },

  readBase64: (path, position, length) =>
    readAsStringAsync(getFile(path).uri, { encoding: 'base64', position, length }),

  async appendBytes(path, bytes) {
    requireFreeSpace(bytes.length);
    prepareFile(path).write(bytes, { append: true });
  },

  async appendBase64(path, base64) {
    requireFreeSpace(base64.length);
    prepareFile(path).write(base64, { encoding: 'base64', append: true });
  },

  async writeFile(path, content) {
    requireFreeSpace(content.length);
    const temporaryFile = prepareFile(`${TEMPORARY_DIRECTORY}/${createId()}`);
    temporaryFile.write(content);
    await temporaryFile.move(prepareFile(path), { overwrite: true });
  },

  async getExternalSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  hashFile: (path) => BlobUtil.fs.hash(getAbsolutePath(path), 'sha256'),

  async readAsset(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).text();
  },
};
