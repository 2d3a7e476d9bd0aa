import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatCount, formatReadingTime } from '../../domain/formatting';
import type { SourceBlock } from '../../domain/readingText/builder';
import { getListMarkerKind } from '../../domain/reader/textRows';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { READING_FONT_FAMILIES, READING_LINE_HEIGHT, SPACING } from '../../theme/tokens';
import type { ArticleDraft } from './articleImports';

/** The preview is not virtualised. These limits show the whole of a usual article and the opening of a book. */
const MAX_BLOCK_COUNT = 120;
const MAX_BLOCK_LENGTH = 3000;
const FONT_SIZE = 15;

function PreviewBlock({ block: { kind, text } }: { block: SourceBlock }): ReactElement {
  const styles = useStyles();
  const bullet = kind === 'listItem' && getListMarkerKind(text) === null ? '•  ' : '';
  return (
    <Text style={[styles.body, kind === 'heading' && styles.heading, kind === 'quotation' && styles.quotation]}>
      {bullet + (text.length > MAX_BLOCK_LENGTH ? `${text.slice(0, MAX_BLOCK_LENGTH)}…` : text)}
    </Text>
  );
}

export function ArticlePreview({ draft }: { draft: ArticleDraft }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.source}>
        <Badge label="Article" tone={colors.article} />
        <Text variant="control" tone="textSecondary" numberOfLines={1} style={styles.siteName}>
          {draft.siteName}
        </Text>
      </View>
      <Text role="heading" style={styles.title}>
        {draft.title}
      </Text>
      <Text variant="detail" tone="textSecondary">
        {`${formatReadingTime(draft.wordCount)} read · ${formatCount(draft.wordCount, 'word')}`}
      </Text>
      <Divider />
      {draft.blocks.slice(0, MAX_BLOCK_COUNT).map((block, index) => (
        <PreviewBlock key={index} block={block} />
      ))}
      {draft.blocks.length > MAX_BLOCK_COUNT && (
        <Text variant="detail" tone="textSecondary" align="center">
          Save the article to read the rest.
        </Text>
      )}
    </Card>
  );
}

const { regular, bold, italic } = READING_FONT_FAMILIES.Merriweather;

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  siteName: { flexShrink: 1 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 30 },
  body: { fontFamily: regular, fontSize: FONT_SIZE, lineHeight: FONT_SIZE * READING_LINE_HEIGHT },
  heading: { fontFamily: bold, fontSize: 17, marginTop: SPACING.xs },
  quotation: { fontFamily: italic, paddingLeft: SPACING.md, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));
