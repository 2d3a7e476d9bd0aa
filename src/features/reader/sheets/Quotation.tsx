import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import type { HighlightColor } from '../../../domain/records';
import { useSetting } from '../../../stores/settings';
import { HIGHLIGHT_PALETTE } from '../../../theme/palettes';
import { READING_FONT_FAMILIES, SPACING } from '../../../theme/tokens';

/** More than four lines hold on any screen. */
const MAX_SHOWN_LENGTH = 600;

/** The start of a highlighted passage, beside a rule in its colour. */
export function Quotation({ text, color }: { text: string; color: HighlightColor }): ReactElement {
  const fontFamily = READING_FONT_FAMILIES[useSetting('fontFamily')].regular;
  return (
    <Text numberOfLines={4} style={[styles.quotation, { fontFamily, borderColor: HIGHLIGHT_PALETTE[color] }]}>
      {text.slice(0, MAX_SHOWN_LENGTH).replace(/\s+/g, ' ')}
    </Text>
  );
}

const styles = StyleSheet.create({ quotation: { paddingLeft: SPACING.md, borderLeftWidth: 3, lineHeight: 24 } });
