import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { ReportSheet } from '../../components/ReportSheet';
import { Text } from '../../components/Text';
import { formatAnswer, type AssistantMessage } from '../../domain/companion/messages';
import { sendReport } from '../../stores/reports';
import { reportError, showToast } from '../../stores/toasts';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

const MAX_REPORT_LENGTH = 20_000;

const REPORT_REASONS = [
  { value: 'inaccurate', label: 'It’s wrong' },
  { value: 'misleading', label: 'It’s misleading' },
  { value: 'offensive', label: 'It’s offensive or unsafe' },
  { value: 'other', label: 'Something else' },
] as const;

async function copyAnswer(answer: AssistantMessage): Promise<void> {
  await setStringAsync(formatAnswer(answer));
  showToast({ message: 'Answer copied' });
}

/** The accuracy note and the buttons under an answer. */
export function AnswerActions({ answer, onRepeat }: { answer: AssistantMessage; onRepeat?: () => void }): ReactElement {
  const [isReporting, setIsReporting] = useState(false);
  const iconProps = { size: 18, color: useTheme().colors.textSecondary };
  return (
    <View style={styles.row}>
      <Text variant="caption" tone="textSecondary" style={styles.note}>
        AI can be wrong. Check the text.
      </Text>
      {onRepeat && <IconButton {...iconProps} icon="refresh" label="Ask again" onPress={onRepeat} />}
      {answer.source !== 'noMatch' && (
        <>
          <IconButton
            {...iconProps}
            icon="copy-outline"
            label="Copy answer"
            onPress={() => copyAnswer(answer).catch(reportError)}
          />
          <IconButton {...iconProps} icon="flag-outline" label="Report answer" onPress={() => setIsReporting(true)} />
        </>
      )}
      <ReportSheet
        isOpen={isReporting}
        title="Report this answer"
        message="This sends the answer and its quotations to Pagelark, where they’re kept for review. Your question isn’t sent."
        reasons={REPORT_REASONS}
        onSubmit={(reason) =>
          sendReport({ kind: 'aiAnswer', content: formatAnswer(answer).slice(0, MAX_REPORT_LENGTH), reason })
        }
        onClose={() => setIsReporting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  note: { flex: 1, paddingVertical: SPACING.sm },
});
