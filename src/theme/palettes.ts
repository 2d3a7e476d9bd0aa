import type { HighlightColor } from '../domain/records';
import type { AccentName } from '../domain/settings';

export type ThemeName = 'light' | 'sepia' | 'dark';
export type Gradient = readonly [string, string, string];

/** Text, and the fill behind it. */
export interface Tone {
  foreground: string;
  background: string;
}

export interface Palette {
  background: string;
  muted: string;
  card: string;
  border: string;
  text: string;
  textSecondary: string;
  textOnAccent: string;
  success: string;
  error: string;
  pdf: Tone;
  article: Tone;
  /** Streaks and Premium. */
  gold: Tone;
}

export const PALETTES: Record<ThemeName, Palette> = {
  light: {
    background: '#F8FAFC',
    muted: '#F1F5F9',
    card: '#FFFFFF',
    border: '#E2E8F0',
    text: '#0F172A',
    textSecondary: '#475569',
    textOnAccent: '#FFFFFF',
    success: '#047857',
    error: '#B91C1C',
    pdf: { foreground: '#B91C1C', background: '#FEE2E2' },
    article: { foreground: '#0F766E', background: '#CCFBF1' },
    gold: { foreground: '#92400E', background: '#FEF3C7' },
  },
  sepia: {
    background: '#F4ECD8',
    muted: '#EBE0C6',
    card: '#FBF6E9',
    border: '#E0D2B2',
    text: '#3F3222',
    textSecondary: '#6B5A45',
    textOnAccent: '#FFFFFF',
    success: '#166534',
    error: '#991B1B',
    pdf: { foreground: '#991B1B', background: '#F5D9CC' },
    article: { foreground: '#115E59', background: '#D5E5D3' },
    gold: { foreground: '#78350F', background: '#F3DFA9' },
  },
  dark: {
    background: '#000000',
    muted: '#1C1C1F',
    card: '#121212',
    border: '#262626',
    text: '#F1F5F9',
    textSecondary: '#94A3B8',
    textOnAccent: '#0F172A',
    success: '#34D399',
    error: '#F87171',
    pdf: { foreground: '#FCA5A5', background: '#3B1111' },
    article: { foreground: '#5EEAD4', background: '#0B2F2B' },
    gold: { foreground: '#FCD34D', background: '#33270A' },
  },
};

export const ACCENTS: Record<AccentName, { light: string; dark: string; gradient: Gradient }> = {
  indigo: { light: '#4F46E5', dark: '#818CF8', gradient: ['#4F46E5', '#7C3AED', '#DB2777'] },
  teal: { light: '#0D6B64', dark: '#2DD4BF', gradient: ['#115E59', '#0F766E', '#0369A1'] },
  amber: { light: '#9A3412', dark: '#FBBF24', gradient: ['#7C2D12', '#9A3412', '#B45309'] },
  rose: { light: '#BE123C', dark: '#FB7185', gradient: ['#9F1239', '#BE123C', '#A21CAF'] },
};

/** Opaque; draw marks with `applyOpacity`. */
export const HIGHLIGHT_PALETTE: Record<HighlightColor, string> = {
  yellow: '#FFD600',
  green: '#00C853',
  blue: '#2979FF',
  pink: '#FF4081',
};

/** One for each region of the hue circle, and a neutral. */
export const COVER_COLORS = [
  '#991B1B',
  '#B4480F',
  '#854D0E',
  '#3F6212',
  '#14532D',
  '#0F766E',
  '#075985',
  '#1D4ED8',
  '#312E81',
  '#5B21B6',
  '#86198F',
  '#9D174D',
  '#334155',
] as const;

/** Colours that are the same in every theme. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  /** Toasts and the selection toolbar, with white text. */
  inverseSurface: '#1E1B2E',
  inverseAccent: '#C7D2FE',
} as const;

/** `color` is `#RRGGBB`; `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
