import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { ProgressRing } from '../../components/Progress';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { REWARD_FOR_ALLOWANCE, type AllowanceKind } from '../../domain/allowances/limits';
import { formatCountdown } from '../../domain/formatting';
import { getAllowance, refreshAllowances, useAllowance, useAllowanceValue } from '../../stores/allowances';
import { useTier } from '../../stores/entitlement';
import { pauseAllGoals } from '../../stores/goals';
import { closeLimitSheet, useLimitSheet, type LimitRequest, type LimitSheetKind } from '../../stores/limitSheet';
import { navigation } from '../../stores/navigation';
import { reportError } from '../../stores/toasts';
import { SPACING } from '../../theme/tokens';
import { ALLOWANCE_LABELS, getLimitText } from './limitTexts';
import { RewardOffer } from './RewardOffer';

const RING_SIZE = 96;
const HOUR_SECONDS = 3600;

function isExhausted(kind: LimitSheetKind): boolean {
  return kind !== 'adFree' && getAllowance(kind).remaining === 0;
}

/** Does nothing when the user has closed the sheet meanwhile, or the allowance is still used up. */
function continueAction(request: LimitRequest): void {
  if (useLimitSheet.getState().request !== request || isExhausted(request.kind)) return;
  closeLimitSheet();
  request.onGranted?.();
}

function UsageRing({ kind }: { kind: AllowanceKind }): ReactElement {
  const { limit, used } = useAllowance(kind);
  const { label, icon } = ALLOWANCE_LABELS[kind];
  if (limit === 0 || limit === Infinity) return <IconTile name={icon} size={72} />;
  const timeText = used < HOUR_SECONDS ? formatCountdown(used) : `${Math.floor(used / HOUR_SECONDS)} h`;
  return (
    <ProgressRing label={`${label} used`} fraction={used / limit} size={RING_SIZE}>
      <Text variant="title" maxFontSizeMultiplier={1.1}>
        {kind === 'speedSeconds' || kind === 'ttsSeconds' ? timeText : `${used}/${limit}`}
      </Text>
      <Text variant="caption" tone="textSecondary" maxFontSizeMultiplier={1.1}>
        used
      </Text>
    </ProgressRing>
  );
}

function LimitContent({ request }: { request: LimitRequest }): ReactElement {
  const { kind, onGranted, onUpgrade } = request;
  const tier = useTier();
  const isUsedUp = useAllowanceValue(() => isExhausted(kind));
  const rewardKind = kind === 'adFree' ? kind : REWARD_FOR_ALLOWANCE[kind];
  const { title, message } = getLimitText(kind, tier, isUsedUp);
  // Midnight, or a late confirmation, can bring the allowance back while the sheet is open.
  const canContinue = !isUsedUp && onGranted !== undefined;
  const hasOffers = tier === 'standard' && !canContinue;

  useEffect(() => void refreshAllowances(), []);

  function openPremium(): void {
    closeLimitSheet();
    onUpgrade?.();
    navigation.navigate('Premium');
  }

  function pauseGoals(): void {
    pauseAllGoals().then(() => continueAction(request), reportError);
  }

  return (
    <>
      <View style={styles.summary}>
        {kind === 'adFree' ? <IconTile name={ALLOWANCE_LABELS.adFree.icon} size={72} /> : <UsageRing kind={kind} />}
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {canContinue ? 'You can carry on' : title}
        </Text>
        <Text tone="textSecondary" align="center">
          {canContinue ? 'Your allowance has been topped up.' : message}
        </Text>
      </View>
      <View style={styles.actions}>
        {canContinue && <Button label="Continue" onPress={() => continueAction(request)} />}
        {hasOffers && rewardKind && (
          <RewardOffer kind={kind} rewardKind={rewardKind} onGranted={() => continueAction(request)} />
        )}
        {hasOffers && (
          <Button
            label="Upgrade"
            icon="diamond-outline"
            variant={rewardKind ? 'secondary' : 'primary'}
            onPress={openPremium}
          />
        )}
        {hasOffers && kind === 'goals' && (
          <Button label="Pause my current goal" icon="pause-outline" variant="secondary" onPress={pauseGoals} />
        )}
        <Button label={tier === 'standard' ? 'Not now' : 'OK'} variant="plain" onPress={closeLimitSheet} />
      </View>
    </>
  );
}

/** Mounted once. `openLimitSheet` opens it. */
export function LimitSheet(): ReactElement {
  const { request } = useLimitSheet();
  const title = request ? `${ALLOWANCE_LABELS[request.kind].label} allowance` : '';
  return (
    <Sheet isOpen={request !== null} title={title} isTitleHidden onClose={closeLimitSheet}>
      {request && <LimitContent key={request.kind} request={request} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 6, marginTop: SPACING.xs },
  title: { marginTop: SPACING.sm },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
