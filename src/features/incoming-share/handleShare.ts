import { StackActions } from '@react-navigation/native';
import { findLink } from '../../domain/articleLinks';
import type { IncomingShare } from '../../services/incomingShares';
import type { ExternalFile } from '../../services/picker';
import { addPdf } from '../../stores/addPdf';
import { navigation } from '../../stores/navigation';
import { reportError, showToast } from '../../stores/toasts';

/** The document in the reader, when the reader is the top screen. */
function getOpenDocumentId(): string | undefined {
  const route = navigation.getCurrentRoute();
  return route?.name === 'Reader' ? (route.params as { documentId: string }).documentId : undefined;
}

async function openPdf(file: ExternalFile): Promise<void> {
  const { documentId } = await addPdf(file, { isInLibrary: false });
  if (getOpenDocumentId() !== documentId) navigation.dispatch(StackActions.push('Reader', { documentId }));
}

function openLink(text: string): void {
  const url = findLink(text);
  if (url) navigation.dispatch(StackActions.push('ArticleImport', { url }));
  else showToast({ message: 'There’s no link in what you shared' });
}

/** Opens what another app hands over in a new screen, so that what the user was doing stays beneath it. */
export async function handleShare(share: IncomingShare): Promise<void> {
  switch (share.kind) {
    case 'pdf':
      return openPdf(share.file).catch(reportError);
    case 'text':
      return openLink(share.text);
    case 'unsupported':
      return showToast({ message: 'Pagelark opens PDFs and web links' });
  }
}
