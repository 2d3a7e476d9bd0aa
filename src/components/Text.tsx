import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { TEXT_VARIANTS } from '../theme/tokens';

export type TextTone = 'text' | 'textSecondary' | 'textOnAccent' | 'accent' | 'success' | 'error';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'text', color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[TEXT_VARIANTS[variant], { color: color ?? colors[tone], textAlign: align }, style]}
    />
  );
}
