import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { RowCard, Section } from '../../components/Card';
import { Header, HeaderAction } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { Notice } from '../../components/StateView';
import { Text } from '../../components/Text';
import type { PlanId } from '../../domain/plans';
import { openSignIn, useAccount } from '../../stores/account';
import { billingService, type BillingOutcome } from '../../stores/billing';
import { useEntitlement } from '../../stores/entitlement';
import { navigation } from '../../stores/navigation';
import { showToast } from '../../stores/toasts';
import { BillingNotice } from './BillingNotice';
import { CheckoutFooter } from './CheckoutFooter';
import { ComparisonTable } from './ComparisonTable';
import { PlanPicker } from './PlanPicker';
import { PlansPlaceholder } from './PlansPlaceholder';
import { ManageSubscriptionRow, SubscriptionStatus } from './SubscriptionStatus';

/** Below this height, in points at normal text size, the plans come first so that they are visible beside Subscribe. */
const TABLE_FIRST_HEIGHT = 800;

function PremiumHeader({ onRestore }: { onRestore?: () => void }): ReactElement {
  const restoreAction = onRestore && <HeaderAction label="Restore purchases" text="Restore" onPress={onRestore} />;
  return <Header title="Premium" onBack={() => navigation.goBack()} actions={restoreAction} />;
}

function OfferScreen(): ReactElement {
  const isSignedIn = useAccount() !== null;
  const entitlement = useEntitlement();
  const [chosenId, setChosenId] = useState<PlanId>();
  const plans = useQuery({ queryKey: ['plans'], queryFn: billingService.getPlans });
  const checkout = useMutation({
    mutationFn: (action: () => Promise<BillingOutcome>) => action(),
    onSuccess: (outcome) => outcome === 'active' && showToast({ message: 'Welcome to Premium' }),
  });
  const plan = plans.data?.find(({ id }) => id === chosenId) ?? plans.data?.[0];
  const { height, fontScale } = useWindowDimensions();
  const isTableFirst = height / fontScale >= TABLE_FIRST_HEIGHT;
  const isRestoring = checkout.isPending && checkout.variables === billingService.restore;

  function startCheckout(action: () => Promise<BillingOutcome>): void {
    if (!isSignedIn) openSignIn();
    else if (!checkout.isPending) checkout.mutate(action);
  }

  const footer = (
    <>
      {isRestoring && <Notice icon="refresh" message="Looking for your subscription…" />}
      <BillingNotice outcome={checkout.data} error={checkout.error} />
      {plan && (
        <CheckoutFooter
          plan={plan}
          isSignedIn={isSignedIn}
          isBusy={checkout.isPending}
          onSubscribe={() => startCheckout(() => billingService.purchase(plan.id))}
        />
      )}
    </>
  );
  return (
    <ScrollScreen header={<PremiumHeader onRestore={() => startCheckout(billingService.restore)} />} footer={footer}>
      {entitlement.validUntil === null ? (
        <Text role="heading" variant="display">
          More reading,{' '}
          <Text variant="display" tone="accent">
            no&nbsp;ads.
          </Text>
        </Text>
      ) : (
        <SubscriptionStatus entitlement={entitlement} />
      )}
      {isTableFirst && <ComparisonTable />}
      {plans.data && plan ? (
        <PlanPicker plans={plans.data} selectedId={plan.id} disabled={checkout.isPending} onSelect={setChosenId} />
      ) : (
        <PlansPlaceholder error={plans.isFetching ? null : plans.error} onRetry={plans.refetch} />
      )}
      {!isTableFirst && <ComparisonTable />}
      {/* A subscription that is paused, or whose payment failed, is put right in the store. */}
      {entitlement.validUntil !== null && (
        <RowCard>
          <ManageSubscriptionRow source={entitlement.source} />
        </RowCard>
      )}
    </ScrollScreen>
  );
}

export function PremiumScreen(): ReactElement {
  const accountId = useAccount()?.id;
  const entitlement = useEntitlement();
  // Offline, the cached entitlement stands.
  useQuery({ queryKey: ['entitlement', accountId], queryFn: billingService.getEntitlement, enabled: !!accountId });

  if (entitlement.tier !== 'premium') return <OfferScreen />;
  return (
    <ScrollScreen header={<PremiumHeader />}>
      <SubscriptionStatus entitlement={entitlement} />
      <Section title="What you have">
        <ComparisonTable />
      </Section>
    </ScrollScreen>
  );
}
