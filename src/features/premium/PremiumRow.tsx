import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { useEntitlement } from '../../stores/entitlement';
import { navigation } from '../../stores/navigation';
import { formatExpiryDate } from './SubscriptionStatus';

/** The Settings row that leads to Premium. */
export function PremiumRow(): ReactElement {
  const { tier, validUntil } = useEntitlement();
  const isActive = tier === 'premium' && validUntil !== null;
  return (
    <Row
      icon="diamond-outline"
      title={isActive ? 'Your subscription' : 'Upgrade to Premium'}
      detail={isActive ? `Paid until ${formatExpiryDate(validUntil)}` : 'Higher limits and no ads'}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}
