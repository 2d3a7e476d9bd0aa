import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { describeError } from '../../domain/errors';
import { MAX_TITLE_LENGTH, type DocumentRecord } from '../../domain/records';
import { normalizeTitle } from '../../domain/titles';
import { deleteDocument } from '../../stores/deleteDocument';
import { documents, renameDocument } from '../../stores/documents';
import { useIsSyncOn } from '../../stores/sync/syncState';
import { reportError } from '../../stores/toasts';
import { DocumentMenu } from './DocumentMenu';

const renameSchema = z.object({ title: z.string().refine(normalizeTitle, 'Enter a title.') });

function RenameForm({ document, onDone }: { document: DocumentRecord; onDone: () => void }): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { title: document.title },
  });
  const submitTitle = handleSubmit(({ title }) =>
    renameDocument(document.id, title).then(onDone, (error) => setError('title', { message: describeError(error) })),
  );
  return (
    <>
      <FormField
        control={control}
        name="title"
        label="Title"
        autoFocus
        isClearable
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submitTitle}
      />
      <Button label="Save" onPress={submitTitle} />
    </>
  );
}

interface DocumentActionsProps {
  /** The document whose menu is open. */
  documentId: string | null;
  onClose: () => void;
}

/** A document's menu, and the rename and delete sheets that follow it. */
export function DocumentActions({ documentId, onClose }: DocumentActionsProps): ReactElement {
  const document = documents.useRow(documentId ?? '');
  const isSyncOn = useIsSyncOn();
  const [renamed, setRenamed] = useState<DocumentRecord>();
  const [deleted, setDeleted] = useState<DocumentRecord>();

  return (
    <>
      <Sheet isOpen={!!document} title={document?.title ?? ''} onClose={onClose}>
        {document && (
          <DocumentMenu
            document={document}
            onRename={() => setRenamed(document)}
            onDelete={() => setDeleted(document)}
            onClose={onClose}
          />
        )}
      </Sheet>
      <Sheet isOpen={!!renamed} title="Rename" onClose={() => setRenamed(undefined)}>
        {renamed && <RenameForm document={renamed} onDone={() => setRenamed(undefined)} />}
      </Sheet>
      <ConfirmSheet
        isOpen={!!deleted}
        isDestructive
        title="Delete this document?"
        message={`“${deleted?.title}” will be removed${isSyncOn ? ' from all your devices' : ''}, with its bookmarks, highlights and chat. Your reading time stays in Stats.`}
        confirmLabel="Delete"
        onConfirm={() => deleted && deleteDocument(deleted.id).catch(reportError)}
        onClose={() => setDeleted(undefined)}
      />
    </>
  );
}
