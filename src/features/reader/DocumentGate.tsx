import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ReadingHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { formatNumber } from '../../domain/formatting';
import { MAX_PDF_PAGE_COUNT } from '../../domain/pdfInfo';
import type { DocumentRecord } from '../../domain/records';
import { getServices } from '../../services/Services';
import { FILE_UNAVAILABLE_MESSAGE, addPdf } from '../../stores/addPdf';
import { deleteDocument } from '../../stores/deleteDocument';
import { usePdfUri } from '../../stores/documentFiles';
import { documents } from '../../stores/documents';
import { extractionOutcomes, type ExtractionOutcome } from '../../stores/extraction';
import { navigation } from '../../stores/navigation';
import { useReadingText } from '../../stores/readingTexts';
import { useNeedsDownload } from '../../stores/sync/documentContent';
import { openDownloadSheet } from '../../stores/sync/downloadSheet';
import { reportError, showToast } from '../../stores/toasts';
import { useReader } from './readerContext';

export const CANNOT_OPEN_TITLE = 'Can’t open this file';

const REFUSAL_MESSAGES: Partial<Record<ExtractionOutcome, string>> = {
  passwordRequired: 'It is protected by a password. Save a copy without the password, then add that.',
  corrupt: 'It is damaged, or is not a PDF. Download it again, then add the new copy.',
  tooManyPages: `It has more than ${formatNumber(MAX_PDF_PAGE_COUNT)} pages. Split it into parts, then add those.`,
};

export function leaveReader(): void {
  if (navigation.canGoBack()) navigation.goBack();
}

export function RemoveButton({ variant }: { variant: 'destructive' | 'plain' }): ReactElement {
  const { documentId } = useReader();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeDocument = (): void => {
    leaveReader();
    deleteDocument(documentId).catch(reportError);
  };
  return (
    <>
      <Button label="Remove" variant={variant} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title="Remove this document?"
        message="It will leave your library, with its bookmarks and highlights."
        confirmLabel="Remove from library"
        onConfirm={removeDocument}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

async function pickMissingPdf(documentId: string): Promise<void> {
  const addedIds: string[] = [];
  for (const file of await getServices().picker.pickPdfs()) {
    addedIds.push((await addPdf(file, { isInLibrary: true })).documentId);
  }
  if (addedIds.length > 0 && !addedIds.includes(documentId)) {
    showToast({ message: 'That is a different file. It has been added to your library.' });
  }
}

function MissingFileState({ document }: { document: DocumentRecord }): ReactElement {
  const { id: documentId } = document;
  const isPdf = document.type === 'pdf';
  if (useNeedsDownload(document)) {
    return (
      <StateView icon="cloud-download-outline" title="Not downloaded" message="This document is in your cloud library.">
        <Button label="Download" onPress={() => openDownloadSheet({ records: [document] })} />
      </StateView>
    );
  }
  const message = isPdf
    ? 'Choose the same PDF again. Your progress, bookmarks and highlights are kept.'
    : 'Its text is no longer on this phone. Remove it, then import the article again.';
  return (
    <StateView isError icon="document-outline" title={FILE_UNAVAILABLE_MESSAGE} message={message}>
      {isPdf && <Button label="Choose the file" onPress={() => pickMissingPdf(documentId).catch(reportError)} />}
      <RemoveButton variant={isPdf ? 'plain' : 'destructive'} />
    </StateView>
  );
}

/** Shows `children` when the document can be read, and otherwise what stands in the way. */
export function DocumentGate({ children }: { children: ReactNode }): ReactNode {
  const { documentId } = useReader();
  const document = documents.useRow(documentId);
  const outcome = extractionOutcomes.useRow(documentId)?.outcome;
  const refusal = outcome && REFUSAL_MESSAGES[outcome];
  const pdfUri = usePdfUri(documentId);
  const text = useReadingText(documentId);
  const content = document?.type === 'pdf' ? pdfUri : text;
  if (document && !refusal && content.data) return children;

  return (
    <ScrollScreen header={<ReadingHeader title={document?.title ?? 'Document'} onBack={leaveReader} />}>
      {!document ? (
        <StateView icon="trash-outline" title="This document has been deleted">
          <Button label="Back to Library" onPress={leaveReader} />
        </StateView>
      ) : refusal ? (
        <StateView
          isError
          icon={outcome === 'passwordRequired' ? 'lock-closed-outline' : 'alert-circle-outline'}
          title={CANNOT_OPEN_TITLE}
          message={refusal}
        >
          <RemoveButton variant="destructive" />
        </StateView>
      ) : (
        !content.isPending && <MissingFileState document={document} />
      )}
    </ScrollScreen>
  );
}
