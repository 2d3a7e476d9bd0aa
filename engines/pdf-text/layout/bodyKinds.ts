import type { BlockKind } from '../../../src/domain/readingText/format';
import type { BodyStyle } from './bodyStyle';
import { CONTENTS_ENTRY_END, endsSentence, LETTER, LIST_ITEM_START, LOWERCASE_START } from './patterns';
import type { Block } from './types';

const MIN_HEADING_SIZE_RATIO = 1.12;
const MAX_HEADING_LENGTH = 160;
const MAX_BODY_SIZE_HEADING_LENGTH = 90;
const SECTION_NUMBER = /^(?:\d+(?:\.\d+)+\.?|[IVX]+\.) \p{Lu}/u;
const MIN_QUOTATION_INDENT_EMS = 1.2;

/** Tells headings, list items, code and quotations from ordinary paragraphs. */
export function classifyBodyBlock(block: Block, body: BodyStyle): BlockKind {
  const { lines, fontSize } = block;
  if (!body.isMonospace && lines.every((line) => line.isMonospace)) return 'code';
  if (isHeading(block, body)) return 'heading';
  if (LIST_ITEM_START.test(lines[0]!.text)) return 'listItem';
  const indent = MIN_QUOTATION_INDENT_EMS * fontSize;
  const isInset = block.left > block.columnLeft + indent && block.right < block.columnRight - indent;
  return lines.length > 2 && isInset ? 'quotation' : 'paragraph';
}

function isHeading({ lines, fontSize }: Block, body: BodyStyle): boolean {
  if (lines.length > 4) return false;
  const isLarge = fontSize >= MIN_HEADING_SIZE_RATIO * body.fontSize;
  const maxLength = isLarge ? MAX_HEADING_LENGTH : MAX_BODY_SIZE_HEADING_LENGTH;
  if (lines.reduce((sum, line) => sum + line.text.length, 0) > maxLength) return false;
  const text = lines.map((line) => line.text).join(' ');
  if (!LETTER.test(text) || CONTENTS_ENTRY_END.test(text) || /^•|[,;]$/.test(text)) return false;
  if (isLarge) return !(text.endsWith('.') && text.length > 60);
  if (fontSize < 0.9 * body.fontSize || LOWERCASE_START.test(text) || (endsSentence(text) && !text.endsWith('?')))
    return false;
  if (!body.isBold && lines.every((line) => line.isBold)) return true;
  return (
    lines.length === 1 && (SECTION_NUMBER.test(text) || (/^[\p{Lu}\p{P}\d ]+$/u.test(text) && /\p{Lu}{4}/u.test(text)))
  );
}
