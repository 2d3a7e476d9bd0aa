import type { ComponentProps, ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { isSafeLink } from '../../../domain/reader/links';
import { showToast } from '../../../stores/toasts';
import { listenFrom, speedReadFrom } from '../playbackActions';
import { ReaderContext, useReader, useReaderState } from '../readerContext';
import { DisplayOptions } from './DisplayOptions';
import { GoToPageForm } from './GoToPageForm';
import { NoteSheet } from './NoteSheet';
import { OutlinePanel } from './OutlinePanel';
import { SearchPanel } from './SearchPanel';
import { TextStatus } from './TextStatus';

const MAX_SHOWN_URL_LENGTH = 300;

/** A sheet is drawn outside this screen, so the reader is provided to its content again. */
function ReaderSheet({ children, ...props }: Omit<ComponentProps<typeof Sheet>, 'onClose'>): ReactElement {
  const reader = useReader();
  return (
    <Sheet {...props} onClose={reader.closeSheet}>
      <ReaderContext value={reader}>{children}</ReaderContext>
    </Sheet>
  );
}

function PlayOptions({ wordIndex }: { wordIndex: number }): ReactElement {
  const reader = useReader();
  const closeThen = (play: typeof listenFrom) => (): void => {
    reader.closeSheet();
    void play(reader, wordIndex);
  };
  return (
    <View>
      <Row hasTile icon="headset-outline" title="Listen from here" onPress={closeThen(listenFrom)} />
      <Row hasTile icon="flash-outline" title="Speed read from here" onPress={closeThen(speedReadFrom)} />
    </View>
  );
}

function LinkSheet({ url }: { url: string | null }): ReactElement {
  const reader = useReader();
  const openLink = (): void => {
    if (url) Linking.openURL(url).catch(() => showToast({ message: 'No app on this phone can open that link.' }));
  };
  return (
    <ConfirmSheet
      isOpen={url !== null}
      title="Open this link?"
      message={url && url.length > MAX_SHOWN_URL_LENGTH ? `${url.slice(0, MAX_SHOWN_URL_LENGTH)}…` : (url ?? '')}
      confirmLabel="Open link"
      onConfirm={openLink}
      onClose={reader.closeSheet}
    />
  );
}

export function ReaderSheets(): ReactElement {
  const sheet = useReaderState((state) => state.sheet);
  const hasText = useReaderState((state) => state.text !== null);
  return (
    <>
      <ReaderSheet isOpen={sheet?.name === 'outline'} isTall isTitleHidden title="Outline">
        <OutlinePanel />
      </ReaderSheet>
      <ReaderSheet isOpen={sheet?.name === 'search'} isTall isTitleHidden title="Search">
        <SearchPanel />
      </ReaderSheet>
      <ReaderSheet isOpen={sheet?.name === 'display'} title="Display">
        <DisplayOptions />
      </ReaderSheet>
      <ReaderSheet isOpen={sheet?.name === 'goToPage'} title="Go to page">
        <GoToPageForm />
      </ReaderSheet>
      <ReaderSheet isOpen={sheet?.name === 'play'} title="Play">
        {sheet?.name === 'play' && <PlayOptions wordIndex={sheet.selection.firstWordIndex} />}
      </ReaderSheet>
      <ReaderSheet isOpen={sheet?.name === 'textStatus' && !hasText} isTitleHidden title="Text">
        <TextStatus />
      </ReaderSheet>
      <NoteSheet />
      <LinkSheet url={sheet?.name === 'link' && isSafeLink(sheet.url) ? sheet.url : null} />
    </>
  );
}
