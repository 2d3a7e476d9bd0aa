import { createTestText } from '../../../test/readingTexts';
import { DocumentSearch } from './DocumentSearch';

/** Ten chunks, each with one "salt" and one "marsh". */
const createLongText = () =>
  createTestText(
    Array(10)
      .fill([`salt marsh ${'sea '.repeat(498)}`, 'sea '.repeat(500), 'sea '.repeat(500)])
      .flat(),
  );

it('shows its first hits after reading one chunk', async () => {
  const text = await createLongText();
  const search = new DocumentSearch();
  let readFileNames;
  search.store.subscribe(({ hits }) => hits.length > 0 && (readFileNames ??= [...text.readFileNames]));
  await search.runSearch(text, 'salt');
  expect(readFileNames).toEqual(['manifest.json', '0.json']);
});

it('keeps only the hits of the latest query', async () => {
  const text = await createLongText();
  const search = new DocumentSearch();
  await Promise.all([search.runSearch(text, 'salt'), search.runSearch(text, 'marsh')]);
  expect(search.store.getState().hits.map((hit) => hit.excerpt.match)).toEqual(Array(10).fill('marsh'));
});

it('stops at 1,000 hits and says so', async () => {
  const search = new DocumentSearch();
  await search.runSearch(await createLongText(), 'sea');
  expect(search.store.getState()).toMatchObject({ status: 'truncated', hits: { length: 1000 } });
});
