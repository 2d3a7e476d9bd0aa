import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT_SIZE_RANGE, READING_FONTS, type ReadingFont } from '../domain/settings';
import { READING_FONT_FAMILIES, SPACING } from '../theme/tokens';
import { IconButton } from './Button';
import { Row } from './Row';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';

const FONT_OPTIONS = READING_FONTS.map((font) => ({
  value: font,
  label: font,
  fontFamily: READING_FONT_FAMILIES[font].regular,
}));

interface FontControlsProps {
  fontFamily: ReadingFont;
  fontSize: number;
  onChangeFontFamily: (fontFamily: ReadingFont) => void;
  onChangeFontSize: (fontSize: number) => void;
}

export function FontControls({
  fontFamily,
  fontSize,
  onChangeFontFamily,
  onChangeFontSize,
}: FontControlsProps): ReactElement {
  const { minimum, maximum, step } = FONT_SIZE_RANGE;
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="remove-circle-outline"
        size={28}
        label="Smaller text"
        disabled={fontSize <= minimum}
        onPress={() => onChangeFontSize(fontSize - step)}
      />
      <Text variant="heading" align="center" style={styles.size}>
        {fontSize}
      </Text>
      <IconButton
        icon="add-circle-outline"
        size={28}
        label="Larger text"
        disabled={fontSize >= maximum}
        onPress={() => onChangeFontSize(fontSize + step)}
      />
    </View>
  );
  return (
    <View style={styles.controls}>
      <SegmentedControl label="Font" options={FONT_OPTIONS} value={fontFamily} onChange={onChangeFontFamily} />
      <Row title="Text size" trailing={stepper} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  size: { minWidth: 32 },
});
