import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, ScrollView, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { ChatKind } from '../../domain/companion/messages';
import type { ReadingText } from '../../domain/readingText/ReadingText';
import { refreshAllowances, useAllowance } from '../../stores/allowances';
import { clearChat } from '../../stores/chat';
import { useCompanionSheet } from '../../stores/companion';
import { reportError } from '../../stores/toasts';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { ExchangeList } from './ExchangeList';
import { SelectionCard } from './SelectionCard';
import { useChat } from './useChat';
import { usePassageSummary } from './usePassageSummary';

function removeSelection(): void {
  useCompanionSheet.setState({ selection: null });
}

export function ChatView({
  documentId,
  title,
  text,
}: {
  documentId: string;
  title: string;
  text: ReadingText;
}): ReactElement {
  const { colors } = useTheme();
  const chat = useChat(documentId, text);
  const selection = useCompanionSheet((sheet) => sheet.selection);
  const passage = usePassageSummary(documentId, text, selection);
  const summaryCount = useAllowance('aiSummaries').remaining;
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  useEffect(() => void refreshAllowances(), []);

  function submitPrompt(kind: ChatKind, question: string, onStored?: () => void): void {
    chat.submitPrompt({ kind, question, selection }, () => {
      removeSelection();
      onStored?.();
    });
  }

  return (
    <>
      {/* With little room above the keyboard, this part is clipped and the input is not. */}
      <View style={styles.body}>
        <ChatHeader documentId={documentId} title={title} passageLabel={passage?.label} />
        <View style={styles.divider}>
          <Divider />
        </View>
        <ExchangeList chat={chat} hasSelection={selection !== null} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.accessories}
          contentContainerStyle={styles.accessoryContent}
        >
          {selection && passage && <SelectionCard preview={passage.preview} onRemove={removeSelection} />}
          <View style={styles.actions}>
            <Chip
              icon="document-text-outline"
              label={summaryCount > 0 ? `Summarise · ${summaryCount} left` : 'Summarise'}
              disabled={chat.isBusy}
              onPress={() => submitPrompt('summary', '')}
            />
            {chat.exchanges.length > 0 && (
              <IconButton
                icon="trash-outline"
                label="Clear chat"
                size={20}
                color={colors.textSecondary}
                onPress={() => setIsConfirmingClear(true)}
              />
            )}
          </View>
        </ScrollView>
      </View>
      <Composer
        documentId={documentId}
        isBusy={chat.isBusy}
        onSubmit={(question, onStored) => submitPrompt('question', question, onStored)}
      />
      <ConfirmSheet
        isOpen={isConfirmingClear}
        isDestructive
        title="Clear this chat?"
        message="Its questions and answers will be deleted from this phone."
        confirmLabel="Clear"
        onConfirm={() => clearChat(documentId).catch(reportError)}
        onClose={() => setIsConfirmingClear(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm, marginBottom: -SPACING.xs, overflow: 'hidden' },
  divider: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
  accessories: { flexGrow: 0 },
  accessoryContent: { gap: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
