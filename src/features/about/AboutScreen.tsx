import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/icon.png';
import { RowCard } from '../../components/Card';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../stores/navigation';
import { RADII, SPACING } from '../../theme/tokens';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <ScrollScreen header={<Header title="About" onBack={navigation.goBack} />}>
      <View style={styles.identity}>
        <Image source={appIcon} accessibilityLabel="Pagelark’s icon" style={styles.icon} />
        <Text variant="display">Pagelark</Text>
        <Text tone="textSecondary" align="center">
          Read it, speed through it, or listen.
        </Text>
      </View>
      <RowCard>
        <Row icon="pricetag-outline" title="Version" value={Constants.expoConfig?.version} />
        <Row
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Legal', { topic: 'privacy' })}
        />
        <Row
          icon="document-text-outline"
          title="Terms"
          onPress={() => navigation.navigate('Legal', { topic: 'terms' })}
        />
        <Row icon="code-slash-outline" title="Open-source licences" onPress={() => navigation.navigate('Licences')} />
      </RowCard>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  icon: { width: 96, height: 96, marginBottom: SPACING.md, borderRadius: RADII.player },
});
