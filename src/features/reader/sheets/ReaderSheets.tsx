import type { ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import { ReaderContext, useReader, useReaderState } from '../readerContext';
import { DisplayOptions } from './DisplayOptions';
import { TextStatus } from './TextStatus';

export function ReaderSheets(): ReactElement {
  const reader = useReader();
  const name = useReaderState((state) => state.sheet?.name);
  const hasText = useReaderState((state) => state.text !== null);
  return (
    <>
      <Sheet isOpen={name === 'display'} title="Display" onClose={reader.closeSheet}>
        <ReaderContext value={reader}>
          <DisplayOptions />
        </ReaderContext>
      </Sheet>
      <Sheet isOpen={name === 'textStatus' && !hasText} isTitleHidden title="Text" onClose={reader.closeSheet}>
        <ReaderContext value={reader}>
          <TextStatus />
        </ReaderContext>
      </Sheet>
    </>
  );
}
