import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { closeCompanion, useCompanionSheet, useConsentStatus } from '../../stores/companion';
import { documents } from '../../stores/documents';
import { retryExtraction, useExtractionState } from '../../stores/extraction';
import { useReadingText } from '../../stores/readingTexts';
import { reportError } from '../../stores/toasts';
import { ChatView } from './ChatView';
import { DisclosureSheet } from './DisclosureSheet';

function CompanionContent({ documentId, title }: { documentId: string; title: string }): ReactElement {
  const { data: text, isPending, isError } = useReadingText(documentId);
  const { status } = useExtractionState(documentId);
  if (text && text.wordCount > 0) return <ChatView documentId={documentId} title={title} text={text} />;
  if (isPending || (!isError && !text && status === 'pending')) {
    return <StateView isLoading title="Preparing the text" message="You can ask as soon as it’s ready." />;
  }
  const message =
    status === 'noText'
      ? 'This PDF has only pictures of its pages, so there’s no text to ask about.'
      : 'The text of this document hasn’t been prepared.';
  return (
    <StateView icon="document-outline" title="No text to ask about" message={message}>
      {(status === 'cancelled' || status === 'failed') && (
        <Button label="Prepare the text" onPress={() => retryExtraction(documentId).catch(reportError)} />
      )}
      <Button label="Back to reading" variant="secondary" onPress={closeCompanion} />
    </StateView>
  );
}

/** The chat that `openCompanion` opens, behind the disclosure until that is accepted. */
export function CompanionSheet(): ReactElement {
  const documentId = useCompanionSheet((sheet) => sheet.documentId);
  const document = documents.useRow(documentId ?? '');
  const consentStatus = useConsentStatus();
  const title = document?.type === 'article' ? 'Ask about this article' : 'Ask about this PDF';
  return (
    <>
      <DisclosureSheet isOpen={!!document && consentStatus === 'notAsked'} onCancel={closeCompanion} />
      <Sheet
        isOpen={!!document && consentStatus === 'accepted'}
        isTall
        isTitleHidden
        title={title}
        onClose={closeCompanion}
      >
        {document && <CompanionContent key={document.id} documentId={document.id} title={title} />}
      </Sheet>
    </>
  );
}
