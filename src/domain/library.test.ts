import { createLibraryEntries, filterLibraryEntries, formatOpenedDate, searchLibraryEntries } from './library';

const DOCUMENTS = [
  { id: 'a', title: 'Résumé 10', type: 'pdf', createdAt: 1, isInLibrary: true, speedEnabled: true },
  { id: 'b', title: 'resume 9', type: 'article', createdAt: 2, isInLibrary: true, speedEnabled: false },
  { id: 'c', title: 'Die Straße', type: 'pdf', createdAt: 3, isInLibrary: true, speedEnabled: false },
  { id: 'd', title: 'Opened from mail', type: 'pdf', createdAt: 4, isInLibrary: false, speedEnabled: false },
];
const VISITS = [{ id: 'a', openedAt: 9 }];
const joinIds = (entries) => entries.map(({ document }) => document.id).join('');

it.each([
  ['opened', 'acb'],
  ['added', 'cba'],
  ['title', 'cba'],
])('sorts by %s', (sort, expectedIds) => {
  expect(joinIds(createLibraryEntries(DOCUMENTS, VISITS, sort))).toBe(expectedIds);
});

it.each([
  ['pdf', 'ca'],
  ['article', 'b'],
  ['speed', 'a'],
])('filters by %s', (filter, expectedIds) => {
  expect(joinIds(filterLibraryEntries(createLibraryEntries(DOCUMENTS, VISITS, 'added'), filter))).toBe(expectedIds);
});

it.each([
  ['RESUME', 9, 'ba'],
  ['RESUME', 1, 'b'],
  [' 10 résumé ', 9, 'a'],
  ['strasse', 9, 'c'],
  ['.*', 9, ''],
  ['', 2, 'cb'],
])('searches for %j with a limit of %d', (query, limit, expectedIds) => {
  const entries = createLibraryEntries(DOCUMENTS, VISITS, 'added');
  expect(joinIds(searchLibraryEntries(entries, query, limit))).toBe(expectedIds);
});

it.each([
  [new Date(2026, 2, 10, 0, 5), 'Today'],
  [new Date(2026, 2, 9, 23, 55), 'Yesterday'],
  [new Date(2026, 0, 4), '4 Jan'],
  [new Date(2024, 0, 4), '4 Jan 2024'],
])('formats the opened date %s as %s', (openedAt, expected) => {
  expect(formatOpenedDate(openedAt.getTime(), new Date(2026, 2, 10, 9).getTime())).toBe(expected);
});
