import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Portal } from '../../components/Portal';
import { ProgressBar } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/formatting';
import { usePresentedAd, type PresentedAd } from '../../services/ads';
import { SPACING } from '../../theme/tokens';
import { AdArtwork, openAdTarget } from './AdArtwork';
import { ReportAdSheet } from './ReportAdSheet';
import { useForegroundCountdown } from './useForegroundCountdown';

const MAX_ARTWORK_SIZE = 280;

function AdScreen({ ad: { creative, durationSeconds, finish } }: { ad: PresentedAd }): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [isReporting, setIsReporting] = useState(false);
  const remainingSeconds = useForegroundCountdown(durationSeconds, isReporting);
  const isEarned = remainingSeconds === 0;
  const closeAd = (): void => finish(isEarned ? 'earned' : 'closed');

  return (
    <Modal
      isVisible
      coverScreen={false}
      hasBackdrop={false}
      animationIn="fadeIn"
      onBackButtonPress={closeAd}
      style={styles.modal}
    >
      <View role="dialog" aria-modal aria-label="Ad" onAccessibilityEscape={closeAd} style={styles.fill}>
        <Screen>
          <View style={styles.header}>
            <Badge label="Ad" />
            <Text variant="detail" tone="textSecondary" numberOfLines={1} style={styles.fill}>
              {creative.advertiser}
            </Text>
            <IconButton icon="flag-outline" label="Report this ad" size={20} onPress={() => setIsReporting(true)} />
            <IconButton
              icon="close"
              label={isEarned ? 'Close ad' : 'Close ad without the reward'}
              size={26}
              onPress={closeAd}
            />
          </View>
          <ProgressBar
            label="Ad watched"
            fraction={isEarned ? 1 : 1 - remainingSeconds / durationSeconds}
            style={styles.progress}
          />
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <AdArtwork creative={creative} size={Math.min(MAX_ARTWORK_SIZE, height * 0.27)} />
            <Text role="heading" variant="display" align="center" style={styles.headline}>
              {creative.headline}
            </Text>
            <Text tone="textSecondary" align="center">
              {creative.body}
            </Text>
          </ScrollView>
          <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
            {/* The Premium screen would open beneath the ad, and the sheet behind it already offers Upgrade. */}
            {!!creative.url && (
              <Button
                label={creative.action}
                icon="open-outline"
                variant="secondary"
                onPress={() => openAdTarget(creative)}
              />
            )}
            <Button
              label={isEarned ? 'Collect reward' : `Reward in ${formatCount(remainingSeconds, 'second')}`}
              icon="gift-outline"
              disabled={!isEarned}
              onPress={closeAd}
            />
          </View>
        </Screen>
        <ReportAdSheet creative={creative} isOpen={isReporting} onClose={() => setIsReporting(false)} />
      </View>
    </Modal>
  );
}

/** Mounted once. It draws the ad that the first-party `AdService` presents. */
export function RewardedAd(): ReactElement | null {
  const { ad } = usePresentedAd();
  if (!ad) return null;
  return (
    <Portal>
      <AdScreen ad={ad} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  progress: { marginHorizontal: SPACING.lg },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
  headline: { marginTop: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
