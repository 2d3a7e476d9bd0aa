import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { navigation } from '../../stores/navigation';
import { AccountIdentity } from './AccountIdentity';
import { SyncRow } from './SyncRow';

/** The card at the top of Settings. */
export function AccountCard(): ReactElement {
  return (
    <RowCard>
      <AccountIdentity onPress={() => navigation.navigate('Account')} />
      <SyncRow />
    </RowCard>
  );
}
