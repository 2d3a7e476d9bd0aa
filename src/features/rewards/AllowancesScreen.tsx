import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Allowance, AllowanceKind } from '../../domain/allowances/limits';
import { formatCountdown, formatMinutes } from '../../domain/formatting';
import { getAdFreeMinutes, useAllowance, useAllowanceValue } from '../../stores/allowances';
import { useIsPremium } from '../../stores/entitlement';
import { openLimitSheet } from '../../stores/limitSheet';
import type { ScreenProps } from '../../stores/navigation';
import { ALLOWANCE_LABELS } from './limitTexts';

const LISTED_KINDS: AllowanceKind[] = [
  'speedSeconds',
  'ttsSeconds',
  'aiMessages',
  'aiSummaries',
  'articleImports',
  'speedBooks',
];

function describeRemaining(kind: AllowanceKind, { limit, remaining }: Allowance, isPremium: boolean): string {
  if (limit === Infinity) return 'Unlimited';
  if (remaining === 0) return limit === 0 ? 'None' : 'None left';
  if (kind !== 'speedSeconds' && kind !== 'ttsSeconds') return `${remaining} of ${limit} left`;
  if (isPremium) return 'Fair use';
  return `${remaining % 60 === 0 ? formatMinutes(remaining / 60) : formatCountdown(remaining)} left`;
}

function AllowanceRow({ kind, isPremium }: { kind: AllowanceKind; isPremium: boolean }): ReactElement {
  const { label, icon } = ALLOWANCE_LABELS[kind];
  const value = describeRemaining(kind, useAllowance(kind), isPremium);
  return <Row title={label} icon={icon} value={value} onPress={isPremium ? undefined : () => openLimitSheet(kind)} />;
}

function AdFreeRow(): ReactElement {
  const { label, icon } = ALLOWANCE_LABELS.adFree;
  const minutes = useAllowanceValue(getAdFreeMinutes);
  const value = minutes > 0 ? `${formatMinutes(minutes)} left` : 'None';
  return <Row title={label} icon={icon} value={value} onPress={() => openLimitSheet('adFree')} />;
}

/** For a Standard user each row leads to its reward. */
export function AllowancesScreen({ navigation }: ScreenProps<'Allowances'>): ReactElement {
  const isPremium = useIsPremium();
  return (
    <ScrollScreen header={<Header title="Allowances" onBack={navigation.goBack} />}>
      <RowCard>
        {LISTED_KINDS.map((kind) => (
          <AllowanceRow key={kind} kind={kind} isPremium={isPremium} />
        ))}
        {!isPremium && <AdFreeRow />}
      </RowCard>
      <Text variant="detail" tone="textSecondary" align="center">
        {isPremium
          ? 'Daily allowances renew at midnight.'
          : 'Time and AI renew at midnight.\nTap an allowance to earn more.'}
      </Text>
    </ScrollScreen>
  );
}
