import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button, IconButton } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { StateView } from '../../../components/StateView';
import { describeError } from '../../../domain/errors';
import { formatOpenedDate } from '../../../domain/library';
import { comparePositions } from '../../../domain/reader/outline';
import { MAX_TITLE_LENGTH, type BookmarkRecord } from '../../../domain/records';
import { normalizeTitle } from '../../../domain/titles';
import { getServices } from '../../../services/Services';
import { bookmarks } from '../../../stores/annotations';
import { reportError } from '../../../stores/toasts';
import { useTheme } from '../../../theme/theme';
import { removeBookmarks } from '../bookmarkActions';
import { useReader } from '../readerContext';
import { formatLocation } from '../formatLocation';
import { SheetList } from './SheetList';

const labelSchema = z.object({ label: z.string().transform(normalizeTitle).pipe(z.string().min(1, 'Enter a label.')) });

function LabelForm({ bookmark, onDone }: { bookmark: BookmarkRecord; onDone: () => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(labelSchema), defaultValues: { label: bookmark.label } });
  const saveLabel = form.handleSubmit((changes) =>
    bookmarks
      .update(bookmark.id, changes)
      .then(onDone, (error) => form.setError('label', { message: describeError(error) })),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="label"
        label="Label"
        autoFocus
        selectTextOnFocus
        maxLength={MAX_TITLE_LENGTH}
        onSubmitEditing={saveLabel}
      />
      <Button label="Save" onPress={saveLabel} />
    </>
  );
}

function BookmarkRow({ bookmark, onRename }: { bookmark: BookmarkRecord; onRename: () => void }): ReactElement {
  const reader = useReader();
  const { label, position, createdAt } = bookmark;
  const location = formatLocation(position, reader.state.text?.wordCount ?? 0);
  const date = formatOpenedDate(createdAt, getServices().clock.getTime());
  const iconProps = { size: 20, color: useTheme().colors.textSecondary };
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <Row
          icon="bookmark"
          title={label}
          detail={label === location ? date : `${location} · ${date}`}
          trailing={null}
          onPress={() => reader.jumpToAnchor(position).catch(reportError)}
        />
      </View>
      <IconButton {...iconProps} icon="create-outline" label={`Rename ${label}`} onPress={onRename} />
      <IconButton
        {...iconProps}
        icon="trash-outline"
        label={`Delete ${label}`}
        onPress={() => removeBookmarks([bookmark]).catch(reportError)}
      />
    </View>
  );
}

export function BookmarkList(): ReactElement {
  const records = bookmarks.useGroup(useReader().documentId);
  const sorted = useMemo(
    () => [...records].sort((first, second) => comparePositions(first.position, second.position)),
    [records],
  );
  const [renamed, setRenamed] = useState<BookmarkRecord | null>(null);
  const closeForm = (): void => setRenamed(null);
  return (
    <>
      <SheetList
        data={sorted}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BookmarkRow bookmark={item} onRename={() => setRenamed(item)} />}
        emptyState={
          <StateView icon="bookmark-outline" title="No bookmarks yet" message="Tap Bookmark to keep your place." />
        }
      />
      <Sheet isOpen={!!renamed} title="Rename bookmark" onClose={closeForm}>
        {renamed && <LabelForm bookmark={renamed} onDone={closeForm} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, link: { flex: 1 } });
