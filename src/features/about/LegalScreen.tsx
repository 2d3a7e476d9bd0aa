import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../stores/navigation';
import { SPACING } from '../../theme/tokens';
import { LEGAL_TEXTS } from './legalTexts';

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>): ReactElement {
  const { title, summary, sections } = LEGAL_TEXTS[route.params.topic];
  return (
    <ScrollScreen header={<Header title={title} onBack={navigation.goBack} />}>
      <Text variant="heading" style={styles.summary}>
        {summary}
      </Text>
      {sections.map(({ icon, heading, text }) => (
        <Card key={heading} style={styles.section}>
          <View style={styles.headingRow}>
            <IconTile name={icon} size={36} />
            <Text role="heading" variant="row" style={styles.heading}>
              {heading}
            </Text>
          </View>
          <Text tone="textSecondary">{text}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.xs },
  section: { gap: SPACING.sm },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
});
