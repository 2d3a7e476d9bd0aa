import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../../components/haptics';
import { Touchable } from '../../components/Touchable';
import { ACCENT_NAMES, type AccentName } from '../../domain/settings';
import { setSetting } from '../../stores/settings';
import { ACCENTS } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { RADII, TOUCH_TARGET } from '../../theme/tokens';

const ACCENT_LABELS: Record<AccentName, string> = { indigo: 'Indigo', teal: 'Teal', amber: 'Amber', rose: 'Rose' };

export function AccentPicker(): ReactElement {
  const { accentName, colors, isDark } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.options}>
      {ACCENT_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={ACCENT_LABELS[name]}
          aria-checked={name === accentName}
          onPress={() => {
            playSelectionHaptic();
            setSetting('accentColor', name);
          }}
          style={styles.option}
        >
          <View style={[styles.ring, { borderColor: name === accentName ? colors.text : 'transparent' }]}>
            <View style={[styles.swatch, { backgroundColor: ACCENTS[name][isDark ? 'dark' : 'light'] }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', marginLeft: 'auto', marginRight: -8, marginVertical: -4 },
  option: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill },
  swatch: { width: 26, height: 26, borderRadius: RADII.pill },
});
