import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/StateView';
import { Text } from '../../components/Text';
import type { Exchange, UserMessage } from '../../domain/companion/messages';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AnswerActions } from './AnswerActions';
import { AnswerBubble, AssistantBubble } from './AnswerBubble';
import { OFFLINE_MESSAGE } from './failures';
import { useRequests } from './requests';
import { SelectionCard } from './SelectionCard';
import type { Chat } from './useChat';

function MissingAnswer({ request, chat }: { request: UserMessage; chat: Chat }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isPending = useRequests(({ pending }) => pending[request.documentId]?.messageId === request.id);
  const failure = useRequests(({ failures }) => failures[request.id]);
  if (isPending) {
    return (
      <AssistantBubble>
        <View role="status" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text tone="textSecondary" style={styles.progressLabel}>
            Reading {request.passageLabel}…
          </Text>
        </View>
      </AssistantBubble>
    );
  }
  return (
    <View style={styles.failure}>
      <Notice
        isError={failure !== undefined}
        icon={failure === OFFLINE_MESSAGE ? 'cloud-offline-outline' : undefined}
        message={failure ?? 'This wasn’t answered.'}
      />
      <Chip
        icon="refresh"
        label="Retry"
        disabled={chat.isBusy}
        onPress={() => chat.retryMessage(request)}
        style={styles.chip}
      />
    </View>
  );
}

interface ExchangeViewProps {
  exchange: Exchange;
  chat: Chat;
  isLatest: boolean;
}

export function ExchangeView({ exchange: { request, answer }, chat, isLatest }: ExchangeViewProps): ReactElement {
  const styles = useStyles();
  const canRepeat = isLatest && !chat.isBusy;
  return (
    <View style={styles.exchange}>
      <View style={styles.request}>
        {request.selectionPreview !== null && <SelectionCard preview={request.selectionPreview} />}
        <View style={styles.requestBubble}>
          <Text selectable tone="textOnAccent">
            {request.kind === 'summary' ? 'Summarise' : request.text}
          </Text>
        </View>
      </View>
      {!answer && <MissingAnswer request={request} chat={chat} />}
      {answer && (
        <View style={styles.answer}>
          <AnswerBubble request={request} answer={answer} onOpenQuotation={chat.openQuotation} />
          <AnswerActions
            answer={answer}
            onRepeat={canRepeat && answer.source === 'generated' ? () => chat.repeatMessage(request, true) : undefined}
          />
          {canRepeat && answer.source === 'noMatch' && request.selectionPreview !== null && (
            <Chip
              icon="search"
              label="Look beyond the selection"
              onPress={() => chat.repeatMessage(request, false)}
              style={styles.chip}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  exchange: { gap: SPACING.md },
  request: { maxWidth: '86%', alignSelf: 'flex-end', alignItems: 'flex-end', gap: SPACING.xs },
  requestBubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.card,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.accent,
  },
  answer: { width: '94%' },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progressLabel: { flexShrink: 1 },
  failure: { gap: SPACING.xs },
  chip: { maxWidth: '100%', alignSelf: 'flex-start' },
}));
