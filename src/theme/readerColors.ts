import type { MarkKind } from '../domain/reader/marks';
import { FIXED_COLORS, HIGHLIGHT_PALETTE, applyOpacity, type ThemeName } from './palettes';
import type { Theme } from './theme';

/** A PDF page is blended with `backdrop`. Where the system cannot blend, the page keeps its own colours. */
export interface PageTint {
  backdrop: string;
  blendMode: 'normal' | 'multiply' | 'difference';
  /** Keeps the ink under a highlight at its full strength. */
  markBlendMode: 'normal' | 'multiply';
  /** What white paper becomes. */
  paper: string;
  /** Text that is legible on `paper`. */
  ink: string;
}

export const PAGE_TINTS: Record<ThemeName, PageTint> = {
  light: {
    backdrop: FIXED_COLORS.white,
    blendMode: 'normal',
    markBlendMode: 'multiply',
    paper: FIXED_COLORS.white,
    ink: '#475569',
  },
  sepia: { backdrop: '#FBF3DF', blendMode: 'multiply', markBlendMode: 'multiply', paper: '#FBF3DF', ink: '#6B5A45' },
  dark: { backdrop: '#E9E9E7', blendMode: 'difference', markBlendMode: 'normal', paper: '#161618', ink: '#94A3B8' },
};

const SEARCH_HIT_COLOR = '#FF9100';

/** The translucent fill of a mark. */
export function getMarkColor({ colors, isDark }: Theme, kind: MarkKind): string {
  switch (kind) {
    case 'searchHit':
      return applyOpacity(SEARCH_HIT_COLOR, 0.3);
    case 'spokenSentence':
      return applyOpacity(colors.accent, isDark ? 0.2 : 0.13);
    case 'selection':
      return applyOpacity(colors.accent, isDark ? 0.38 : 0.24);
    case 'focus':
    case 'spokenWord':
      return applyOpacity(colors.accent, isDark ? 0.42 : 0.34);
    default:
      return applyOpacity(HIGHLIGHT_PALETTE[kind], kind === 'yellow' && !isDark ? 0.4 : 0.3);
  }
}
