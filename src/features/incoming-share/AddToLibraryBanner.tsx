import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { documents } from '../../stores/documents';
import { reportError, showToast } from '../../stores/toasts';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

/** Offers to keep a PDF that another app handed over. It shows nothing for a document in the library. */
export function AddToLibraryBanner({ documentId }: { documentId: string }): ReactElement | null {
  const styles = useStyles();
  if (documents.useRow(documentId)?.isInLibrary !== false) return null;
  const addToLibrary = (): void => {
    documents
      .update(documentId, { isInLibrary: true })
      .then(() => showToast({ message: 'Added to your library' }), reportError);
  };
  return (
    <View style={styles.banner}>
      <Text variant="detail" tone="textSecondary" style={styles.text}>
        Opened from another app
      </Text>
      <Button label="Add to library" icon="add" isCompact onPress={addToLibrary} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.muted,
  },
  text: { flex: 1 },
}));
