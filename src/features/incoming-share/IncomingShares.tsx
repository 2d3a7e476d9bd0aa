import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { DocumentRecord } from '../../domain/records';
import { getServices } from '../../services/Services';
import { documents } from '../../stores/documents';
import { navigation } from '../../stores/navigation';
import { dismissToast, reportError } from '../../stores/toasts';
import { addToLibrary, handleShare } from './handleShare';
import { RETENTION_DAYS, removeStaleUnlistedDocuments } from './unlistedDocuments';

function listReaderDocumentIds(): string[] {
  return (navigation.getRootState()?.routes ?? [])
    .filter((route) => route.name === 'Reader')
    .map((route) => (route.params as { documentId: string }).documentId);
}

/** Calls `onClose` when the user leaves the reader of a document that is not in the library. */
function subscribeToUnlistedClose(onClose: (document: DocumentRecord) => void): () => void {
  let openIds = listReaderDocumentIds();
  return navigation.addListener('state', () => {
    const previousIds = openIds;
    openIds = listReaderDocumentIds();
    const closedDocument = previousIds
      .filter((id) => !openIds.includes(id))
      .map((id) => documents.get(id))
      .find((document) => document?.isInLibrary === false);
    if (closedDocument) onClose(closedDocument);
  });
}

/** Receives links and PDFs from other apps, and offers to keep such a PDF. Mount it once navigation is ready. */
export function IncomingShares(): ReactElement {
  const [prompt, setPrompt] = useState<{ document?: DocumentRecord; isOpen: boolean }>({ isOpen: false });

  useEffect(() => {
    // The clean-up ends first, so that it cannot remove the PDF that is being opened again.
    const cleanUp = removeStaleUnlistedDocuments().catch(reportError);
    return getServices().incomingShares.subscribe((share) => cleanUp.then(() => handleShare(share)));
  }, []);
  useEffect(
    () =>
      subscribeToUnlistedClose((document) => {
        dismissToast();
        setPrompt({ document, isOpen: true });
      }),
    [],
  );

  const closePrompt = (): void => setPrompt({ ...prompt, isOpen: false });
  const confirmAdd = (): void => {
    closePrompt();
    if (prompt.document) addToLibrary(prompt.document.id);
  };
  return (
    <Sheet isOpen={prompt.isOpen} title="Keep this PDF?" onClose={closePrompt}>
      <Text tone="textSecondary">
        {`“${prompt.document?.title}” isn’t in your library. If you don’t add it, Pagelark removes its copy after ${RETENTION_DAYS} days.`}
      </Text>
      <View>
        <Button label="Add to library" icon="add" onPress={confirmAdd} />
        <Button label="Not now" variant="plain" onPress={closePrompt} />
      </View>
    </Sheet>
  );
}
