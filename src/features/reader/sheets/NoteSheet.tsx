import { useQuery } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet, SheetActions } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { describeError } from '../../../domain/errors';
import { readPassage } from '../../../domain/reader/passages';
import type { ReaderController } from '../ReaderController';
import { useReader, useReaderState } from '../readerContext';
import type { Selection } from '../readerState';
import { MAX_NOTE_LENGTH, findSelectedHighlight, saveHighlight } from '../selection/highlightActions';
import { Quotation } from './Quotation';

const QUOTED_WORD_COUNT = 100;

interface NoteFormProps {
  reader: ReaderController;
  selection: Selection;
  error: string | undefined;
  onChange: (note: string) => void;
  onSave: () => void;
  onCancel: () => void;
}

function NoteForm({ reader, selection, error, onChange, onSave, onCancel }: NoteFormProps): ReactElement {
  const [highlight] = useState(() => findSelectedHighlight(reader, selection));
  const [note, setNote] = useState(highlight?.note ?? '');
  const { text } = reader.state;
  const { firstWordIndex } = selection;
  const lastWordIndex = Math.min(selection.lastWordIndex, firstWordIndex + QUOTED_WORD_COUNT);
  const passage = useQuery({
    queryKey: ['passage', text?.hash, firstWordIndex, lastWordIndex],
    queryFn: () => text && readPassage(text, { firstWordIndex, lastWordIndex }),
  });
  const changeNote = (typed: string): void => {
    setNote(typed);
    onChange(typed);
  };
  return (
    <>
      <Quotation text={passage.data ?? ' '} color={highlight?.color ?? 'yellow'} />
      <TextField
        label="Your note"
        multiline
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        error={error}
        onChangeText={changeNote}
      />
      <SheetActions onCancel={onCancel}>
        <Button label="Save" onPress={onSave} />
      </SheetActions>
    </>
  );
}

/** Dismissing the sheet saves what was typed; only Cancel discards it. */
export function NoteSheet(): ReactElement {
  const reader = useReader();
  const selection = useReaderState(({ sheet }) => (sheet?.name === 'note' ? sheet.selection : null));
  const typedNote = useRef<string | null>(null);
  const [error, setError] = useState<string>();

  const closeSheet = (): void => {
    typedNote.current = null;
    setError(undefined);
    reader.closeSheet();
  };
  const saveNote = (): void => {
    const typed = typedNote.current;
    if (!selection || typed === null) return closeSheet();
    // A second tap while this one is being stored must not create a second highlight.
    typedNote.current = null;
    saveHighlight(reader, selection, { note: typed.trim() || null }).then(closeSheet, (failure: unknown) => {
      typedNote.current ??= typed;
      setError(describeError(failure));
    });
  };

  return (
    <Sheet isOpen={!!selection} title="Note" onClose={saveNote}>
      {selection && (
        <NoteForm
          reader={reader}
          selection={selection}
          error={error}
          onChange={(note) => (typedNote.current = note)}
          onSave={saveNote}
          onCancel={closeSheet}
        />
      )}
    </Sheet>
  );
}
