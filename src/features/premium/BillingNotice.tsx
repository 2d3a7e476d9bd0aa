import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/StateView';
import { describeError } from '../../domain/errors';
import type { BillingOutcome } from '../../stores/billing';

const OUTCOME_NOTICES: Record<Exclude<BillingOutcome, 'active'>, { message: string; icon?: IconName }> = {
  cancelled: { message: 'Purchase cancelled. You haven’t been charged.' },
  pending: {
    icon: 'hourglass-outline',
    message: 'Your payment is pending. Premium starts as soon as the store approves it.',
  },
  unconfirmed: {
    icon: 'cloud-offline-outline',
    message: 'We couldn’t confirm your payment yet. We’ll keep trying, and you won’t be charged twice.',
  },
  notFound: { message: 'We found no active subscription to restore on this store account.' },
};

/** The result of the last purchase or restore, unless it made the user Premium. */
export function BillingNotice({ outcome, error }: { outcome?: BillingOutcome; error: unknown }): ReactElement | null {
  if (error) return <Notice isError message={describeError(error)} />;
  return outcome && outcome !== 'active' ? <Notice {...OUTCOME_NOTICES[outcome]} /> : null;
}
