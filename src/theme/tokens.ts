import type { TextStyle } from 'react-native';
import type { ReadingFont } from '../domain/settings';
import { FIXED_COLORS, applyOpacity } from './palettes';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { tile: 12, button: 16, card: 18, player: 22, sheet: 28, pill: 999 } as const;
export const TOUCH_TARGET = 44;
/** On a tablet, lists, forms and sheets keep to a centred column of this width. */
export const CONTENT_MAX_WIDTH = 680;
export const SPRING = { damping: 26, stiffness: 260, mass: 0.9 } as const;
export const FLOATING_SHADOW = `0 6px 20px ${applyOpacity(FIXED_COLORS.black, 0.14)}`;

/** Each weight is its own family: Android ignores `fontWeight` for loaded fonts. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const READING_FONT_FAMILIES: Record<ReadingFont, { regular: string; italic: string; bold: string }> = {
  Merriweather: {
    regular: 'Merriweather_400Regular',
    italic: 'Merriweather_400Regular_Italic',
    bold: 'Merriweather_700Bold',
  },
  Inter: { regular: FONTS.regular, italic: 'Inter_400Regular_Italic', bold: FONTS.bold },
  Roboto: { regular: 'Roboto_400Regular', italic: 'Roboto_400Regular_Italic', bold: 'Roboto_700Bold' },
};

export const READING_LINE_HEIGHT = 1.7;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  row: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
