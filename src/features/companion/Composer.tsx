import type { ReactElement } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { create } from 'zustand';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { MAX_QUESTION_LENGTH } from '../../domain/companion/messages';
import { formatCount, formatNumber } from '../../domain/formatting';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { FONTS, RADII, SPACING } from '../../theme/tokens';

const INPUT_HEIGHT = 48;

/** Unsent questions by document, so that closing the sheet loses none. */
const useDrafts = create<Record<string, string | undefined>>(() => ({}));

interface ComposerProps {
  documentId: string;
  isBusy: boolean;
  /** The input keeps the question until `onStored` is called. */
  onSubmit: (question: string, onStored: () => void) => void;
}

export function Composer({ documentId, isBusy, onSubmit }: ComposerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const draft = useDrafts((drafts) => drafts[documentId] ?? '');
  const setDraft = (value: string): void => useDrafts.setState({ [documentId]: value });
  const question = draft.trim();
  const excessLength = question.length - MAX_QUESTION_LENGTH;
  const canSubmit = !isBusy && question.length > 0 && excessLength <= 0;

  function submitQuestion(): void {
    if (!canSubmit) return;
    Keyboard.dismiss();
    onSubmit(question, () => setDraft(''));
  }

  return (
    <View style={styles.composer}>
      {excessLength > 0 && (
        <Text role="alert" variant="detail" tone="error">
          Questions can have {formatNumber(MAX_QUESTION_LENGTH)} characters. Remove{' '}
          {formatCount(excessLength, 'character')}.
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label="Ask a question"
          placeholder="Ask a question"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          multiline
          numberOfLines={draft ? undefined : 1}
          enterKeyHint="send"
          submitBehavior="submit"
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={submitQuestion}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          size={24}
          color={colors.textOnAccent}
          disabled={!canSubmit}
          onPress={submitQuestion}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    maxHeight: 2 * INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: INPUT_HEIGHT / 2,
    backgroundColor: colors.muted,
    fontFamily: FONTS.medium,
    fontSize: 15,
    lineHeight: 20,
    color: colors.text,
    outlineColor: colors.accent,
    outlineOffset: -1,
  },
  send: { width: INPUT_HEIGHT, height: INPUT_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
