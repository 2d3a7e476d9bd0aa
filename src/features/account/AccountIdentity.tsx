import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { openSignIn, useAccount } from '../../stores/account';
import { useIsPremium } from '../../stores/entitlement';
import { navigation } from '../../stores/navigation';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';

function Identity({ avatar, title, detail }: { avatar: ReactNode; title: string; detail: string }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={styles.avatar}>
        {avatar}
      </View>
      <View style={styles.texts}>
        <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        <Text variant="detail" tone="textSecondary">
          {detail}
        </Text>
      </View>
    </>
  );
}

/** Who is signed in, and on which tier. With `onPress`, a signed-in account is a button. */
export function AccountIdentity({ onPress }: { onPress?: () => void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const account = useAccount();
  const isPremium = useIsPremium();
  const tierName = isPremium ? 'Premium' : 'Standard';

  if (!account) {
    return (
      <View style={styles.row}>
        <View style={styles.identity}>
          <Identity
            avatar={<Icon name="person-outline" size={20} color={colors.accent} />}
            title="Not signed in"
            detail={tierName}
          />
        </View>
        <Button label="Sign in" isCompact style={styles.action} onPress={openSignIn} />
      </View>
    );
  }

  const initial = (
    <Text variant="row" tone="accent" allowFontScaling={false}>
      {[...account.email][0]!.toUpperCase()}
    </Text>
  );
  const identity = (
    <Identity avatar={initial} title={account.email} detail={onPress ? `${tierName} · Manage account` : tierName} />
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={`Account, ${account.email}, ${tierName}`}
          feedback="dim"
          onPress={() => onPress()}
          style={styles.identity}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      <Button
        label={isPremium ? 'Your plan' : 'Upgrade'}
        variant="secondary"
        isCompact
        style={styles.action}
        onPress={() => navigation.navigate('Premium')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // When the email needs the width, the button fills a line of its own; otherwise the identity takes the spare width.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  action: { flexGrow: 1 },
  identity: { flexGrow: 1000, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSoft,
  },
  texts: { flexShrink: 1, gap: 1 },
}));
