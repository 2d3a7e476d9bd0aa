import { installTestServices } from '../../../test/testServices';
import { unpackText } from './textArchive';

it('refuses an archive whose entry names another directory', async () => {
  const { files } = await installTestServices();
  const index = JSON.stringify([{ name: '../original.pdf', byteCount: 1 }]);
  await files.writeFile('archive', `${String(index.length).padStart(10, '0')}${index}x`);

  await expect(unpackText('archive', 'text')).rejects.toThrow('pattern');

  expect([...files.contents.keys()]).toEqual(['archive']);
});
