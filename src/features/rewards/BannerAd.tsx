import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { AdCreative } from '../../services/ads';
import { openLimitSheet } from '../../stores/limitSheet';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AdArtwork, openAdTarget } from './AdArtwork';
import { dismissBanner, useBannerCreative } from './banner';
import { ReportAdSheet } from './ReportAdSheet';

function BannerCard({ creative }: { creative: AdCreative }): ReactElement {
  const { colors } = useTheme();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <Card role="group" aria-label="Ad" style={styles.card}>
      <View style={styles.header}>
        <Badge label="Ad" tone={{ foreground: colors.textSecondary, background: colors.muted }} />
        <Text variant="caption" tone="textSecondary" numberOfLines={1} style={styles.advertiser}>
          {creative.advertiser}
        </Text>
        <Button label="Hide ads" variant="link" isCompact onPress={() => openLimitSheet('adFree')} />
        <IconButton
          icon="flag-outline"
          label="Report this ad"
          size={17}
          color={colors.textSecondary}
          onPress={() => setIsReporting(true)}
        />
        <IconButton icon="close" label="Close ad" size={20} color={colors.textSecondary} onPress={dismissBanner} />
      </View>
      <Touchable
        role="link"
        aria-label={`${creative.headline}. ${creative.action}`}
        feedback="dim"
        onPress={() => openAdTarget(creative)}
        style={styles.content}
      >
        <AdArtwork creative={creative} size={44} />
        <View style={styles.texts}>
          <Text variant="row">{creative.headline}</Text>
          <Text variant="control" tone="accent">
            {creative.action}
          </Text>
        </View>
      </Touchable>
      <ReportAdSheet
        creative={creative}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
        onSent={dismissBanner}
      />
    </Card>
  );
}

/** The banner card of Library and Stats. */
export function BannerAd(): ReactElement | null {
  const creative = useBannerCreative();
  return creative && <BannerCard creative={creative} />;
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingRight: 0, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  advertiser: { flex: 1, marginLeft: SPACING.sm },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingRight: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
