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
  /** Other features' sections, after Reading. */
  children?: ReactNode;
}

export function SettingsScreen({ account, children }: SettingsScreenProps): ReactElement {
  return (
    <ScrollScreen header={<Header title="Settings" />}>
      {account}
      <AppearanceSection />
      <ReadingSection />
      {children}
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
