import { createVoice } from '../../test/voices/sampleVoices';
import { mergeVoices, selectSupportedVoices } from './voices';

const clara = createVoice('Clara');
const newerClara = { ...clara, sha256: 'a'.repeat(64) };

it.each([
  ['an unknown engine', { engine: 'neural' }],
  ['a hash that is not one', { sha256: '../documents' }],
])('leaves out a voice with %s', (_name, changes) => {
  expect(selectSupportedVoices([{ ...createVoice('Miles'), ...changes }, clara])).toEqual([clara]);
});

it('lists stored voices that the catalogue lacks, by name', () => {
  expect(mergeVoices([clara], [createVoice('Angus')], []).map(({ name }) => name)).toEqual(['Angus', 'Clara']);
});

it("resumes an unfinished voice from the catalogue's current file", () => {
  expect(mergeVoices([clara], [newerClara], [])).toEqual([newerClara]);
});

it('describes a ready voice by the file that it has', () => {
  expect(mergeVoices([clara], [newerClara], [clara])).toEqual([clara]);
});
