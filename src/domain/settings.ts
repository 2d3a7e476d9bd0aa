import { z } from 'zod';

export const THEME_PREFERENCES = ['light', 'sepia', 'dark', 'auto'] as const;
export const ACCENT_NAMES = ['indigo', 'teal', 'amber', 'rose'] as const;
export const READING_FONTS = ['Merriweather', 'Inter', 'Roboto'] as const;

export const FONT_SIZE_RANGE = { minimum: 14, maximum: 28, step: 1 } as const;
export const WPM_RANGE = { minimum: 100, maximum: 1000, step: 25 } as const;
export const SPEECH_RATE_RANGE = { minimum: 0.5, maximum: 2, step: 0.25 } as const;

/** Each field falls back to its default when it is absent or holds a value that this release does not know. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).catch('auto'),
  /** Null follows the theme: amber with sepia, otherwise indigo. */
  accentColor: z.enum(ACCENT_NAMES).nullable().catch(null),
  fontFamily: z.enum(READING_FONTS).catch('Merriweather'),
  fontSize: z.int().min(FONT_SIZE_RANGE.minimum).max(FONT_SIZE_RANGE.maximum).catch(17),
  defaultWpm: z.int().min(WPM_RANGE.minimum).max(WPM_RANGE.maximum).catch(300),
  wordsPerFlash: z.int().min(1).max(3).catch(1),
  fixation: z.boolean().catch(true),
  skipCitations: z.boolean().catch(false),
  speechRate: z.number().min(SPEECH_RATE_RANGE.minimum).max(SPEECH_RATE_RANGE.maximum).catch(1),
  fitToText: z.boolean().catch(false),
  /** Whether PDF pages keep their own colours in the dark and sepia themes. */
  truePageColors: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemePreference = Settings['theme'];
export type AccentName = (typeof ACCENT_NAMES)[number];
export type ReadingFont = Settings['fontFamily'];
