import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { openSignIn, useAccount } from '../../stores/account';
import { useIsPremium } from '../../stores/entitlement';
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
    const avatar = <Icon name="person-outline" size={20} color={colors.accent} />;
    return (
      <View style={styles.row}>
        <Identity avatar={avatar} title="Not signed in" detail={tierName} />
        <Button label="Sign in" isCompact onPress={openSignIn} />
      </View>
    );
  }

  const initial = (
    <Text variant="row" tone="accent" allowFontScaling={false}>
      {[...account.email][0]!.toUpperCase()}
    </Text>
  );
  const identity = <Identity avatar={initial} title={account.email} detail={tierName} />;
  if (!onPress) return <View style={styles.row}>{identity}</View>;
  return (
    <Touchable
      aria-label={`Account, ${account.email}, ${tierName}`}
      feedback="dim"
      onPress={() => onPress()}
      style={styles.row}
    >
      {identity}
      <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1, gap: 1 },
}));
