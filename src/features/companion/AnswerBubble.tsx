import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Quotation } from '../../domain/companion/excerpts';
import type { AssistantMessage, UserMessage } from '../../domain/companion/messages';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { FONTS, RADII, READING_FONT_FAMILIES, SPACING } from '../../theme/tokens';

const EXTRACTED_LABELS = { question: 'Best-matching passages', summary: 'Key sentences from the text' };

export function AssistantBubble({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().bubble}>{children}</View>;
}

function QuotationCard({ quotation, onPress }: { quotation: Quotation; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { page } = quotation.first;
  const destination = page === null ? 'Show in the article' : `Page ${page}`;
  return (
    <Touchable
      aria-label={`“${quotation.text}” ${destination}`}
      feedback="dim"
      onPress={onPress}
      style={styles.quotation}
    >
      <Text style={styles.quotationText}>“{quotation.text}”</Text>
      <View style={styles.destination}>
        <Text variant="control" tone="accent">
          {destination}
        </Text>
        <Icon name="arrow-forward" size={14} color={colors.accent} />
      </View>
    </Touchable>
  );
}

interface AnswerBubbleProps {
  request: UserMessage;
  answer: AssistantMessage;
  onOpenQuotation: (quotation: Quotation) => void;
}

/** The answer is plain text: nothing in it becomes a link or an image. */
export function AnswerBubble({ request, answer, onOpenQuotation }: AnswerBubbleProps): ReactElement {
  const styles = useStyles();
  const details = [
    answer.isTruncated && 'The answer was cut short.',
    `Sent: ${request.passageLabel}.`,
    answer.source === 'noMatch' && 'Your allowance wasn’t used.',
  ];
  return (
    <AssistantBubble>
      {answer.source === 'extracted' ? (
        <Text variant="control">{EXTRACTED_LABELS[answer.kind]}</Text>
      ) : (
        <Text selectable style={styles.text}>
          {answer.text}
        </Text>
      )}
      {answer.quotations.map((quotation, index) => (
        <QuotationCard key={index} quotation={quotation} onPress={() => onOpenQuotation(quotation)} />
      ))}
      <Text variant="caption" tone="textSecondary">
        {details.filter(Boolean).join(' ')}
      </Text>
    </AssistantBubble>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderBottomLeftRadius: SPACING.xs,
    backgroundColor: colors.muted,
  },
  text: { fontFamily: FONTS.regular },
  quotation: { gap: 6, padding: SPACING.md, borderRadius: RADII.tile, backgroundColor: colors.card },
  quotationText: { fontFamily: READING_FONT_FAMILIES.Merriweather.regular, fontSize: 14 },
  destination: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
