import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, RowCard, Section } from '../../components/Card';
import { FontControls } from '../../components/FontControls';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ThemePicker } from '../../components/ThemePicker';
import { setSetting, useSetting } from '../../stores/settings';
import { useTheme } from '../../theme/theme';
import { READING_FONT_FAMILIES, READING_LINE_HEIGHT, SPACING } from '../../theme/tokens';
import { AccentPicker } from './AccentPicker';

export function AppearanceSection(): ReactElement {
  const { colors } = useTheme();
  const [isFontOpen, setIsFontOpen] = useState(false);
  const theme = useSetting('theme');
  const fontFamily = useSetting('fontFamily');
  const fontSize = useSetting('fontSize');
  const sampleStyle = {
    fontFamily: READING_FONT_FAMILIES[fontFamily].regular,
    fontSize,
    lineHeight: fontSize * READING_LINE_HEIGHT,
  };

  return (
    <Section title="Appearance">
      <RowCard>
        <View style={styles.themes}>
          <ThemePicker value={theme} onChange={(chosen) => setSetting('theme', chosen)} />
        </View>
        <View style={styles.accents}>
          <Icon name="color-palette-outline" color={colors.accent} />
          <Text variant="row" style={styles.accentLabel}>
            Colour
          </Text>
          <AccentPicker />
        </View>
        <Row
          icon="text-outline"
          title="Font"
          value={`${fontFamily}, ${fontSize}`}
          onPress={() => setIsFontOpen(true)}
        />
      </RowCard>
      <Sheet isOpen={isFontOpen} title="Font" onClose={() => setIsFontOpen(false)}>
        <Card style={{ backgroundColor: colors.background }}>
          <Text style={sampleStyle}>Books must be read as deliberately and reservedly as they were written.</Text>
        </Card>
        <FontControls
          fontFamily={fontFamily}
          fontSize={fontSize}
          onChangeFontFamily={(chosen) => setSetting('fontFamily', chosen)}
          onChangeFontSize={(chosen) => setSetting('fontSize', chosen)}
        />
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  themes: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  accents: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  accentLabel: { marginLeft: SPACING.md },
});
