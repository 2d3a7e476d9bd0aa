import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { THEME_PREFERENCES, type ThemePreference } from '../domain/settings';
import { PALETTES } from '../theme/palettes';
import { createThemedStyles } from '../theme/theme';
import { RADII, READING_FONT_FAMILIES, SPACING } from '../theme/tokens';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THEME_LABELS: Record<ThemePreference, string> = { light: 'Light', sepia: 'Sepia', dark: 'Dark', auto: 'Auto' };

interface ThemePickerProps {
  value: ThemePreference;
  onChange: (theme: ThemePreference) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.options}>
      {THEME_PREFERENCES.map((preference) => {
        const palette = PALETTES[preference === 'auto' ? 'light' : preference];
        return (
          <Touchable
            key={preference}
            role="radio"
            aria-label={THEME_LABELS[preference]}
            aria-checked={preference === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(preference);
            }}
            style={styles.option}
          >
            <View
              style={[styles.swatch, { backgroundColor: palette.background }, preference === value && styles.chosen]}
            >
              {preference === 'auto' && (
                <View style={styles.half}>
                  <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
                    <Polygon points="0.85,0 1,0 1,1 0.15,1" fill={PALETTES.dark.textSecondary} />
                  </Svg>
                </View>
              )}
              <Text color={palette.text} allowFontScaling={false} style={styles.sample}>
                Aa
              </Text>
            </View>
            <Text variant="caption" tone={preference === value ? 'text' : 'textSecondary'} align="center">
              {THEME_LABELS[preference]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: { flex: 1, gap: 6 },
  swatch: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { borderWidth: 2.5, borderColor: colors.accent },
  half: { position: 'absolute', inset: 0 },
  sample: { fontFamily: READING_FONT_FAMILIES.Merriweather.regular, fontSize: 17 },
}));
