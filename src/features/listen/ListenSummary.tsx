import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCountdown, formatMinutes } from '../../domain/formatting';
import { getAllowance, useAllowanceValue } from '../../stores/allowances';
import { documents } from '../../stores/documents';
import { useIsPremium } from '../../stores/entitlement';
import { useListening, useSpokenMark } from '../../stores/listening';
import { navigation } from '../../stores/navigation';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';

/** Whole minutes, and seconds in the last minute, so that the counter renders only when its text changes. */
function getShownSeconds(): number {
  const { remaining } = getAllowance('ttsSeconds');
  return remaining < 60 ? remaining : Math.ceil(remaining / 60) * 60;
}

function describeRemainingTime(seconds: number): string {
  return `${seconds < 60 ? formatCountdown(seconds) : formatMinutes(seconds / 60)} left today`;
}

function showDocument(documentId: string): void {
  const route = navigation.getCurrentRoute();
  const isOpen = route?.name === 'Reader' && (route.params as { documentId: string }).documentId === documentId;
  if (!isOpen) navigation.navigate('Reader', { documentId }, { pop: true });
}

function useListenedPercentage(documentId: string): number {
  const wordCount = Math.max(1, documents.useRow(documentId)?.wordCount ?? 0);
  const isFinished = useListening(({ status }) => status === 'finished');
  return useSpokenMark(({ mark }) => (isFinished ? 100 : Math.floor((100 * (mark?.wordIndex ?? 0)) / wordCount)));
}

export function ListenProgress({ documentId }: { documentId: string }): ReactElement {
  return <ProgressBar label="Listened" fraction={useListenedPercentage(documentId) / 100} style={styles.bar} />;
}

/** The title and the remaining minutes. Pressing it returns to the document. */
export function ListenSummary({ documentId }: { documentId: string }): ReactElement {
  const title = documents.useRow(documentId)?.title ?? '';
  const isFinished = useListening(({ status }) => status === 'finished');
  const isPreparing = useSpokenMark(({ mark }) => mark === null);
  const percentage = useListenedPercentage(documentId);
  const remainingTime = describeRemainingTime(useAllowanceValue(getShownSeconds));
  const counter = useIsPremium() ? `${percentage}%` : remainingTime;
  const detail = isFinished ? 'Finished' : isPreparing ? 'Preparing the text…' : counter;

  return (
    <Touchable
      aria-label={`${title}, ${detail}. Open the document`}
      feedback="dim"
      onPress={() => showDocument(documentId)}
      style={styles.summary}
    >
      <Text variant="control" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text variant="caption" tone="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.detail}>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: SPACING.xs },
  bar: { marginHorizontal: SPACING.xs, marginBottom: SPACING.xs },
  detail: { fontVariant: ['tabular-nums'] },
});
