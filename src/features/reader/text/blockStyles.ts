import { Platform, type TextStyle, type ViewStyle } from 'react-native';
import type { TextRow } from '../../../domain/reader/textRows';
import type { ReadingFont } from '../../../domain/settings';
import type { Theme } from '../../../theme/theme';
import { RADII, READING_FONT_FAMILIES, READING_LINE_HEIGHT, SPACING } from '../../../theme/tokens';

const MONOSPACE_FONT = Platform.OS === 'ios' ? 'Menlo' : 'monospace';
/** By heading level, relative to the body text. */
const HEADING_SCALES = [1.35, 1.18, 1.05];
const MAX_LIST_LEVEL = 4;

export interface Typeface {
  fontFamily: ReadingFont;
  fontSize: number;
}

interface BlockStyle {
  /** The space around the block. */
  row: ViewStyle;
  box?: ViewStyle;
  text: TextStyle;
}

export function getBlockStyle(
  { kind, level }: Pick<TextRow, 'kind' | 'level'>,
  { fontFamily, fontSize }: Typeface,
  { colors }: Theme,
  isRightToLeft: boolean,
): BlockStyle {
  const fonts = READING_FONT_FAMILIES[fontFamily];
  const createText = (
    font: string,
    scale = 1,
    lineHeight: number = READING_LINE_HEIGHT,
    color = colors.text,
  ): TextStyle => ({
    fontFamily: font,
    fontSize: fontSize * scale,
    lineHeight: Math.round(fontSize * scale * lineHeight),
    color,
    writingDirection: isRightToLeft ? 'rtl' : 'ltr',
    textAlign: isRightToLeft ? 'right' : 'left',
  });
  const row = { paddingBottom: fontSize * 0.9 };
  const side = isRightToLeft ? 'Right' : 'Left';
  const panel = { padding: SPACING.md, borderRadius: RADII.tile, backgroundColor: colors.muted };

  switch (kind) {
    case 'heading':
      return {
        row: { paddingTop: fontSize * 0.7, paddingBottom: fontSize * 0.7 },
        text: createText(fonts.bold, HEADING_SCALES[level - 1] ?? 1, 1.35),
      };
    case 'listItem':
      return {
        row: { paddingBottom: fontSize * 0.6 },
        box: { [`padding${side}`]: (Math.min(level, MAX_LIST_LEVEL) - 1) * fontSize * 1.2 },
        text: createText(fonts.regular),
      };
    case 'quotation':
      return {
        row,
        box: { [`padding${side}`]: SPACING.lg, [`border${side}Width`]: 3, borderColor: colors.accent },
        text: createText(fonts.italic),
      };
    case 'code':
      return { row, box: panel, text: createText(MONOSPACE_FONT, 0.8, 1.5) };
    case 'table':
      return { row, box: panel, text: createText(fonts.regular, 0.85, 1.6) };
    case 'caption':
    case 'footnote':
      return {
        row,
        text: createText(kind === 'caption' ? fonts.italic : fonts.regular, 0.85, 1.6, colors.textSecondary),
      };
    default:
      return { row, text: createText(fonts.regular) };
  }
}
