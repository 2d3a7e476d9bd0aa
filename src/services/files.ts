/** Files under this directory are work in progress, and are removed at each start. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * The app's private files. Every path is relative to the document directory, whose absolute path changes on iOS when
 * the app is updated. Parent directories are created as needed.
 */
export interface FileService {
  /** A URI for native views and players. Never store it. */
  resolveUri(path: string): Promise<string>;
  /** The size in bytes, or null when no such file exists. */
  getSize(path: string): Promise<number | null>;
  /** The names of a directory's entries; empty when it does not exist. */
  listNames(directoryPath: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** The same range in base64, which is slow to encode in JavaScript on a phone. */
  readBase64(path: string, offset: number, length: number): Promise<string>;
  /** Creates the file when it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBase64(path: string, base64: string): Promise<void>;
  /** Replaces the file in one step, so that an interruption leaves no partial content. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Moves a file or directory, replacing the destination. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or directory, if it exists. */
  removePath(path: string): Promise<void>;
  /** The size of a file outside the app, such as one from the picker, or null when it cannot be read. */
  getExternalSize(uri: string): Promise<number | null>;
  copyExternalFile(uri: string, destinationPath: string): Promise<void>;
  /** SHA-256, in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  /** The text of an asset that is bundled with the app. */
  readAsset(assetModule: number): Promise<string>;
}
