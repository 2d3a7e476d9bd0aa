import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import type { WordRange } from '../../domain/readingText/format';
import { documents, markDocumentOpened } from '../../stores/documents';
import type { ScreenProps } from '../../stores/navigation';
import { useReadingText } from '../../stores/readingTexts';
import { reportError } from '../../stores/toasts';
import { DocumentGate } from './DocumentGate';
import { ReaderContext } from './readerContext';
import { ReaderController } from './ReaderController';
import { ReaderLayout } from './ReaderLayout';
import { useHighlightMarks } from './selection/highlightMarks';
import { useReadingActivity } from './useReadingActivity';
import { useReadingPosition } from './useReadingPosition';
import { useSpeechFollowing } from './useSpeechFollowing';

/** What runs only while no other screen covers this one. */
function FocusedEffects(): null {
  useReadingActivity();
  useSpeechFollowing();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function OpenDocument({ focus, banner }: { focus?: WordRange; banner: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  useReadingPosition(isFocused, focus);
  useHighlightMarks();
  return (
    <>
      {isFocused && <FocusedEffects />}
      <ReaderLayout banner={banner} />
    </>
  );
}

/** `banner` is shown under the header. */
export function ReaderScreen({ route, banner }: ScreenProps<'Reader'> & { banner?: ReactNode }): ReactElement {
  const { documentId, focus } = route.params;
  const reader = useMemo(() => new ReaderController(documentId), [documentId]);
  const text = useReadingText(documentId).data ?? null;
  useLayoutEffect(() => reader.setText(text), [reader, text]);
  useEffect(() => reader.search.clearSearch, [reader]);
  useEffect(() => {
    if (documents.get(documentId)) markDocumentOpened(documentId).catch(reportError);
  }, [documentId]);

  return (
    <ReaderContext key={documentId} value={reader}>
      <DocumentGate>
        <OpenDocument focus={focus} banner={banner} />
      </DocumentGate>
    </ReaderContext>
  );
}
