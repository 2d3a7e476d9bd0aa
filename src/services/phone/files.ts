import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import BlobUtil from 'react-native-blob-util';
import { TEMPORARY_DIRECTORY, type FileService } from '../files';
import { createId } from '../ids';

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

export const phoneFiles: FileService = {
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

  appendBytes: async (path, bytes) => prepareFile(path).write(bytes, { append: true }),

  appendBase64: async (path, base64) => prepareFile(path).write(base64, { encoding: 'base64', append: true }),

  async writeFile(path, content) {
    const temporaryFile = prepareFile(`${TEMPORARY_DIRECTORY}/${createId()}`);
    temporaryFile.write(content);
    await temporaryFile.move(prepareFile(path), { overwrite: true });
  },

  async getExternalSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  copyExternalFile: (uri, destinationPath) => new File(uri).copy(prepareFile(destinationPath)),

  hashFile: (path) => BlobUtil.fs.hash(`${BlobUtil.fs.dirs.DocumentDir}/${path}`, 'sha256'),

  async readAsset(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).text();
  },
};
