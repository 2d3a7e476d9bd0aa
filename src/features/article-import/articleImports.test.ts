import { installTestServices } from '../../../test/testServices';
import { documents } from '../../stores/documents';
import { fetchArticle, saveArticle } from './articleImports';
import { describeFetchFailure } from './importFailures';

const ARTICLE = {
  importId: 'import-1',
  url: 'https://example.org/lenses',
  title: 'Lenses',
  siteName: 'Coast Review',
  text: 'The 🌊 rose.\n\nTrim the wick',
  blocks: [
    { kind: 'paragraph', start: 0, end: 12 },
    { kind: 'listItem', start: 14, end: 27, level: 1, ordinal: 3 },
  ],
};

let services;
let requestedUrls;
let replyToCommit;
beforeEach(async () => {
  services = await installTestServices();
  await services.tokens.setToken('guest', 'token');
  requestedUrls = [];
  replyToCommit = () => new Response(null, { status: 204 });
  jest.spyOn(globalThis, 'fetch').mockImplementation(async ({ url }) => {
    requestedUrls.push(url);
    if (url.endsWith('/articles/fetch')) return Response.json(ARTICLE);
    return url.endsWith('/commit') ? replyToCommit() : new Response(null, { status: 503 });
  });
});
afterEach(() => jest.useRealTimers());

const countCommits = () => requestedUrls.filter((url) => url.endsWith('/commit')).length;

it('cuts the text into blocks and numbers ordered items', async () => {
  expect((await fetchArticle(ARTICLE.url)).blocks).toEqual([
    { kind: 'paragraph', text: 'The 🌊 rose.' },
    { kind: 'listItem', level: 1, text: '3. Trim the wick' },
  ]);
});

it('stores one article when the same draft is saved twice at once', async () => {
  const draft = await fetchArticle(ARTICLE.url);
  const [firstId, secondId] = await Promise.all([saveArticle(draft), saveArticle(draft)]);
  expect(secondId).toBe(firstId);
  expect(documents.getAll()).toMatchObject([{ type: 'article', title: 'Lenses', sourceUrl: ARTICLE.url }]);
  expect(countCommits()).toBe(1);
});

it('stores nothing when the server refuses the commit', async () => {
  replyToCommit = () => Response.json({ code: 'limit_reached', message: '' }, { status: 402 });
  await expect(saveArticle(await fetchArticle(ARTICLE.url))).rejects.toMatchObject({ code: 'limit_reached' });
  expect(documents.getAll()).toEqual([]);
  expect(services.files.contents.size).toBe(0);
});

it('uses no import when the disk is full', async () => {
  services.files.writeFile = () => Promise.reject(new Error('ENOSPC'));
  await expect(saveArticle(await fetchArticle(ARTICLE.url))).rejects.toThrow('ENOSPC');
  expect(countCommits()).toBe(0);
});

it('shows the no-network error after 20 seconds without a reply', async () => {
  jest.useFakeTimers();
  jest
    .mocked(fetch)
    .mockImplementation(({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
  const failure = fetchArticle(ARTICLE.url).catch(describeFetchFailure);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await failure).toMatchObject({ title: 'No connection', remedy: 'retry' });
});
