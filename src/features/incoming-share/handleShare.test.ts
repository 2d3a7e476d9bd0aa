import { StackActions } from '@react-navigation/native';
import { installTestServices } from '../../../test/testServices';
import { addPdf } from '../../stores/addPdf';
import { bookmarks } from '../../stores/annotations';
import { documents, markDocumentOpened } from '../../stores/documents';
import { navigation } from '../../stores/navigation';
import { progressRecords } from '../../stores/progress';
import { useToastStore } from '../../stores/toasts';
import { handleShare } from './handleShare';
import { removeStaleUnlistedDocuments } from './unlistedDocuments';

const FILE = { uri: 'content://files/tides.pdf', name: 'Tides.pdf' };
const POSITION = { page: 7, wordIndex: 0, textHash: null, prefix: '', quote: '' };
const DAY_MS = 86_400_000;

let services;
let dispatch;
beforeEach(async () => {
  services = await installTestServices();
  services.files.externalFiles.set(FILE.uri, Buffer.from('%PDF-1.7 tides'));
  jest.spyOn(navigation, 'getCurrentRoute').mockReturnValue({ key: 'library', name: 'Library' });
  dispatch = jest.spyOn(navigation, 'dispatch').mockReset();
});

describe('handleShare', () => {
  it('opens the import screen with the link in shared text', async () => {
    await handleShare({ kind: 'text', text: 'Worth a read: https://example.org/a?x=1.' });
    expect(dispatch).toHaveBeenCalledWith(StackActions.push('ArticleImport', { url: 'https://example.org/a?x=1' }));
  });

  it('explains shared text that has no link', async () => {
    await handleShare({ kind: 'text', text: 'High water at noon' });
    expect(useToastStore.getState().toast.message).toBe('There’s no link in what you shared');
    expect(dispatch).not.toHaveBeenCalled();
  });

  it('opens a PDF without adding it to the library', async () => {
    await handleShare({ kind: 'pdf', file: FILE });
    const [document] = documents.getAll();
    expect(document).toMatchObject({ title: 'Tides', isInLibrary: false });
    expect(dispatch).toHaveBeenCalledWith(StackActions.push('Reader', { documentId: document.id }));
  });

  it('opens the picked entry, with its progress, for the same bytes', async () => {
    const { documentId } = await addPdf(FILE, { isInLibrary: true });
    await progressRecords.save({ id: documentId, position: POSITION, progressPct: 40 });

    await handleShare({ kind: 'pdf', file: { ...FILE, name: 'Copy.pdf' } });

    expect(documents.getAll()).toMatchObject([{ id: documentId, title: 'Tides', isInLibrary: true }]);
    expect(progressRecords.get(documentId).progressPct).toBe(40);
    expect(dispatch).toHaveBeenCalledWith(StackActions.push('Reader', { documentId }));
  });

  it('reports a revoked file', async () => {
    await handleShare({ kind: 'pdf', file: { uri: 'content://files/revoked', name: '' } });
    expect(useToastStore.getState().toast.message).toBe('File unavailable, re-add it');
    expect(documents.getAll()).toEqual([]);
  });
});

describe('removeStaleUnlistedDocuments', () => {
  function advanceDays(dayCount) {
    const time = services.clock.getTime() + dayCount * DAY_MS;
    services.clock.getTime = () => time;
  }

  it('removes a PDF that was never added, after 7 days', async () => {
    await addPdf(FILE, { isInLibrary: false });
    advanceDays(8);
    await removeStaleUnlistedDocuments();
    expect(documents.getAll()).toEqual([]);
    expect(services.files.contents.size).toBe(0);
  });

  it('counts the days from the last opening', async () => {
    const { documentId } = await addPdf(FILE, { isInLibrary: false });
    advanceDays(6);
    await markDocumentOpened(documentId);
    advanceDays(6);
    await removeStaleUnlistedDocuments();
    expect(documents.getAll()).toHaveLength(1);
  });

  it('keeps a library PDF', async () => {
    await addPdf(FILE, { isInLibrary: true });
    advanceDays(8);
    await removeStaleUnlistedDocuments();
    expect(documents.getAll()).toHaveLength(1);
  });

  it('adds a PDF with a bookmark to the library', async () => {
    const { documentId } = await addPdf(FILE, { isInLibrary: false });
    await bookmarks.save({ id: 'bookmark', documentId, position: POSITION, label: 'Spring tides', createdAt: 0 });
    advanceDays(8);
    await removeStaleUnlistedDocuments();
    expect(documents.get(documentId).isInLibrary).toBe(true);
  });
});
