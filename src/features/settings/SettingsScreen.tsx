import type { ReactElement, ReactNode } from 'react';
import { RowCard, Section } from '../../components/Card';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { navigation } from '../../stores/navigation';
import { AppearanceSection } from './AppearanceSection';
import { ReadingSection } from './ReadingSection';

interface SettingsScreenProps {
  /** The account and sync card, at the top. */
  account?: ReactNode;
  /** The row that leads to Premium. */
  premium?: ReactNode;
  /** The AI companion's section. */
  companion?: ReactNode;
}

export function SettingsScreen({ account, premium, companion }: SettingsScreenProps): ReactElement {
  return (
    <ScrollScreen header={<Header title="Settings" />}>
      {account}
      <RowCard>
        {premium}
        <Row icon="hourglass-outline" title="Today’s allowances" onPress={() => navigation.navigate('Allowances')} />
      </RowCard>
      <AppearanceSection />
      <ReadingSection />
      {companion}
      <Section title="Pagelark">
        <RowCard>
          <Row
            icon="shield-checkmark-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Legal', { topic: 'privacy' })}
          />
          <Row icon="information-circle-outline" title="About" onPress={() => navigation.navigate('About')} />
        </RowCard>
      </Section>
    </ScrollScreen>
  );
}
