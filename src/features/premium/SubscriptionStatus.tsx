import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Card, RowCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Entitlement } from '../../stores/entitlement';
import { navigation } from '../../stores/navigation';
import { reportError } from '../../stores/toasts';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

const APP_STORE = { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' };
const GOOGLE_PLAY = { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' };

/** A subscription is managed where it was bought, which need not be this phone's store. */
function findManagingStore(source: string): typeof APP_STORE {
  if (source === 'apple') return APP_STORE;
  if (source === 'google') return GOOGLE_PLAY;
  return Platform.OS === 'android' ? GOOGLE_PLAY : APP_STORE;
}

export function formatExpiryDate(validUntil: number): string {
  return format(validUntil, 'd MMMM yyyy');
}

export function ManageSubscriptionRow({ source }: { source: string }): ReactElement {
  const { name, url } = findManagingStore(source);
  return (
    <Row
      icon="card-outline"
      title="Manage subscription"
      detail={`Change or cancel it in ${name}`}
      onPress={() => Linking.openURL(url).catch(reportError)}
    />
  );
}

/** The status of a current or ended subscription, and what the user can do with it. */
export function SubscriptionStatus({ entitlement }: { entitlement: Entitlement }): ReactElement | null {
  const { colors } = useTheme();
  const { tier, validUntil, source } = entitlement;
  if (validUntil === null) return null;
  const isActive = tier === 'premium';
  const date = formatExpiryDate(validUntil);
  return (
    <>
      <Card role="status" style={styles.card}>
        <IconTile name={isActive ? 'diamond' : 'time-outline'} size={52} tone={colors.gold} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {isActive ? 'Premium is active' : 'Your Premium has ended'}
          </Text>
          <Text variant="detail" tone="textSecondary">
            {isActive ? `Paid until ${date}` : `It ended on ${date}. Your books and highlights are all still here.`}
          </Text>
        </View>
      </Card>
      {isActive && (
        <RowCard>
          <Row
            icon="mic-outline"
            title="Offline voices"
            detail="Download voices for listening"
            onPress={() => navigation.navigate('Voices')}
          />
          <ManageSubscriptionRow source={source} />
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
