import type { ReactElement } from 'react';
import { Sheet } from '../../components/Sheet';
import { StateView } from '../../components/StateView';
import { closeCompanion, useCompanionSheet, useConsentStatus } from '../../stores/companion';
import { documents } from '../../stores/documents';
import { useReadingText } from '../../stores/readingTexts';
import { ChatView } from './ChatView';
import { DisclosureSheet } from './DisclosureSheet';

function CompanionContent({ documentId, title }: { documentId: string; title: string }): ReactElement {
  const { data: text } = useReadingText(documentId);
  // The reader opens the companion only once the document has text.
  if (!text) return <StateView isLoading title="Preparing the text" />;
  return <ChatView documentId={documentId} title={title} text={text} />;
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
