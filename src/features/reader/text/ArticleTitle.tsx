import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { getSiteHost } from '../../../domain/articleLinks';
import { foldText } from '../../../domain/foldText';
import { formatReadingTime } from '../../../domain/formatting';
import { isRightToLeft } from '../../../domain/reader/textRows';
import { documents } from '../../../stores/documents';
import { CONTENT_MAX_WIDTH, READING_FONT_FAMILIES, SPACING } from '../../../theme/tokens';
import { useReader } from '../readerContext';
import { useContents } from '../useContents';
import type { Typeface } from './blockStyles';

const TITLE_SCALE = 1.55;
const TITLE_LINE_HEIGHT = 1.3;

/** An article's title, site and length, unless its text starts with the title. */
export function ArticleTitle({ typeface }: { typeface: Typeface }): ReactElement | null {
  const document = documents.useRow(useReader().documentId);
  const [firstHeading] = useContents().entries;
  if (document?.type !== 'article') return null;
  if (firstHeading?.wordIndex === 0 && foldText(firstHeading.title) === foldText(document.title)) return null;

  const site = document.sourceUrl && getSiteHost(document.sourceUrl);
  const align = isRightToLeft(document.title) ? 'right' : undefined;
  const fontSize = typeface.fontSize * TITLE_SCALE;
  const fontFamily = READING_FONT_FAMILIES[typeface.fontFamily].bold;
  return (
    <View style={styles.column}>
      <Text align={align} style={{ fontFamily, fontSize, lineHeight: fontSize * TITLE_LINE_HEIGHT }}>
        {document.title}
      </Text>
      <Text variant="detail" tone="textSecondary" align={align}>
        {[site, `${formatReadingTime(document.wordCount)} read`].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH + 2 * SPACING.xl,
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingTop: SPACING.md,
  },
});
