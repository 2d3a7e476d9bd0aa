import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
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
  const [openSheet, setOpenSheet] = useState<'options' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const offerAdFreeTime = (): void => {
    closeSheet();
    openLimitSheet('adFree');
  };
  return (
    <Card role="group" aria-label="Ad" style={styles.card}>
      <Touchable
        role="link"
        aria-label={`${creative.headline}. ${creative.action}`}
        feedback="dim"
        onPress={() => openAdTarget(creative)}
        style={styles.content}
      >
        <AdArtwork creative={creative} size={40} />
        <View style={styles.texts}>
          <Text variant="control">{creative.headline}</Text>
          <View style={styles.details}>
            <Badge label="Ad" tone={{ foreground: colors.textSecondary, background: colors.muted }} />
            <Text variant="caption" tone="accent">
              {creative.action}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label="Ad options"
        size={18}
        color={colors.textSecondary}
        onPress={() => setOpenSheet('options')}
      />
      <IconButton icon="close" label="Close ad" size={20} color={colors.textSecondary} onPress={dismissBanner} />
      <Sheet isOpen={openSheet === 'options'} title={`Ad from ${creative.advertiser}`} onClose={closeSheet}>
        <View>
          <Row hasTile icon="eye-off-outline" title="Hide ads" onPress={offerAdFreeTime} />
          <Row hasTile icon="flag-outline" title="Report this ad" onPress={() => setOpenSheet('report')} />
        </View>
      </Sheet>
      <ReportAdSheet creative={creative} isOpen={openSheet === 'report'} onClose={closeSheet} onSent={dismissBanner} />
    </Card>
  );
}

/** The banner card of Library and Stats. */
export function BannerAd(): ReactElement | null {
  const creative = useBannerCreative();
  return creative && <BannerCard creative={creative} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
