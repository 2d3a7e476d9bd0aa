import { Directory, File, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import { describeError } from '../../domain/errors';
import { phoneFiles, removePickerCopies } from './files';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { DocumentDir: '/mock/document' }, cp: jest.fn() } }));

function createCachedFile(directoryName) {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, 'tides.pdf');
  file.write('%PDF');
  return file.uri;
}

afterEach(() => jest.restoreAllMocks());

it('takes the picker’s copy, so that none stays in the cache', async () => {
  const uri = createCachedFile('DocumentPicker');
  await phoneFiles.copyExternalFile(uri, 'temporary/picked.pdf');
  expect([await phoneFiles.readText('temporary/picked.pdf'), new File(uri).exists]).toEqual(['%PDF', false]);
});

it('leaves any other file where it is', async () => {
  const uri = createCachedFile('Shared');
  await phoneFiles.copyExternalFile(uri, 'temporary/shared.pdf');
  expect([await phoneFiles.readText('temporary/shared.pdf'), new File(uri).exists]).toEqual(['%PDF', true]);
});

it('removes the picker’s copies that were never added', async () => {
  const uri = createCachedFile('DocumentPicker');
  await removePickerCopies();
  expect(new File(uri).exists).toBe(false);
});

it('copies a content URI as a stream', async () => {
  await phoneFiles.copyExternalFile('content://mail/parts/7', 'temporary/mail.pdf');
  expect(BlobUtil.fs.cp).toHaveBeenCalledWith('content://mail/parts/7', '/mock/document/temporary/mail.pdf');
});

it.each([
  ['writeFile', () => phoneFiles.writeFile('full/file', 'text')],
  ['appendBytes', () => phoneFiles.appendBytes('full/file', new Uint8Array(4))],
  ['appendBase64', () => phoneFiles.appendBase64('full/file', 'AAAA')],
  ['copyExternalFile', () => phoneFiles.copyExternalFile(createCachedFile('Shared'), 'full/file')],
])('refuses %s on a full disk before it writes', async (_, writeFile) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1024 * 1024);
  expect(await writeFile().catch(describeError)).toBe('Your phone is out of storage. Free some space and try again.');
  expect(await phoneFiles.getSize('full/file')).toBeNull();
});
