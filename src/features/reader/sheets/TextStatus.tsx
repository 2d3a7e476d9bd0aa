import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/Progress';
import { StateView } from '../../../components/StateView';
import { cancelExtraction, retryExtraction, useExtractionState } from '../../../stores/extraction';
import { useReadingText } from '../../../stores/readingTexts';
import { reportError } from '../../../stores/toasts';
import { useReader } from '../readerContext';

const TEXT_FEATURES = 'search, highlight, listen, speed-read or ask about it';

/** Why a PDF's text features are not available yet, and what the user can do about it. */
export function TextStatus(): ReactElement | null {
  const { documentId, closeSheet } = useReader();
  const { status, progress } = useExtractionState(documentId);
  const text = useReadingText(documentId);
  if (text.isPending || text.data) return null;

  if (status === 'noText') {
    return (
      <StateView
        icon="image-outline"
        title="This PDF has no text"
        message={`Its pages are pictures, as in a scan. You can read and bookmark them, but you can’t ${TEXT_FEATURES}.`}
      >
        <Button label="Keep reading" variant="secondary" onPress={closeSheet} />
      </StateView>
    );
  }
  if (status === 'pending') {
    return (
      <StateView
        icon="hourglass-outline"
        title="Preparing the text"
        message={`You can keep reading. When the text is ready, you can ${TEXT_FEATURES}.`}
      >
        <ProgressBar label="Preparing the text" fraction={progress ?? 0} />
        <Button
          label="Stop preparing"
          variant="plain"
          onPress={() => cancelExtraction(documentId).catch(reportError)}
        />
      </StateView>
    );
  }
  return (
    <StateView
      isError={status !== 'cancelled'}
      icon={status === 'cancelled' ? 'pause-outline' : 'alert-circle-outline'}
      title={status === 'cancelled' ? 'The text isn’t prepared' : 'The text couldn’t be prepared'}
      message={`You can read the pages. Prepare the text to ${TEXT_FEATURES}.`}
    >
      <Button label="Prepare the text" onPress={() => retryExtraction(documentId).catch(reportError)} />
    </StateView>
  );
}
