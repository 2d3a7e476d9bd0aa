import { createLibraryEntries, filterLibraryEntries, formatOpenedDate } from './library';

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
  ['pdf', '', 'ca'],
  ['article', '', 'b'],
  ['speed', '', 'a'],
  ['all', 'RESUME', 'ba'],
  ['all', ' 10 résumé ', 'a'],
  ['all', 'strasse', 'c'],
  ['all', '.*', ''],
])('filters by %s and the query %j', (filter, query, expectedIds) => {
  expect(joinIds(filterLibraryEntries(createLibraryEntries(DOCUMENTS, VISITS, 'added'), filter, query))).toBe(
    expectedIds,
  );
});

it.each([
  [new Date(2026, 2, 10, 0, 5), 'Today'],
  [new Date(2026, 2, 9, 23, 55), 'Yesterday'],
  [new Date(2026, 0, 4), '4 Jan'],
  [new Date(2024, 0, 4), '4 Jan 2024'],
])('formats the opened date %s as %s', (openedAt, expected) => {
  expect(formatOpenedDate(openedAt.getTime(), new Date(2026, 2, 10, 9).getTime())).toBe(expected);
});
