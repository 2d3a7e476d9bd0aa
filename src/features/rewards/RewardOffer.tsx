import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Notice } from '../../components/StateView';
import {
  REWARD_RULES,
  computeRewardAmount,
  computeStreakMultiplier,
  countRewardsNeeded,
  type RewardKind,
} from '../../domain/allowances/limits';
import { useCurrentStreak } from '../../stores/activity';
import { getAllowance, getServerUsage, useAllowanceValue } from '../../stores/allowances';
import { useLimitSheet, type LimitSheetKind } from '../../stores/limitSheet';
import { earnReward, useHasUnconfirmedReward, type RewardFailure, type RewardResult } from '../../stores/rewards';
import { reportError, showToast } from '../../stores/toasts';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { FAILURE_NOTICES, describeReward } from './limitTexts';

interface RewardOfferProps {
  kind: LimitSheetKind;
  rewardKind: RewardKind;
  onGranted: () => void;
}

function StreakBadge({ streak }: { streak: number }): ReactElement {
  const multiplier = `${computeStreakMultiplier(streak).toFixed(1)}× minutes`;
  return (
    <View style={styles.badge}>
      <Badge
        isPill
        icon="flame"
        tone={useTheme().colors.gold}
        label={`${streak > 0 ? `${streak}-day streak` : 'No streak yet'} · ${multiplier}`}
      />
    </View>
  );
}

/** The "Watch ad" button, with the streak multiplier and the reason why the last attempt earned nothing. */
export function RewardOffer({ kind, rewardKind, onGranted }: RewardOfferProps): ReactElement {
  const streak = useCurrentStreak();
  const isUnconfirmed = useHasUnconfirmedReward(rewardKind);
  const isCapReached = useAllowanceValue(() => getServerUsage().isRewardCapReached);
  const rewardsNeeded = useAllowanceValue(() =>
    kind === 'adFree' ? 0 : countRewardsNeeded(getAllowance(kind), rewardKind, streak),
  );

  const { mutate, data, isPending } = useMutation({
    mutationFn: () => earnReward(rewardKind, () => useLimitSheet.getState().request?.kind === kind),
    onError: reportError,
    onSuccess(result: RewardResult) {
      if (result.status !== 'granted') return;
      showToast({ message: `${describeReward(rewardKind, result.amount)} added` });
      onGranted();
    },
  });

  function findFailure(): RewardFailure | null {
    if (isPending) return null;
    if (isUnconfirmed) return 'unconfirmed';
    if (isCapReached) return 'capReached';
    return !data || data.status === 'granted' || data.status === 'unconfirmed' ? null : data.status;
  }

  const failure = findFailure();
  const reward = describeReward(rewardKind, computeRewardAmount(rewardKind, streak));
  return (
    <>
      {REWARD_RULES[rewardKind].isMinutes && <StreakBadge streak={streak} />}
      {failure && <Notice {...FAILURE_NOTICES[failure]} />}
      {!failure && rewardsNeeded > 1 && (
        <Notice message={`You’re over the Standard limit, so it takes ${rewardsNeeded} ads to carry on.`} />
      )}
      <Button
        label={isUnconfirmed ? `Collect ${reward}` : `Watch ad for ${reward}`}
        icon={isUnconfirmed ? 'gift-outline' : 'play-circle-outline'}
        isBusy={isPending}
        disabled={failure === 'capReached'}
        onPress={mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', marginBottom: SPACING.sm } });
