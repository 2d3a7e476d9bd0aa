import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Plan } from '../../domain/plans';
import { navigation } from '../../stores/navigation';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';

function LegalLink({ label, topic }: { label: string; topic: 'terms' | 'privacy' }): ReactElement {
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => navigation.navigate('Legal', { topic })}
      style={styles.link}
    >
      <Text variant="caption" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

interface CheckoutFooterProps {
  plan: Plan;
  isSignedIn: boolean;
  isBusy: boolean;
  onSubscribe: () => void;
}

export function CheckoutFooter({ plan, isSignedIn, isBusy, onSubscribe }: CheckoutFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      <Button label={isSignedIn ? 'Subscribe' : 'Sign in to subscribe'} isBusy={isBusy} onPress={onSubscribe} />
      <View style={styles.terms}>
        <Text variant="caption" tone="textSecondary" align="center" style={styles.renewal}>
          Renews at {plan.displayPrice} a {plan.period} until cancelled
        </Text>
        <LegalLink label="Terms" topic="terms" />
        <LegalLink label="Privacy" topic="privacy" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets supply the space beneath the text.
  footer: { marginBottom: -SPACING.md },
  terms: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  renewal: { flexShrink: 1, paddingVertical: SPACING.sm },
  link: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
