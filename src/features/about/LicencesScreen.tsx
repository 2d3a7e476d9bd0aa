import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useBottomInset } from '../../components/bottomInset';
import { Divider } from '../../components/Card';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../stores/navigation';
import { SPACING } from '../../theme/tokens';
import licences from './build/licences.json';

type LicensedPackage = (typeof licences.packages)[number];

/** Licence files are wrapped for a terminal, which reads badly on a phone. */
function formatLicenceText({ textIndex, licence }: LicensedPackage): string {
  return licences.texts[textIndex]?.replace(/(\S) *\r?\n *(?=\S)/g, '$1 ') || `Used under the ${licence} licence.`;
}

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>): ReactElement {
  const [shown, setShown] = useState<LicensedPackage | null>(null);
  return (
    <Screen>
      <Header title="Licences" onBack={navigation.goBack} />
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <Row title={item.name} detail={item.licence} onPress={() => setShown(item)} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingTop: SPACING.sm,
          paddingBottom: useBottomInset() + SPACING.lg,
        }}
      />
      <Sheet isOpen={!!shown} title={shown?.name ?? ''} onClose={() => setShown(null)}>
        <Text variant="detail" tone="textSecondary">
          {shown && formatLicenceText(shown)}
        </Text>
      </Sheet>
    </Screen>
  );
}
