import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { ReadingHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatCountdown, formatReadingTime } from '../../domain/formatting';
import { useAllowance } from '../../stores/allowances';
import { useIsPremium } from '../../stores/entitlement';
import type { SpeedSession, SpeedState } from '../../stores/playback/SpeedSession';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';

/** Below this width, in points at normal text size, the countdown leaves its caption out. */
const CAPTIONED_WIDTH = 370;

function describePosition({ status, position, wordsPerMinute }: SpeedState, wordCount: number): string {
  if (status === 'finished') return 'Finished';
  if (!position) return '';
  const timeLeft = `${formatReadingTime(wordCount - position.wordIndex, wordsPerMinute)} left`;
  return position.flash.page === null ? timeLeft : `Page ${position.flash.page} · ${timeLeft}`;
}

function Countdown(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { remaining } = useAllowance('speedSeconds');
  const { width, fontScale } = useWindowDimensions();
  const label = `${formatCountdown(remaining)} left today`;
  return (
    <View accessible role="timer" aria-label={label} style={styles.countdown}>
      <Icon name="timer-outline" size={15} color={remaining > 0 ? colors.accent : colors.error} />
      <Text variant="control" maxFontSizeMultiplier={1.2} style={styles.digits}>
        {width / fontScale >= CAPTIONED_WIDTH ? label : formatCountdown(remaining)}
      </Text>
    </View>
  );
}

export function SpeedHeader(props: { session: SpeedSession; title: string; onBack: () => void }): ReactElement {
  const { session, title, onBack } = props;
  const subtitle = useStore(session.state, (state) => describePosition(state, session.wordCount));
  return <ReadingHeader title={title} subtitle={subtitle} onBack={onBack} actions={!useIsPremium() && <Countdown />} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginRight: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  digits: { fontVariant: ['tabular-nums'] },
}));
