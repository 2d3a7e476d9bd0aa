import type { ReactElement } from 'react';
import { RowCard, Section } from '../../components/Card';
import { Row } from '../../components/Row';
import { useEntitlement } from '../../stores/entitlement';
import { navigation } from '../../stores/navigation';
import { formatExpiryDate } from './SubscriptionStatus';

/** The ways into Premium and Voices, for Settings. */
export function PremiumSection(): ReactElement {
  const { tier, validUntil } = useEntitlement();
  const isActive = tier === 'premium' && validUntil !== null;
  return (
    <Section title="Premium">
      <RowCard>
        <Row
          icon="diamond-outline"
          title={isActive ? 'Your subscription' : 'Upgrade to Premium'}
          detail={isActive ? `Paid until ${formatExpiryDate(validUntil)}` : 'Higher limits and no ads'}
          onPress={() => navigation.navigate('Premium')}
        />
        <Row icon="mic-outline" title="Offline voices" onPress={() => navigation.navigate('Voices')} />
      </RowCard>
    </Section>
  );
}
